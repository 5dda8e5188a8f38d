import { button, field } from '../browser/matrix';
import type { Scene } from './scene';

export default [
  { name: 'sign-in', signedOut: true },
  {
    name: 'sign-in-code',
    signedOut: true,
    path: '/sign-in/create',
    async reach({ page, account, t }) {
      await field(page, t('auth.email')).last().fill(account.email);
      await button(page, t('auth.code.send')).click();
      await field(page, t('auth.code.label')).waitFor();
    },
  },
  { name: 'settings', path: '/settings' },
  {
    name: 'settings-delete',
    path: '/settings',
    reach: ({ page, t }) => button(page, t('settings.delete.title')).click(),
  },
  { name: 'settings-password', path: '/settings/password' },
  { name: 'settings-devices', path: '/settings/devices' },
] satisfies Scene[];
