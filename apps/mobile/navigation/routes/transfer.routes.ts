import type { Routes } from '../route';

export interface TransferParams {}

export const transferRoutes: Routes<TransferParams> = {};
