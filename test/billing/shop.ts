import { billingSettings } from '../../apps/backend/src/config/billing.settings';
import { recheckDuePurchases } from '../../apps/backend/src/services/billing/recheck.service';
import { storeVerifiers } from '../../apps/backend/src/services/billing/storeVerifiers';
import { startStores } from '../fakes/stores';
import type { Sale } from '../fakes/stores/wireFormats';
import { startTestServer, type TestAccount, type TestServer } from '../support';

export const STORES = ['apple', 'google'] as const;
export const reviewerOf = (store: string) => `${store}-review@fourmost.test`;

/** The real server and verifiers before the local stores, for the test file that imports this. */
export const server = {} as TestServer;
export const stores = {} as Awaited<ReturnType<typeof startStores>>;

beforeAll(async () => {
  Object.assign(stores, await startStores());
  const verifiers = storeVerifiers(billingSettings.parse(stores.settings), stores.hosts);
  const settings = { STORE_SANDBOX_ACCOUNTS: STORES.map(reviewerOf).join(', ').toUpperCase() };
  Object.assign(server, await startTestServer({ verifiers, settings }));
});
beforeEach(async () => {
  Object.assign(stores.traffic, { isDown: false, lookUps: 0, beforeAnswer: async () => {} });
  await server.db('purchases').delete();
});
afterAll(() => Promise.all([server.close(), stores.close()]));

/** 'granted', or why not. */
export async function present({ token }: TestAccount, store: string, proof: unknown) {
  const { body } = await server.request('POST', '/billing/purchases', {
    token,
    body: { store, proof },
  });
  return body.success ? 'granted' : (body.error.details?.reason ?? body.error.code);
}

export const claim = async (account: TestAccount, sale: Sale) =>
  present(account, sale.store, await stores.proofOf(sale));

export async function tierOf({ token }: TestAccount) {
  const { isPro, proUntil } = (await server.request('GET', '/account', { token })).body.data;
  return isPro ? 'pro' : proUntil ? 'lapsed' : 'free';
}

export async function subscriber(store: Sale['store'], terms?: Partial<Sale>) {
  const account = await server.createAccount();
  const sale = stores.sell(store, account.user.id, terms);
  expect(await claim(account, sale)).toBe('granted');
  return { account, sale };
}

/** Moves the server's dates into the past. A store's stay, so its subscriptions seem to renew. */
export async function letHoursPass(hours: number) {
  const earlier = (...columns: string[]) =>
    Object.fromEntries(
      columns.map((column) => [
        column,
        server.db.raw(`?? - ? * interval '1 hour'`, [column, hours]),
      ]),
    );
  await server.db('users').update(earlier('pro_until'));
  await server
    .db('purchases')
    .update(earlier('expires_at', 'grants_until', 'checked_at', 'next_check_at'));
}

export const recheck = () => recheckDuePurchases(server.context);

export async function nextDay() {
  await letHoursPass(24);
  await recheck();
}
