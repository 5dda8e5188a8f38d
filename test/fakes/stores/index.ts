import { generateKeyPairSync, randomInt, randomUUID, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { DAY_MS } from '@fourmost/core';
import { PRO_PRODUCT_ID } from '@fourmost/core/billing';
import express, { type Request } from 'express';
import { jwtVerify } from 'jose';
import { chainUnder, newRoot, signWith } from './certificates';
import {
  APP_ID,
  APPLE_STATUS,
  appleRenewal,
  appleTransaction,
  playSubscription,
  type Sale,
} from './wireFormats';

const bearerOf = (request: Request) => request.get('authorization')!.replace('Bearer ', '');
const pemOf = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' }) as string;

/** The App Store Server API and the Play Developer API on a loopback port, with keys of their own. */
export async function startStores() {
  const root = newRoot();
  const chain = chainUnder(root);
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const playKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessToken = randomUUID();
  const sales = new Map<string, Sale>();
  const settings = {
    APP_STORE_ISSUER_ID: randomUUID(),
    APP_STORE_KEY_ID: 'KEY1234567',
    APP_STORE_PRIVATE_KEY: pemOf(appleKey.privateKey),
    PLAY_CLIENT_EMAIL: 'billing@fourmost.test',
    PLAY_PRIVATE_KEY: pemOf(playKey.privateKey).replaceAll('\n', '\\n'),
  };
  const traffic = {
    isDown: false,
    lookUps: 0,
    /** Runs when an answer is ready, and holds it back until it resolves. */
    beforeAnswer: async () => {},
  };

  const app = express()
    .use((_request, response, next) => (traffic.isDown ? response.sendStatus(503) : next()))
    .param('key', (_request, response, next, key) => {
      traffic.lookUps += 1;
      response.locals.sale = structuredClone(sales.get(key));
      if (!response.locals.sale) return response.sendStatus(404);
      return traffic.beforeAnswer().then(() => next());
    })
    .get('/:environment/inApps/v1/subscriptions/:key', async (request, response) => {
      const { payload, protectedHeader } = await jwtVerify(bearerOf(request), appleKey.publicKey, {
        issuer: settings.APP_STORE_ISSUER_ID,
        audience: 'appstoreconnect-v1',
        requiredClaims: ['iat', 'exp'],
      });
      const isOurs = payload.bid === APP_ID && protectedHeader.kid === settings.APP_STORE_KEY_ID;
      if (!isOurs) return response.sendStatus(401);
      const sale: Sale = response.locals.sale;
      if (sale.isSandbox !== (request.params.environment === 'sandbox'))
        return response.sendStatus(404);
      const latest = {
        originalTransactionId: sale.key,
        status: APPLE_STATUS[sale.state],
        signedTransactionInfo: await signWith(chain, appleTransaction(sale)),
        signedRenewalInfo: await signWith(chain, appleRenewal(sale)),
      };
      return response.json({ bundleId: APP_ID, data: [{ lastTransactions: [latest] }] });
    })
    .post('/token', express.urlencoded(), async ({ body }, response) => {
      const { payload } = await jwtVerify(body.assertion, playKey.publicKey, {
        issuer: settings.PLAY_CLIENT_EMAIL,
        audience: `${url}/token`,
        requiredClaims: ['iat', 'exp'],
      });
      if (!String(payload.scope).endsWith('/auth/androidpublisher'))
        return response.sendStatus(400);
      return response.json({ access_token: accessToken, expires_in: 3599, token_type: 'Bearer' });
    })
    .get(
      `/androidpublisher/v3/applications/${APP_ID}/purchases/subscriptionsv2/tokens/:key`,
      (request, response) =>
        bearerOf(request) === accessToken
          ? response.json(playSubscription(response.locals.sale))
          : response.sendStatus(401),
    );

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    root,
    chain,
    settings,
    traffic,
    hosts: {
      apple: {
        productionUrl: `${url}/production`,
        sandboxUrl: `${url}/sandbox`,
        rootFingerprint: root.certificate.fingerprint256,
      },
      google: { apiUrl: url, tokenUrl: `${url}/token` },
    },

    sell(store: Sale['store'], buyerId: string | undefined, terms: Partial<Sale> = {}) {
      const sale: Sale = {
        store,
        buyerId,
        key: store === 'apple' ? String(randomInt(2 ** 47)) : `token.${randomUUID()}`,
        productId: PRO_PRODUCT_ID,
        state: 'active',
        expiresAt: Date.now() + 30 * DAY_MS,
        renews: true,
        isSandbox: false,
        ...terms,
      };
      sales.set(sale.key, sale);
      return sale;
    },

    /** What the store hands to the device. */
    proofOf: async (sale: Sale) =>
      sale.store === 'apple' ? signWith(chain, appleTransaction(sale)) : sale.key,

    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
