import type { Routes } from '../route';

export interface SyncParams {}

export const syncRoutes: Routes<SyncParams> = {};
