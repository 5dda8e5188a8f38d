import Inbox from 'lucide-react-native/icons/inbox';
import { onDemand } from '../../components/common/onDemand';
import type { Routes, Tab } from '../route';

export interface InboxParams {
  ConnectedAccounts: undefined;
  /** By the id of a mail or an event. */
  MakeTask: { id: string };
}

const screen = (name: 'InboxScreen' | 'ConnectedAccountsScreen' | 'MakeTaskScreen') =>
  onDemand(async () => ({ default: (await import('../../screens/inbox'))[name] }));

export const inboxTab: Tab = {
  path: 'inbox',
  screen: screen('InboxScreen'),
  icon: Inbox,
  label: 'common.tabs.inbox',
};

export const inboxRoutes: Routes<InboxParams> = {
  ConnectedAccounts: {
    path: 'settings/accounts',
    screen: screen('ConnectedAccountsScreen'),
    isPanel: true,
  },
  MakeTask: { path: 'inbox/:id/task', screen: screen('MakeTaskScreen'), isPanel: true },
};
