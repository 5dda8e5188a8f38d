export { TestDevice } from './TestDevice';
export { VirtualTime, settle } from './VirtualTime';
