import type { Routes } from '../route';

export interface PhoneParams {}

export const phoneRoutes: Routes<PhoneParams> = {};
