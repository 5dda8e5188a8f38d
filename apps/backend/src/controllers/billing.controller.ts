import { parseOrRefuse } from '@fourmost/core';
import { purchaseRequest } from '@fourmost/core/billing';
import type { Request, Response } from 'express';
import type { Context } from '../config/context';
import { sessionOf } from '../middlewares/auth.middleware';
import { claimPurchase, readBillingStatus } from '../services/billing/purchase.service';
import { createRateLimiter } from '../services/rateLimit.service';
import { reply } from '../utils/reply';

/** Each claim spends some of the quota that the store allows for all accounts together. */
const CLAIMS = { name: 'purchases', points: 60, seconds: 3600 };

export function billingController(context: Context) {
  const claims = createRateLimiter(context.db, CLAIMS);

  return {
    async readStatus(_request: Request, response: Response) {
      reply(response, await readBillingStatus(context, sessionOf(response).user));
    },

    async claim({ body }: Request, response: Response) {
      const purchase = parseOrRefuse(purchaseRequest, body);
      const { id } = sessionOf(response).user;
      await claims.consume(id);
      reply(response, await claimPurchase(context, id, purchase));
    },
  };
}
