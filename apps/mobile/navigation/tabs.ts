import Folder from '@lucide/icons/icons/folder';
import LayoutGrid from '@lucide/icons/icons/layout-grid';
import Settings from '@lucide/icons/icons/settings';
import Users from '@lucide/icons/icons/users';
import { onDemand } from '../components/common/onDemand';
import MatrixScreen from '../screens/matrix/MatrixScreen';
import type { TabName } from './params';
import type { Tab } from './route';
import { inboxTab } from './routes/inbox.routes';

export const TABS: Record<TabName, Tab> = {
  // The first screen ships with the app's start, to save it a round trip.
  Matrix: { path: '', screen: MatrixScreen, icon: LayoutGrid, label: 'common.tabs.matrix' },
  Inbox: inboxTab,
  Projects: {
    path: 'projects',
    screen: onDemand(() => import('../screens/projects/ProjectsScreen')),
    icon: Folder,
    label: 'common.tabs.projects',
  },
  Crm: {
    path: 'contacts',
    screen: onDemand(() => import('../screens/crm/ContactsScreen')),
    icon: Users,
    label: 'common.tabs.crm',
  },
  Settings: {
    path: 'settings',
    screen: onDemand(() => import('../screens/settings/SettingsScreen')),
    icon: Settings,
    label: 'common.tabs.settings',
  },
};
