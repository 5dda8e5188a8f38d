import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import {
  PROVIDER_ORIGINS,
  type ProviderOrigins,
} from '../../../apps/backend/src/config/mailbox.config';
import { Accounts } from './Accounts';
import { googleRoutes } from './google';
import { microsoftRoutes } from './microsoft';
import { CLIENT } from './oauth';

/** Google and Microsoft on one loopback port: their consent pages, token endpoints and APIs. */
export async function startMailProvider() {
  const accounts = { GOOGLE: new Accounts('GOOGLE'), MICROSOFT: new Accounts('MICROSOFT') };
  const server = express()
    .use(googleRoutes(accounts.GOOGLE), microsoftRoutes(accounts.MICROSOFT))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const origins = Object.keys(PROVIDER_ORIGINS).map((name) => [name, origin]);

  return {
    ...accounts,
    origins: Object.fromEntries(origins) as ProviderOrigins,
    settings: {
      GOOGLE_CLIENT_ID: CLIENT.id,
      GOOGLE_CLIENT_SECRET: CLIENT.secret,
      MICROSOFT_CLIENT_ID: CLIENT.id,
      MICROSOFT_CLIENT_SECRET: CLIENT.secret,
    },
    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
