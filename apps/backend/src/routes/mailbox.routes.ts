import { Router } from 'express';
import type { Context } from '../config/context';
import { mailboxController } from '../controllers/mailbox.controller';
import { authenticate, requirePro } from '../middlewares/auth.middleware';
import { jsonBody } from '../middlewares/body.middleware';

export function mailboxRoutes(context: Context) {
  const mailbox = mailboxController(context);
  // Reads are POSTs too, so that no provider token is ever in a URL.
  return (
    Router()
      .get('/callback', mailbox.returnToApp)
      .use(authenticate(context), jsonBody)
      // Someone whose Pro has lapsed can still take their access back.
      .post('/revoke', mailbox.revoke)
      .use(requirePro)
      .post('/authorize', mailbox.authorize)
      .post('/exchange', mailbox.exchange)
      .post('/refresh', mailbox.refresh)
      .post('/mail', mailbox.listMail)
      .post('/events', mailbox.listEvents)
  );
}
