export type * from './contract';
export { createSyncEngine } from './createSyncEngine';
