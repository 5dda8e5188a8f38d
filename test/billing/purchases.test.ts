import { DAY_MS } from '@fourmost/core';
import { readSettings } from '../../apps/backend/src/config/settings';
import { claimPurchase } from '../../apps/backend/src/services/billing/purchase.service';
import { storeVerifiers } from '../../apps/backend/src/services/billing/storeVerifiers';
import { claim, present, reviewerOf, server, stores, STORES, subscriber, tierOf } from './shop';

describe.each(STORES)('a purchase from %s', (store) => {
  test('grants Pro, however often it is sent', async () => {
    const { account, sale } = await subscriber(store);
    expect(await Promise.all([claim(account, sale), claim(account, sale)])).toEqual([
      'granted',
      'granted',
    ]);

    expect((await server.request('GET', '/billing', account)).body.data).toEqual({
      isPro: true,
      subscription: { store, renews: true, expiresAt: new Date(sale.expiresAt).toISOString() },
      stores: STORES,
    });
    expect(await server.db('purchases')).toHaveLength(1);
  });

  test.each([
    ['has expired', { state: 'expired', expiresAt: Date.now() - 1000 }, 'expired'],
    ['was cancelled and has run out', { renews: false, expiresAt: Date.now() - 1000 }, 'expired'],
    ['is on hold', { state: 'onHold' }, 'expired'],
    ['was refunded', { state: 'refunded' }, store === 'apple' ? 'refunded' : 'expired'],
    ['is for another product', { productId: 'stickers' }, 'wrongProduct'],
  ])('grants nothing if it %s, whatever the device holds', async (_, change, reason) => {
    const account = await server.createAccount();
    const sale = stores.sell(store, account.user.id);
    const proof = await stores.proofOf(sale);
    Object.assign(sale, change);

    expect(await present(account, store, proof)).toBe(reason);
    expect(await tierOf(account)).toBe('free');
  });

  test('grants nothing if the store has never heard of it', async () => {
    const account = await server.createAccount();
    expect(await claim(account, { ...stores.sell(store, account.user.id), key: '404' })).toBe(
      'invalid',
    );
  });

  test('grants nothing to another account, before or after its buyer sends it', async () => {
    const [buyer, other] = [await server.createAccount(), await server.createAccount()];
    const sale = stores.sell(store, buyer.user.id);

    expect(await claim(other, sale)).toBe('otherAccount');
    expect(await claim(buyer, sale)).toBe('granted');
    expect(await claim(other, sale)).toBe('otherAccount');
    expect([await tierOf(buyer), await tierOf(other)]).toEqual(['pro', 'free']);
  });

  test('of a deleted account goes to exactly one new account', async () => {
    const { account, sale } = await subscriber(store);
    await server.request('DELETE', '/account', account);
    expect(await server.db('purchases')).toEqual([]);

    const heirs = await Promise.all([1, 2, 3].map(() => server.createAccount()));
    const answers = await Promise.all(heirs.map((heir) => claim(heir, sale)));
    expect(answers.sort()).toEqual(['granted', 'otherAccount', 'otherAccount']);
    expect((await Promise.all(heirs.map(tierOf))).sort()).toEqual(['free', 'free', 'pro']);
  });

  test('in the sandbox counts only for a listed account', async () => {
    const reviewer = await server.createAccount({ email: reviewerOf(store) });
    const other = await server.createAccount();

    expect(await claim(reviewer, stores.sell(store, reviewer.user.id, { isSandbox: true }))).toBe(
      'granted',
    );
    expect(await claim(other, stores.sell(store, other.user.id, { isSandbox: true }))).toBe(
      'sandbox',
    );
    expect(await tierOf(other)).toBe('free');
  });

  test('waits out an outage of the store, and stays out of the log', async () => {
    const account = await server.createAccount();
    const sale = stores.sell(store, account.user.id);

    stores.traffic.isDown = true;
    expect(await claim(account, sale)).toBe('UNAVAILABLE');
    expect(await tierOf(account)).toBe('free');
    stores.traffic.isDown = false;
    expect(await claim(account, sale)).toBe('granted');
    expect(server.logs.join()).not.toContain(sale.key);
  });
});

test('an Apple Account that subscribes anew for another account takes Pro there', async () => {
  const { account: first, sale } = await subscriber('apple');
  const second = await server.createAccount();
  sale.buyerId = second.user.id;

  expect(await claim(second, sale)).toBe('granted');
  expect([await tierOf(first), await tierOf(second)]).toEqual(['lapsed', 'pro']);
});

test('a pending Google payment grants nothing until it is through', async () => {
  const account = await server.createAccount();
  const sale = stores.sell('google', account.user.id, { state: 'pending' });
  expect(await claim(account, sale)).toBe('pending');
  sale.state = 'active';
  expect(await claim(account, sale)).toBe('granted');
});

test('a Google token that another has replaced stops counting', async () => {
  const { account: first, sale } = await subscriber('google');
  await subscriber('google', { replacedKey: sale.key, expiresAt: Date.now() + DAY_MS });

  expect(await claim(first, sale)).toBe('expired');
  expect(await tierOf(first)).toBe('lapsed');
});

test('a subscription taken up again in the Play Store belongs to its earlier buyer', async () => {
  const [buyer, other] = [await server.createAccount(), await server.createAccount()];
  const sale = stores.sell('google', buyer.user.id, { isFromPlayStore: true });
  expect([await claim(other, sale), await claim(buyer, sale)]).toEqual(['otherAccount', 'granted']);
});

test('malformed claims are refused without troubling a store', async () => {
  const account = await server.createAccount();
  const { key } = stores.sell('google', account.user.id);

  for (const proof of ['..', `${key}?again`, `${key}#again`, `x/../${key}`, `${key}\0`]) {
    expect(await present(account, 'google', proof)).toBe('invalid');
  }
  expect(await present(account, 'constructor', key)).toBe('INVALID');
  expect(await present(account, 'apple', { isPro: true })).toBe('INVALID');
  expect(await present({ ...account, token: 'none' }, 'google', key)).toBe('UNAUTHENTICATED');
  expect(stores.traffic.lookUps).toBe(0);
});

test('one account cannot spend the stores’ quota', async () => {
  const account = await server.createAccount();
  const answers = await Promise.all(
    Array.from({ length: 61 }, () => present(account, 'apple', 'x')),
  );
  expect(answers.filter((answer) => answer === 'RATE_LIMITED')).toHaveLength(1);
});

test.each(STORES)('with no store set up, a genuine %s purchase grants nothing', async (store) => {
  const verifiers = storeVerifiers(readSettings(server.environment), stores.hosts);
  const account = await server.createAccount();
  const proof = await stores.proofOf(stores.sell(store, account.user.id));

  await expect(
    claimPurchase({ ...server.context, verifiers }, account.user.id, { store, proof }),
  ).rejects.toMatchObject({ error: { code: 'NOT_CONFIGURED' } });
  expect(await tierOf(account)).toBe('free');
});

test.each([
  [{ APP_STORE_KEY_ID: '' }, 'APP_STORE_KEY_ID is missing'],
  [{ PLAY_PRIVATE_KEY: 'hunter2' }, 'PLAY_PRIVATE_KEY must be a private key in PEM form'],
  [{ STORE_SANDBOX_ACCOUNTS: '*' }, 'STORE_SANDBOX_ACCOUNTS must list mail addresses'],
])('the setting %j stops the start', (wrong, message) => {
  expect(() => readSettings({ ...server.environment, ...stores.settings, ...wrong })).toThrow(
    `Wrong settings: ${message}.`,
  );
});
