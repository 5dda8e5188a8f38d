import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

export interface ReviewParams {
  Review: undefined;
}

export const reviewRoutes: Routes<ReviewParams> = {
  Review: {
    path: 'review',
    screen: onDemand(async () => (await import('../../screens/assistant')).ReviewScreen),
    isPanel: true,
  },
};
