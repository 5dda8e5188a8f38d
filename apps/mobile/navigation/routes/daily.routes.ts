import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

export interface DailyParams {
  Due: undefined;
  Insights: undefined;
}

export const dailyRoutes: Routes<DailyParams> = {
  Due: { path: 'due', screen: onDemand(() => import('../../screens/matrix/DueScreen')) },
  Insights: {
    path: 'insights',
    screen: onDemand(() => import('../../screens/insights/InsightsScreen')),
  },
};
