import { linkRequest, loginRequest, parseOrRefuse, verifyRequest } from '@fourmost/core';
import { Router, type RequestHandler } from 'express';
import type { z } from 'zod';
import type { Context } from '../config/context';
import { authenticate, sessionOf } from '../middlewares/auth.middleware';
import { jsonBody } from '../middlewares/body.middleware';
import { signOut } from '../services/account.service';
import { createAuthService } from '../services/auth.service';
import { networkOf } from '../utils/networkOf';
import { reply } from '../utils/reply';

/** Hands `act` the parsed body and the caller's network address. */
const handle =
  <T>(schema: z.ZodType<T>, act: (request: T & { address: string }) => unknown): RequestHandler =>
  async ({ body, ip }, response) => {
    reply(response, await act({ ...parseOrRefuse(schema, body), address: networkOf(ip) }));
  };

export function authRoutes(context: Context) {
  const auth = createAuthService(context);
  return Router()
    .post('/link', jsonBody, handle(linkRequest, auth.sendLink))
    .post('/verify', jsonBody, handle(verifyRequest, auth.verify))
    .post('/login', jsonBody, handle(loginRequest, auth.logIn))
    .post('/logout', authenticate(context), async (_request, response) => {
      const { id, user } = sessionOf(response);
      reply(response, await signOut(context, user.id, id));
    });
}
