import { parseItemId } from '@fourmost/core/protocol';
import { Router } from 'express';
import type { Context } from '../config/context';
import { sessionOf } from '../middlewares/auth.middleware';
import { listDevices } from '../models/session.model';
import { deleteAccount, signOut } from '../services/account.service';
import { writeRecord } from '../services/edit.service';
import { reply } from '../utils/reply';

export const accountRoutes = (context: Context) =>
  Router()
    .get('/', (_request, response) => reply(response, sessionOf(response).user))
    .patch('/', async ({ body }, response) => {
      const { id } = sessionOf(response).user;
      reply(response, await writeRecord(context, id, { entity: 'user', op: 'update', id, body }));
    })
    .delete('/', async (_request, response) => {
      reply(response, await deleteAccount(context, sessionOf(response).user));
    })
    .get('/devices', async (_request, response) => {
      reply(response, await listDevices(context.db, sessionOf(response)));
    })
    .delete('/devices/:id', async ({ params }, response) => {
      reply(response, await signOut(context, sessionOf(response).user.id, parseItemId(params.id)));
    });
