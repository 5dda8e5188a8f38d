import { Router } from 'express';
import type { Context } from '../config/context';
import { syncController } from '../controllers/sync.controller';

export function syncRoutes(context: Context) {
  return Router().post('/', syncController(context).synchronize);
}
