export * from './marks';
export * from './matcher';
export * from './records';
