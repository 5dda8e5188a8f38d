import { CONSENT_RETURN } from '@fourmost/core/mailbox';
import type { ConsentWindow } from './inbox';

const windowName = 'fourmost-consent';

/** Opens the window empty while the tap still counts. Its address has yet to be fetched. */
export function reserveConsentWindow(): ConsentWindow | null {
  const popup = window.open('', windowName, 'popup,width=500,height=650');
  if (!popup) return null;
  return { returnTo: 'web', windowName, bringForward: () => popup.focus(), close: () => popup.close() };
}

/**
 * True in the window that has come back from a provider. It then hands the answer to the window
 * that opened it, and must not start the app.
 */
export function endsConsentWindow() {
  if (window.location.pathname !== CONSENT_RETURN.web) return false;
  void import('./consent').then(({ handAnswerBack }) => {
    if (!handAnswerBack()) window.location.replace('/');
  });
  return true;
}
