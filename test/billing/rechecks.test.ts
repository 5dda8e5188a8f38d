import { keepRecheckingPurchases } from '../../apps/backend/src/services/billing/recheck.service';
import { syncBody } from '../support/edits';
import {
  claim,
  letHoursPass,
  nextDay,
  recheck,
  server,
  stores,
  STORES,
  subscriber,
  tierOf,
} from './shop';

const PERIOD_HOURS = 30 * 24;

describe.each(STORES)('a subscription at %s', (store) => {
  test('renews with no device’s help, and no gap before the server hears of it', async () => {
    const { account } = await subscriber(store);
    for (let period = 0; period < 3; period++) {
      await letHoursPass(PERIOD_HOURS + 1);
      expect(await tierOf(account)).toBe('pro');
      await recheck();
    }
  });

  test('that is cancelled ends with its period, even if nobody asks', async () => {
    const { account } = await subscriber(store, { renews: false });
    await letHoursPass(PERIOD_HOURS - 1);
    expect(await tierOf(account)).toBe('pro');
    await letHoursPass(1);
    expect(await tierOf(account)).toBe('lapsed');
  });

  test('that is refunded ends within a day, and leaves its data readable', async () => {
    const { account, sale } = await subscriber(store);
    const addContact = () =>
      server.request('POST', '/contacts', { ...account, body: { name: 'Lena Berg' } });
    await addContact();
    sale.state = 'refunded';
    await nextDay();

    expect(await tierOf(account)).toBe('lapsed');
    expect((await addContact()).body.error.code).toBe('PRO_REQUIRED');
    expect((await server.request('GET', '/contacts', account)).body.data).toHaveLength(1);
  });

  test('lasts through a grace period, stops on hold, and is back once it is paid', async () => {
    const { account, sale } = await subscriber(store);
    const tiers = [];
    for (const state of ['inGrace', 'onHold', 'active'] as const) {
      sale.state = state;
      await nextDay();
      await letHoursPass(10 * 24);
      tiers.push(await tierOf(account));
    }
    expect(tiers).toEqual(['pro', 'lapsed', 'pro']);
  });

  test('outlasts an outage across its renewal', async () => {
    const { account } = await subscriber(store);
    stores.traffic.isDown = true;
    await letHoursPass(PERIOD_HOURS);
    for (let day = 0; day < 5; day++) await nextDay();
    expect(await tierOf(account)).toBe('pro');

    stores.traffic.isDown = false;
    await nextDay();
    await letHoursPass(20 * 24);
    expect(await tierOf(account)).toBe('pro');
  });
});

test('instances share the work, and ask about each purchase once when it is due', async () => {
  for (let count = 0; count < 7; count++) await subscriber('google');
  stores.traffic.lookUps = 0;
  await recheck();
  expect(stores.traffic.lookUps).toBe(0);

  await letHoursPass(24);
  await Promise.all([recheck(), recheck()]);
  expect(stores.traffic.lookUps).toBe(7);
});

test('a slow answer holds up no sync, and does not undo a later one', async () => {
  const { account, sale } = await subscriber('google');
  sale.state = 'onHold';
  const meanwhile: unknown[] = [];
  stores.traffic.beforeAnswer = async () => {
    stores.traffic.beforeAnswer = async () => {};
    sale.state = 'active';
    const sync = await server.request('POST', '/sync', {
      ...account,
      body: syncBody(account.user),
    });
    meanwhile.push(sync.status, await claim(account, sale));
  };
  await nextDay();

  expect(meanwhile).toEqual([200, 'granted']);
  expect(await tierOf(account)).toBe('pro');
});

test('the timer rechecks, and sets itself again until it is stopped', async () => {
  const { account, sale } = await subscriber('apple');
  sale.state = 'refunded';
  await letHoursPass(24);

  const setTimer = jest.spyOn(globalThis, 'setTimeout');
  const stop = keepRecheckingPurchases(server.context);
  const [round] = setTimer.mock.lastCall!;
  clearTimeout(setTimer.mock.results[0]!.value);
  await round();
  stop();
  await round();
  const timesSet = setTimer.mock.calls.filter(([job]) => job === round).length;
  setTimer.mockRestore();

  expect([await tierOf(account), timesSet]).toEqual(['lapsed', 2]);
});
