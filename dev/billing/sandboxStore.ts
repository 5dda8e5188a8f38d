import type { StoreBilling } from '@fourmost/mobile/modules/store-billing';
import type { Services } from '@fourmost/mobile/services/createServices';
import { receiptFor, type Receipt } from './receipt';
import { sandboxPrompt } from './sandboxPrompt';

const PRICE = '€4.99';
const APPROVAL_SECONDS = 10;
/** Outside every user's scope: like a store account, it outlives sign-out and account deletion. */
const KEY = 'sandboxStore';

interface Sale {
  receipt: Receipt;
  paidAt: number;
  isFinished: boolean;
}

/** The native module's stand-in. It remembers the device's latest sale. */
export function createSandboxStore(storage: Services['storage']) {
  const listeners = new Set<() => void>();
  const announce = () => listeners.forEach((listener) => listener());
  const read = async () => JSON.parse((await storage.getMany([KEY]))[0] ?? 'null') as Sale | null;
  const write = (sale: Sale) => storage.setMany([[KEY, JSON.stringify(sale)]]);
  let approval: ReturnType<typeof setTimeout> | undefined;

  async function listPurchases() {
    const sale = await read();
    if (!sale) return [];
    const { receipt, paidAt, isFinished } = sale;
    if (isFinished && !receipt.renews && receipt.expiresAt <= Date.now()) return [];
    const wait = paidAt - Date.now();
    clearTimeout(approval);
    if (wait > 0) approval = setTimeout(announce, wait);
    const proof = JSON.stringify(receipt);
    return [{ id: proof, proof, isPending: wait > 0, isFinished }];
  }

  const device: StoreBilling = {
    store: 'apple',
    getProduct: async () => ({ price: PRICE, period: 'P1M' }),
    listPurchases,
    reloadPurchases: async () => true,

    async buy(_productId, userId) {
      const choice = await sandboxPrompt.ask(
        `Fourmost Pro, ${PRICE} a month. Nothing is charged.`,
        {
          Buy: 'The payment succeeds',
          'Leave pending': `The payment is approved in ${APPROVAL_SECONDS} seconds`,
          Cancel: 'The buyer backs out',
        },
      );
      if (!choice || choice === 'Cancel') return { outcome: 'cancelled' };
      const paidAt = Date.now() + (choice === 'Buy' ? 0 : APPROVAL_SECONDS * 1000);
      await write({ receipt: receiptFor(userId), paidAt, isFinished: false });
      return { outcome: 'bought', purchases: await listPurchases() };
    },

    async finish(id) {
      const sale = await read();
      if (sale && JSON.stringify(sale.receipt) === id) await write({ ...sale, isFinished: true });
    },

    addListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  return {
    device,
    lastReceipt: async () => (await read())?.receipt,
    /** Changes a subscription behind the app's back, as the store's own pages do. */
    async amend(receipt: Receipt) {
      await write({ receipt, paidAt: Date.now(), isFinished: false });
      announce();
    },
  };
}
