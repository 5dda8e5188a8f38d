import type { Routes } from '../route';

export interface ProParams {}

export const proRoutes: Routes<ProParams> = {};
