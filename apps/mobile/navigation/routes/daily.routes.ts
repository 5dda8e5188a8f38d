import type { Routes } from '../route';

export interface DailyParams {}

export const dailyRoutes: Routes<DailyParams> = {};
