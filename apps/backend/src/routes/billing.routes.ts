import { Router } from 'express';
import type { Context } from '../config/context';
import { billingController } from '../controllers/billing.controller';

export function billingRoutes(context: Context) {
  const billing = billingController(context);
  return Router().get('/', billing.readStatus).post('/purchases', billing.claim);
}
