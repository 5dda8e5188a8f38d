import { Refusal } from '@fourmost/core';
import { PURCHASE_REFUSALS, type PurchaseRequest } from '@fourmost/core/billing';
import type { StoreBilling, StorePurchase } from '../../modules/store-billing';
import type { Api } from '../api/api';

/** Why the server turned a purchase down, if that is what was thrown. */
export const refusalIn = (thrown: unknown) =>
  PURCHASE_REFUSALS.find(
    (reason) => thrown instanceof Refusal && thrown.error.details?.reason === reason,
  );

/**
 * Carries purchases from the store to the server. One is finished only when the server has had
 * the last word on it. Until then the store keeps it, which is all the queue there is.
 */
export function createDelivery(api: Api, device: StoreBilling, onDelivered: () => void) {
  const underWay = new Map<string, Promise<void>>();

  async function send({ id, proof, isFinished }: StorePurchase) {
    // If this fails the purchase stays in the store's list, and is sent again.
    const finish = async () => {
      if (!isFinished) await device.finish(id).catch(() => undefined);
      onDelivered();
    };
    const data: PurchaseRequest = { store: device.store, proof };
    await api
      .request({ method: 'POST', url: '/billing/purchases', data })
      .then(finish, async (thrown: unknown) => {
        const reason = refusalIn(thrown);
        if (reason === 'expired' || reason === 'refunded') await finish();
        throw thrown;
      });
  }

  /** The store's sheet closing is also a return to the app, so a purchase arrives twice at once. */
  function sendOnce(purchase: StorePurchase) {
    const { id } = purchase;
    const sending = underWay.get(id) ?? send(purchase).finally(() => underWay.delete(id));
    underWay.set(id, sending);
    return sending;
  }

  /** Rejects only if the server took none of those that are paid. */
  return async function deliver(purchases: StorePurchase[]) {
    const paid = purchases.filter(({ isPending }) => !isPending);
    const results = await Promise.allSettled(paid.map(sendOnce));
    if (results.some(({ status }) => status === 'fulfilled')) return 'accepted';
    if (paid.length < purchases.length) return 'pending';
    if (results[0]?.status === 'rejected') throw results[0].reason;
    return 'none';
  };
}
