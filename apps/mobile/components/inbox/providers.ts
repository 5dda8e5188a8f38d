import type { Connection } from '../../services/inbox/connection';

/** Brand names, which no language translates. */
export const PROVIDER_NAMES = { GOOGLE: 'Google', MICROSOFT: 'Microsoft' } as const;

const PERSONAL_AT_MICROSOFT = /@(outlook|hotmail|live|msn)\./;

/** Where the user sees and removes the apps that they have let in. */
export function permissionsPageOf({ provider, accountEmail }: Connection) {
  if (provider === 'GOOGLE') return 'https://myaccount.google.com/connections';
  return PERSONAL_AT_MICROSOFT.test(accountEmail)
    ? 'https://account.live.com/consent/Manage'
    : 'https://myapps.microsoft.com';
}
