import { parseOrRefuse } from '@fourmost/core';
import {
  authorizeRequest,
  eventsRequest,
  exchangeRequest,
  grantRequest,
  mailRequest,
} from '@fourmost/core/mailbox';
import { Router, type RequestHandler } from 'express';
import type { z } from 'zod';
import type { Context } from '../config/context';
import { authenticate, requirePro, sessionOf } from '../middlewares/auth.middleware';
import { jsonBody } from '../middlewares/body.middleware';
import { createMailboxService } from '../services/mailbox.service';
import { createRateLimiter } from '../services/rateLimit.service';
import { reply } from '../utils/reply';

/** Refreshing an account takes two or three calls. */
const PER_USER = { name: 'mailbox', points: 120, seconds: 60 };

export function mailboxRoutes(context: Context) {
  const mailbox = createMailboxService(context);
  const limiter = createRateLimiter(context.db, PER_USER);

  const handle =
    <T>(schema: z.ZodType<T>, act: (request: T, userId: string) => unknown): RequestHandler =>
    async ({ body }, response) => {
      const { id } = sessionOf(response).user;
      await limiter.consume(id);
      reply(response, await act(parseOrRefuse(schema, body), id));
    };

  // Reads are POSTs too, so that no provider token is ever in a URL.
  return (
    Router()
      .get('/callback', async ({ query }, response) => {
        response.redirect(303, await mailbox.returnAddress(query));
      })
      .use(authenticate(context), jsonBody)
      // Someone whose Pro has lapsed can still take their access back.
      .post('/revoke', handle(grantRequest, mailbox.revoke))
      .use(requirePro)
      .post('/authorize', handle(authorizeRequest, mailbox.authorize))
      .post('/exchange', handle(exchangeRequest, mailbox.exchange))
      .post('/refresh', handle(grantRequest, mailbox.refresh))
      .post('/mail', handle(mailRequest, mailbox.listMail))
      .post('/events', handle(eventsRequest, mailbox.listEvents))
  );
}
