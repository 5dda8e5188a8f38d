import { onDemand } from '../../components/common/onDemand';
import type { Routes } from '../route';

export interface TransferParams {
  Import: undefined;
  Export: undefined;
}

// One download for both screens: the CSV library that they share would otherwise join the first.
const screen = (name: keyof TransferParams) =>
  onDemand(async () => ({ default: (await import('../../screens/transfer'))[name] }));

export const transferRoutes: Routes<TransferParams> = {
  Import: { path: 'import', screen: screen('Import') },
  Export: { path: 'export', screen: screen('Export'), isPanel: true },
};
