import Inbox from '@lucide/icons/icons/inbox';
import { onDemand } from '../../components/common/onDemand';
import type { Routes, Tab } from '../route';

export interface InboxParams {
  ConnectedAccounts: undefined;
  /** By the id of a mail or an event. */
  MakeTask: { id: string };
}

export const inboxTab: Tab = {
  path: 'inbox',
  screen: onDemand(async () => (await import('../../screens/inbox')).InboxScreen),
  icon: Inbox,
  label: 'common.tabs.inbox',
};

export const inboxRoutes: Routes<InboxParams> = {
  ConnectedAccounts: {
    path: 'settings/accounts',
    screen: onDemand(async () => (await import('../../screens/inbox')).ConnectedAccountsScreen),
    isPanel: true,
  },
  MakeTask: {
    path: 'inbox/:id/task',
    screen: onDemand(async () => (await import('../../screens/inbox')).MakeTaskScreen),
    isPanel: true,
  },
};
