import { Router } from 'express';
import type { Context } from '../config/context';
import { authController } from '../controllers/auth.controller';
import { authenticate } from '../middlewares/auth.middleware';
import { jsonBody } from '../middlewares/body.middleware';

export function authRoutes(context: Context) {
  const auth = authController(context);
  return Router()
    .post('/link', jsonBody, auth.sendLink)
    .post('/verify', jsonBody, auth.verify)
    .post('/login', jsonBody, auth.logIn)
    .post('/logout', authenticate(context), auth.logOut);
}
