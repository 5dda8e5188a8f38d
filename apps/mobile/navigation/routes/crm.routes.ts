import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

export interface CrmParams {
  NewContact: undefined;
  Contact: { id: string };
  EditContact: { id: string };
  /** The id is the contact's. */
  LogActivity: { id: string };
  Activity: { id: string };
  EditActivity: { id: string };
}

export const crmRoutes: Routes<CrmParams> = {
  NewContact: {
    path: 'contacts/new',
    screen: onDemand(() => import('../../screens/crm/NewContactScreen')),
    isPanel: true,
  },
  Contact: {
    path: 'contacts/:id',
    screen: onDemand(() => import('../../screens/crm/ContactScreen')),
    isPanel: true,
  },
  EditContact: {
    path: 'contacts/:id/edit',
    screen: onDemand(() => import('../../screens/crm/EditContactScreen')),
    isPanel: true,
  },
  LogActivity: {
    path: 'contacts/:id/log',
    screen: onDemand(() => import('../../screens/crm/LogActivityScreen')),
    isPanel: true,
  },
  Activity: {
    path: 'activities/:id',
    screen: onDemand(() => import('../../screens/crm/ActivityScreen')),
    isPanel: true,
  },
  EditActivity: {
    path: 'activities/:id/edit',
    screen: onDemand(() => import('../../screens/crm/EditActivityScreen')),
    isPanel: true,
  },
};
