export * from './followUps';
export * from './lastContact';
export * from './links';
