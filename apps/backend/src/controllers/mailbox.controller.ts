import { parseOrRefuse } from '@fourmost/core';
import {
  authorizeRequest,
  eventsRequest,
  exchangeRequest,
  grantRequest,
  mailRequest,
} from '@fourmost/core/mailbox';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../config/context';
import { sessionOf } from '../middlewares/auth.middleware';
import { createMailboxService } from '../services/mailbox.service';
import { createRateLimiter } from '../services/rateLimit.service';
import { reply } from '../utils/reply';

/** Refreshing an account takes two or three calls. */
const PER_USER = { name: 'mailbox', points: 120, seconds: 60 };

export function mailboxController(context: Context) {
  const mailbox = createMailboxService(context);
  const limiter = createRateLimiter(context.db, PER_USER);

  const relay =
    <T>(schema: z.ZodType<T>, act: (request: T, userId: string) => unknown) =>
    async ({ body }: Request, response: Response) => {
      const { id } = sessionOf(response).user;
      await limiter.consume(id);
      reply(response, await act(parseOrRefuse(schema, body), id));
    };

  return {
    async returnToApp({ query }: Request, response: Response) {
      response.redirect(303, await mailbox.returnAddress(query));
    },
    authorize: relay(authorizeRequest, mailbox.authorize),
    exchange: relay(exchangeRequest, mailbox.exchange),
    refresh: relay(grantRequest, mailbox.refresh),
    revoke: relay(grantRequest, mailbox.revoke),
    listMail: relay(mailRequest, mailbox.listMail),
    listEvents: relay(eventsRequest, mailbox.listEvents),
  };
}
