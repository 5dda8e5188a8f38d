import type { ItemEntity } from '@fourmost/core';
import { Router } from 'express';
import type { Context } from '../config/context';
import { itemController } from '../controllers/item.controller';

export function itemRoutes(context: Context, entity: ItemEntity) {
  const items = itemController(context, entity);
  return Router()
    .get('/', items.list)
    .post('/', items.create)
    .get('/:id', items.read)
    .patch('/:id', items.update)
    .delete('/:id', items.remove);
}
