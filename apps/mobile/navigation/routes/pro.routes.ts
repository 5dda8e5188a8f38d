import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

export const PRO_FEATURES = ['crm', 'inbox', 'voice', 'widgets'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

export interface ProParams {
  /** `feature` is what the user was reaching for. */
  Upgrade: { feature?: ProFeature } | undefined;
}

export const proRoutes: Routes<ProParams> = {
  Upgrade: {
    path: 'pro',
    screen: onDemand(() => import('../../screens/pro/UpgradeScreen')),
    isPanel: true,
  },
};
