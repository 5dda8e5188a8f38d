import { DAY_MS } from '@fourmost/core';
import { setOffline } from '../browser/fixtures';
import { button } from '../browser/matrix';
import type { Scene } from './scene';

const yesterday = () => new Date(Date.now() - DAY_MS);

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
  {
    name: 'pro-lapsed',
    path: '/pro',
    async reach({ page, server, account, t }) {
      await server.setProUntil(account, yesterday());
      await button(page, t('pro.lapsed.buy')).waitFor();
    },
  },
  {
    name: 'pro-settings',
    path: '/settings',
    reach: ({ page, t }) => button(page, t('pro.manage')).scrollIntoViewIfNeeded(),
  },
] satisfies Scene[];
