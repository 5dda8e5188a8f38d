import type { StoreBilling, StorePurchase } from '../../apps/mobile/modules/store-billing';
import { createApi, Unreachable } from '../../apps/mobile/services/api/api';
import { createBilling } from '../../apps/mobile/services/billing/createBilling';
import type { Sale } from '../fakes/stores/wireFormats';
import { server, stores, STORES, tierOf } from './shop';

/** The app's adapter between a stand-in for the native module and the real server. */
async function phone(store: Sale['store'] = 'google') {
  const account = await server.createAccount();
  const api = createApi(server.url);
  api.authorize(account.token);
  const held: StorePurchase[] = [];
  const listeners = new Set<() => void>();
  const tiersAtFinish: string[] = [];

  async function hold(terms: Partial<Sale> = {}) {
    const sale = stores.sell(store, account.user.id, terms);
    const proof = await stores.proofOf(sale);
    held.push({ id: sale.key, proof, isPending: sale.state === 'pending', isFinished: false });
    return sale;
  }

  const device: StoreBilling = {
    store,
    getProduct: async () => ({ price: '4,99 €', period: 'P1M' }),
    async buy(productId, buyerId) {
      await hold({ productId, buyerId });
      return { outcome: 'bought', purchases: held.slice(-1) };
    },
    listPurchases: async () => structuredClone(held),
    reloadPurchases: async () => true,
    async finish(id) {
      tiersAtFinish.push(await tierOf(account));
      held.find((purchase) => purchase.id === id)!.isFinished = true;
    },
    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const launch = () => createBilling(api, device, jest.fn());
  const billing = launch();
  const purchase = () => billing.purchase(account.user.id);
  return { account, api, device, held, hold, listeners, tiersAtFinish, launch, billing, purchase };
}

test.each(STORES)('a purchase from %s is finished only once the server has it', async (store) => {
  const { purchase, tiersAtFinish } = await phone(store);
  expect(await purchase()).toBe('purchased');
  expect(tiersAtFinish).toEqual(['pro']);
});

test('a purchase cut off from the server completes at the next start', async () => {
  const { api, launch, purchase, tiersAtFinish } = await phone();
  jest.spyOn(api, 'request').mockRejectedValueOnce(new Unreachable());
  expect(await purchase()).toBe('undelivered');
  stores.traffic.isDown = true;
  await launch().recover();
  expect(tiersAtFinish).toEqual([]);

  stores.traffic.isDown = false;
  await launch().recover();
  expect(tiersAtFinish).toEqual(['pro']);
});

test('a purchase left by a crash is sent once, however many times recovery starts', async () => {
  const { billing, hold, tiersAtFinish } = await phone();
  await hold();
  await Promise.all([billing.recover(), billing.recover()]);
  await billing.recover();
  expect([stores.traffic.lookUps, tiersAtFinish]).toEqual([1, ['pro']]);
});

test('a purchase that the store fails to finish counts, and is finished later', async () => {
  const { billing, device, held, purchase } = await phone();
  jest.spyOn(device, 'finish').mockRejectedValueOnce(new Error('Disconnected'));
  expect(await purchase()).toBe('purchased');
  await billing.recover();
  expect(held).toMatchObject([{ isFinished: true }]);
});

test('a pending payment is left alone until the store says that it is through', async () => {
  const { billing, device, held, hold, listeners, purchase, tiersAtFinish } = await phone();
  const sale = await hold({ state: 'pending' });
  device.buy = async () => ({ outcome: 'bought', purchases: held });
  expect([await purchase(), await billing.restore()]).toEqual(['pending', 'pending']);
  expect(stores.traffic.lookUps).toBe(0);

  sale.state = 'active';
  held[0]!.isPending = false;
  await new Promise((resolve) => {
    const stop = billing.onChange(() => resolve(stop()));
    listeners.forEach((listener) => listener());
  });
  expect([tiersAtFinish, listeners.size]).toEqual([['pro'], 0]);
});

test('another account’s purchase is left for it, and one that has ended is closed', async () => {
  const { billing, held, hold } = await phone('apple');
  await hold({ buyerId: (await server.createAccount()).user.id });
  await hold({ state: 'expired' });

  await expect(billing.restore()).rejects.toMatchObject({
    error: { details: { reason: 'otherAccount' } },
  });
  expect(held).toMatchObject([{ isFinished: false }, { isFinished: true }]);
});

test('restoring finds the running subscription, as does buying what is already owned', async () => {
  const { account, billing, device, hold, purchase } = await phone();
  expect(await billing.restore()).toBe('nothingToRestore');

  await hold({ state: 'expired' });
  await hold();
  device.buy = async () => ({ outcome: 'owned' });
  expect([await purchase(), await billing.restore(), await tierOf(account)]).toEqual([
    'restored',
    'restored',
    'pro',
  ]);
});

test('backing out and a failing store are outcomes, not errors', async () => {
  const { billing, device, purchase } = await phone();
  device.buy = async () => ({ outcome: 'cancelled' });
  device.reloadPurchases = async () => false;
  expect([await purchase(), await billing.restore()]).toEqual(['cancelled', 'cancelled']);

  const fail = () => Promise.reject(new Error('No store'));
  Object.assign(device, {
    buy: fail,
    reloadPurchases: fail,
    getProduct: fail,
    listPurchases: fail,
  });
  await billing.recover();
  const outcomes = [await purchase(), await billing.restore(), await billing.getOffer()];
  expect(new Set(outcomes)).toEqual(new Set(['unavailable']));
});

test('the offer is the store’s own, and is made only if the server could honour it', async () => {
  const { api, billing, device } = await phone();
  expect(await billing.getOffer()).toEqual({
    price: '4,99 €',
    period: { count: 1, unit: 'month' },
  });
  device.getProduct = async () => ({ price: '$1', period: 'P7D' });
  expect(await billing.getOffer()).toEqual({ price: '$1', period: { count: 7, unit: 'day' } });

  jest.spyOn(api, 'request').mockResolvedValueOnce({ stores: ['apple'] });
  expect(await billing.getOffer()).toBe('notSetUp');
});

test('with no store on the device, nothing is sold and Pro follows the account', async () => {
  const { api, purchase } = await phone();
  const openUrl = jest.fn();
  const browser = createBilling(api, null, openUrl);
  expect([await browser.getOffer(), await browser.restore()]).toEqual([
    'noStore',
    'nothingToRestore',
  ]);

  await purchase();
  expect(await browser.restore()).toBe('restored');
  await browser.manage((await browser.getStatus()).subscription!);
  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});
