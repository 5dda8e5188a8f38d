export * from './snapshot';
export * from './snapshotOf';
