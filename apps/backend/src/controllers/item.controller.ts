import { Refusal, parseOrRefuse, type ItemEntity } from '@fourmost/core';
import { listQuery, parseItemId, type CrudWrite } from '@fourmost/core/protocol';
import type { Request, Response } from 'express';
import type { Context } from '../config/context';
import { sessionOf } from '../middlewares/auth.middleware';
import { findItem, listItems } from '../models/item.model';
import { writeRecord } from '../services/edit.service';
import { reply, replyWithJson } from '../utils/reply';

export function itemController(context: Context, entity: ItemEntity) {
  const { db, inAccountTurn } = context;
  const write = (response: Response, change: Omit<CrudWrite, 'entity'>) =>
    writeRecord(context, sessionOf(response).user.id, { entity, ...change });

  return {
    async list({ query }: Request, response: Response) {
      const page = parseOrRefuse(listQuery, query);
      const { id } = sessionOf(response).user;
      replyWithJson(response, await inAccountTurn(id, () => listItems(db, id, entity, page)));
    },

    async read({ params }: Request, response: Response) {
      const json = await findItem(db, sessionOf(response).user.id, entity, parseItemId(params.id));
      if (!json) throw new Refusal('NOT_FOUND');
      replyWithJson(response, json);
    },

    async create({ body }: Request, response: Response) {
      const record = await write(response, { op: 'create', body });
      reply(response.status(201), record);
    },

    async update({ params, body }: Request, response: Response) {
      reply(response, await write(response, { op: 'update', id: parseItemId(params.id), body }));
    },

    async remove({ params }: Request, response: Response) {
      await write(response, { op: 'delete', id: parseItemId(params.id) });
      reply(response);
    },
  };
}
