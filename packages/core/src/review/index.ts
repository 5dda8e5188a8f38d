export * from './batches';
export * from './session';
