import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

export interface TransferParams {
  Import: undefined;
  Export: undefined;
}

// One download for both screens: the CSV library that they share would otherwise join the first.
export const transferRoutes: Routes<TransferParams> = {
  Import: {
    path: 'import',
    screen: onDemand(async () => (await import('../../screens/transfer')).Import),
  },
  Export: {
    path: 'export',
    screen: onDemand(async () => (await import('../../screens/transfer')).Export),
    isPanel: true,
  },
};
