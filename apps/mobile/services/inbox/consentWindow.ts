import type { ConsentWindow } from './inbox';

/** The system's sign-in sheet opens when it is needed and closes itself. */
export const reserveConsentWindow = (): ConsentWindow | null => ({ returnTo: 'app' });

/** On a phone the answer comes back to the app that is already running. */
export const endsConsentWindow = () => false;
