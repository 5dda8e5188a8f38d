export { FakeAccount } from './FakeAccount';
export { FakeApi } from './FakeApi';
