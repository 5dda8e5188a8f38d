import type { Routes } from '../route';

export interface ProjectParams {}

export const projectRoutes: Routes<ProjectParams> = {};
