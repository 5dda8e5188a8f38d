export * from './gestures';
export * from './repeat';
