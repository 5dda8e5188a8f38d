import type { Routes } from '../route';

export interface CrmParams {}

export const crmRoutes: Routes<CrmParams> = {};
