export * from './applyEdits';
export { deriveId } from './deriveId';
export * from './Draft';
export * from './intents';
export { linksIn } from './links';
export * from './RowIndex';
export * from './rows';
export { SEEN_NOTHING, type Batch } from './writer';
