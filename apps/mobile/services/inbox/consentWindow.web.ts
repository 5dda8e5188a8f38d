import { CONSENT_RETURN } from '@fourmost/core';
import type { ConsentWindow } from './inbox';

const windowName = 'fourmost-consent';
/** A window that answers and closes gives the focus back before its answer arrives. */
const ANSWER_GRACE_MS = 1000;

const userIsBack = () =>
  new Promise<null>((resolve) => {
    if (document.hasFocus()) return resolve(null);
    const resolveSoon = () => setTimeout(() => resolve(null), ANSWER_GRACE_MS);
    window.addEventListener('focus', resolveSoon, { once: true });
  });

/** Opens the window empty while the tap still counts. Its address has yet to be fetched. */
export function reserveConsentWindow(): ConsentWindow | null {
  const popup = window.open('', windowName, 'popup,width=500,height=650');
  if (!popup) return null;
  const channel = new BroadcastChannel(windowName);
  const answer = new Promise<string>((resolve) => {
    channel.addEventListener('message', ({ data }) => resolve(data));
  });
  return {
    returnTo: 'web',
    windowName,
    lateAnswer: () => Promise.race([answer, userIsBack()]),
    bringForward: () => popup.focus(),
    close() {
      popup.close();
      channel.close();
    },
  };
}

async function handAnswerBack() {
  if (window.opener && (await import('./consent')).answerOpener()) return;
  new BroadcastChannel(windowName).postMessage(window.location.href);
  window.close();
  if (!window.closed) window.location.replace('/');
}

/**
 * True in the window that has come back from a provider. It then hands the answer to the window
 * that opened it, and must not start the app.
 */
export function endsConsentWindow() {
  const hasReturned = window.location.pathname === CONSENT_RETURN.web;
  if (hasReturned) void handAnswerBack();
  return hasReturned;
}
