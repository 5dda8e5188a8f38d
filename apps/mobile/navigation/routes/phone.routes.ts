import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

export interface PhoneParams {
  Widgets: undefined;
}

export const phoneRoutes: Routes<PhoneParams> = {
  Widgets: {
    path: 'settings/widgets',
    screen: onDemand(() => import('../../screens/widgets/WidgetsScreen')),
    isPanel: true,
  },
};
