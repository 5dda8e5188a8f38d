export * from './items';
export * from './reasons';
export * from './requests';
