export * from './applyEdits';
export * from './deriveId';
export * from './Draft';
export * from './intents';
export * from './rows';
export type { Batch } from './writer';
