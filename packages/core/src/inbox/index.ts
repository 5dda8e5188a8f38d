export * from './agenda';
export * from './items';
export * from './taskFrom';
