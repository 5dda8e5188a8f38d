import { parseItemId } from '@fourmost/core/protocol';
import type { Request, Response } from 'express';
import type { Context } from '../config/context';
import { sessionOf } from '../middlewares/auth.middleware';
import { listDevices } from '../models/session.model';
import { deleteAccount, signOut } from '../services/account.service';
import { writeRecord } from '../services/edit.service';
import { reply } from '../utils/reply';

export const accountController = (context: Context) => ({
  read(_request: Request, response: Response) {
    reply(response, sessionOf(response).user);
  },

  async update({ body }: Request, response: Response) {
    const { id } = sessionOf(response).user;
    reply(response, await writeRecord(context, id, { entity: 'user', op: 'update', id, body }));
  },

  async remove(_request: Request, response: Response) {
    await deleteAccount(context, sessionOf(response).user);
    reply(response);
  },

  async listDevices(_request: Request, response: Response) {
    reply(response, await listDevices(context.db, sessionOf(response)));
  },

  async signOutDevice({ params }: Request, response: Response) {
    await signOut(context, sessionOf(response).user.id, parseItemId(params.id));
    reply(response);
  },
});
