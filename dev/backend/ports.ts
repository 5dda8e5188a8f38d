import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Checks that a port is free, or finds one that is, and returns it. */
export async function freePort(wanted = 0, host?: string) {
  const probe = createServer().listen(wanted, host);
  await once(probe, 'listening').catch((cause) => {
    throw new Error(`Port ${wanted} is busy. Stop what uses it (lsof -i :${wanted}).`, { cause });
  });
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
