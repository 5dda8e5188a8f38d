import { Refusal, parseOrRefuse, type Edit, type ItemEntity } from '@fourmost/core';
import { listQuery, parseItemId } from '@fourmost/core/protocol';
import { Router, type RequestHandler } from 'express';
import type { Context } from '../config/context';
import { sessionOf } from '../middlewares/auth.middleware';
import { findItem, listItems } from '../models/item.model';
import { writeRecord } from '../services/edit.service';
import { reply, replyWithJson } from '../utils/reply';

export function itemRoutes(context: Context, entity: ItemEntity) {
  const { db } = context;

  const write =
    (op: Edit['op']): RequestHandler =>
    async ({ params, body }, response) => {
      const { user } = sessionOf(response);
      const id = op === 'create' ? undefined : parseItemId(params.id);
      const record = await writeRecord(context, user.id, { entity, op, id, body });
      reply(response.status(op === 'create' ? 201 : 200), record);
    };

  return Router()
    .get('/', async ({ query }, response) => {
      const page = parseOrRefuse(listQuery, query);
      replyWithJson(response, await listItems(db, sessionOf(response).user.id, entity, page));
    })
    .get('/:id', async ({ params }, response) => {
      const json = await findItem(db, sessionOf(response).user.id, entity, parseItemId(params.id));
      if (!json) throw new Refusal('NOT_FOUND');
      replyWithJson(response, json);
    })
    .post('/', write('create'))
    .patch('/:id', write('update'))
    .delete('/:id', write('delete'));
}
