import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

export interface SyncParams {
  Sync: undefined;
}

export const syncRoutes: Routes<SyncParams> = {
  Sync: {
    path: 'sync',
    screen: onDemand(() => import('../../screens/sync/SyncScreen')),
    isPanel: true,
  },
};
