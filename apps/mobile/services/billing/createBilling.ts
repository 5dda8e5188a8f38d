import { PRO_PRODUCT_ID, type BillingStatus } from '@fourmost/core/billing';
import type { StoreBilling, StorePurchase } from '../../modules/store-billing';
import type { Api } from '../api/api';
import type { Billing, BillingOutcome } from './billing';
import { createDelivery, refusalIn } from './delivery';

const MANAGE_URLS = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

const UNITS = ['day', 'week', 'month', 'year'] as const;

function parsePeriod(iso: string) {
  const [, count, letter] = /^p(\d+)([dwmy])$/.exec(iso.toLowerCase()) ?? [];
  const unit = UNITS.find((name) => name[0] === letter);
  return unit && { count: Number(count), unit };
}

type OpenUrl = (url: string) => Promise<unknown>;

/** Where there is no store, Pro follows the account. */
function accountBilling(api: Api, openUrl: OpenUrl): Billing {
  const getStatus = () => api.request<BillingStatus>({ url: '/billing' });
  return {
    getStatus,
    getOffer: async () => 'noStore',
    purchase: async () => 'unavailable',
    restore: async () => ((await getStatus()).isPro ? 'restored' : 'nothingToRestore'),
    recover: async () => {},
    manage: async ({ store }) => void (await openUrl(MANAGE_URLS[store])),
    onChange: () => () => {},
  };
}

export function createBilling(api: Api, device: StoreBilling | null, openUrl: OpenUrl): Billing {
  const account = accountBilling(api, openUrl);
  if (!device) return account;

  const listeners = new Set<() => void>();
  const deliver = createDelivery(api, device, () => listeners.forEach((listener) => listener()));
  const listPurchases = () => device.listPurchases().catch(() => null);

  async function completePurchase(purchases: StorePurchase[]): Promise<BillingOutcome> {
    try {
      return (await deliver(purchases)) === 'accepted' ? 'purchased' : 'pending';
    } catch (thrown) {
      if (refusalIn(thrown)) throw thrown;
      return 'undelivered';
    }
  }

  async function restoreListed(): Promise<BillingOutcome> {
    const purchases = await listPurchases();
    if (!purchases) return 'unavailable';
    const result = await deliver(purchases);
    if (result === 'none') return account.restore();
    return result === 'accepted' ? 'restored' : 'pending';
  }

  async function recover() {
    const unfinished = (await listPurchases())?.filter(({ isFinished }) => !isFinished);
    await deliver(unfinished ?? []).catch(() => undefined);
  }

  return {
    ...account,
    recover,

    async getOffer() {
      const [{ stores }, product] = await Promise.all([
        account.getStatus(),
        device.getProduct(PRO_PRODUCT_ID).catch(() => null),
      ]);
      // Nobody is offered a purchase that the server could not honour.
      if (!stores.includes(device.store)) return 'notSetUp';
      const period = product && parsePeriod(product.period);
      return period ? { price: product.price, period } : 'unavailable';
    },

    async purchase(userId) {
      const result = await device.buy(PRO_PRODUCT_ID, userId).catch(() => null);
      if (result?.outcome === 'bought') return completePurchase(result.purchases);
      return result?.outcome === 'owned' ? restoreListed() : (result?.outcome ?? 'unavailable');
    },

    async restore() {
      const isReloaded = await device.reloadPurchases().catch(() => null);
      if (isReloaded) return restoreListed();
      return isReloaded === false ? 'cancelled' : 'unavailable';
    },

    onChange(listener) {
      listeners.add(listener);
      const news = device.addListener('purchasesChanged', () => void recover());
      return () => {
        listeners.delete(listener);
        news.remove();
      };
    },
  };
}
