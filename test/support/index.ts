export type { AccountOptions, TestAccount } from './accounts';
export { startTestServer, type TestServer, type TestServerOptions } from './server';
