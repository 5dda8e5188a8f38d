import type { User } from '@fourmost/core';
import type { Billing } from '@fourmost/mobile/services/billing/billing';
import { createBilling } from '@fourmost/mobile/services/billing/createBilling';
import type { Services } from '@fourmost/mobile/services/createServices';
import { sandboxPrompt } from './sandboxPrompt';
import { createSandboxStore } from './sandboxStore';

/** So that a lapse is in the past for the server too, whose clock is not the phone's. */
const CLOCK_MARGIN_MS = 60_000;

/** The real adapter over the sandbox store, so a purchase takes the real route to the server. */
export function createSandboxBilling({ api, storage }: Pick<Services, 'api' | 'storage'>): Billing {
  const store = createSandboxStore(storage);
  return {
    ...createBilling(api, store.device, async () => {}),

    async manage(subscription) {
      const choice = await sandboxPrompt.ask('What becomes of the subscription?', {
        Lapse: 'It ends now',
        'Stop renewing': 'It runs to the end of its period',
      });
      if (!choice) return;
      const periodEnd = Date.parse(subscription.expiresAt);
      const sold = await store.lastReceipt();
      // A restored subscription still names the deleted account that bought it.
      const buyerId =
        sold?.expiresAt === periodEnd
          ? sold.buyerId
          : (await api.request<User>({ url: '/account' })).id;
      const expiresAt = choice === 'Lapse' ? Date.now() - CLOCK_MARGIN_MS : periodEnd;
      await store.amend({ buyerId, expiresAt, renews: false });
    },
  };
}
