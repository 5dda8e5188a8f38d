export * from './due';
export * from './gestures';
export * from './repeat';
export * from './waiting';
