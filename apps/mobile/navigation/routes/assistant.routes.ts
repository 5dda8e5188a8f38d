import type { Routes } from '../route';

export interface AssistantParams {}

export const assistantRoutes: Routes<AssistantParams> = {};
