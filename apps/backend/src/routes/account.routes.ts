import { Router } from 'express';
import type { Context } from '../config/context';
import { accountController } from '../controllers/account.controller';

export function accountRoutes(context: Context) {
  const account = accountController(context);
  return Router()
    .get('/', account.read)
    .patch('/', account.update)
    .delete('/', account.remove)
    .get('/devices', account.listDevices)
    .delete('/devices/:id', account.signOutDevice);
}
