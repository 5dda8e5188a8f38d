import type { Routes } from '../route';

export interface AboutParams {}

export const aboutRoutes: Routes<AboutParams> = {};
