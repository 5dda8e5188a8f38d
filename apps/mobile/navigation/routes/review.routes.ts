import type { Routes } from '../route';

export interface ReviewParams {}

export const reviewRoutes: Routes<ReviewParams> = {};
