import { ENTITIES, ITEM_ENTITIES } from '@fourmost/core';
import { Router } from 'express';
import type { Context } from '../config/context';
import { authenticate } from '../middlewares/auth.middleware';
import { jsonBody } from '../middlewares/body.middleware';
import { accountRoutes } from './account.routes';
import { authRoutes } from './auth.routes';
import { billingRoutes } from './billing.routes';
import { itemRoutes } from './item.routes';
import { mailboxRoutes } from './mailbox.routes';
import { syncRoutes } from './sync.routes';

export function apiRoutes(context: Context) {
  const signedIn = [authenticate(context), jsonBody];
  const api = Router()
    .use('/sync', signedIn, syncRoutes(context))
    .use('/auth', authRoutes(context))
    .use('/account', signedIn, accountRoutes(context))
    .use('/billing', signedIn, billingRoutes(context))
    .use('/mailbox', mailboxRoutes(context));
  for (const entity of ITEM_ENTITIES) {
    api.use(`/${ENTITIES[entity].plural}`, signedIn, itemRoutes(context, entity));
  }
  return api;
}
