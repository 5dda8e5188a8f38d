import { linkRequest, loginRequest, parseOrRefuse, verifyRequest } from '@fourmost/core';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../config/context';
import { sessionOf } from '../middlewares/auth.middleware';
import { signOut } from '../services/account.service';
import { createAuthService } from '../services/auth.service';
import { networkOf } from '../utils/networkOf';
import { reply } from '../utils/reply';

const parseAttempt = <T>(schema: z.ZodType<T>, { body, ip }: Request) => ({
  ...parseOrRefuse(schema, body),
  address: networkOf(ip),
});

export function authController(context: Context) {
  const auth = createAuthService(context);

  return {
    async sendLink(request: Request, response: Response) {
      await auth.sendLink(parseAttempt(linkRequest, request));
      reply(response);
    },

    async verify(request: Request, response: Response) {
      reply(response, await auth.verify(parseAttempt(verifyRequest, request)));
    },

    async logIn(request: Request, response: Response) {
      reply(response, await auth.logIn(parseAttempt(loginRequest, request)));
    },

    async logOut(_request: Request, response: Response) {
      const { id, user } = sessionOf(response);
      await signOut(context, user.id, id);
      reply(response);
    },
  };
}
