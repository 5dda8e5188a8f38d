import { setOffline } from '../browser/fixtures';
import { button } from '../browser/matrix';
import type { Scene } from './scene';

export default [
  { name: 'pro-gate', pro: false, path: '/contacts' },
  {
    name: 'pro-offline',
    pro: false,
    path: '/pro?feature=voice',
    async reach({ page, t }) {
      await setOffline(page, true);
      await button(page, t('common.retry')).waitFor();
    },
  },
] satisfies Scene[];
