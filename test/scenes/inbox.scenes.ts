import { connect } from '../browser/inbox';
import { button } from '../browser/matrix';
import type { Scene } from './scene';

export default [
  {
    name: 'inbox-connect',
    path: '/inbox',
    reach: ({ page, t }) => button(page, t('inbox.connect')).click(),
  },
  {
    name: 'inbox-list',
    path: '/inbox',
    async reach({ page, t }) {
      await connect(page, 'Google', { label: t('inbox.connect') });
      await page.getByText('Webshop check-in').waitFor();
      await page.reload();
      await page.getByText('Webshop check-in').waitFor();
    },
  },
  {
    name: 'inbox-expired',
    path: '/inbox',
    async reach({ page, server, account: { email }, t }) {
      await connect(page, 'Microsoft', { email, label: t('inbox.connect') });
      await page.getByText('Offer walkthrough').waitFor();
      server.mailProvider.MICROSOFT.revoke(email);
      await button(page, t('inbox.refresh')).click();
      await page.getByText(t('inbox.unfetched.title')).waitFor();
    },
  },
  {
    name: 'inbox-accounts',
    path: '/settings/accounts',
    async reach({ page, t }) {
      await connect(page, 'Google', { label: t('inbox.connect'), untick: 'calendar events' });
      await page.getByText(t('inbox.perDevice')).waitFor();
    },
  },
] satisfies Scene[];
