export { default as Export } from './ExportScreen';
export { default as Import } from './ImportScreen';
