import type { Routes } from '../route';

export interface InboxParams {}

export const inboxRoutes: Routes<InboxParams> = {};
