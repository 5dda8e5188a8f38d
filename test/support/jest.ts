import { setTimeout as pause } from 'node:timers/promises';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** A server for the tests of one file or `describe`. It is filled in before the first runs. */
export function serverForTests(options?: TestServerOptions) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close());
  return server;
}

/** Asks until the answer is truthy, and returns it. */
export async function eventually<T>(ask: () => T | Promise<T>) {
  const deadline = Date.now() + 30_000;
  while (Date.now() < deadline) {
    const answer = await ask();
    if (answer) return answer;
    await pause(25);
  }
  throw new Error(`This never held: ${ask}`);
}
