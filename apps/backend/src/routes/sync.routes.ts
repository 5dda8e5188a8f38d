import { parseSyncRequest } from '@fourmost/core/protocol';
import { Router } from 'express';
import type { Context } from '../config/context';
import { sessionOf } from '../middlewares/auth.middleware';
import { synchronize } from '../services/sync.service';
import { replyWithJson } from '../utils/reply';

export const syncRoutes = (context: Context) =>
  Router().post('/', async ({ body }, response) => {
    const session = sessionOf(response);
    const request = parseSyncRequest(body, session.user.id);
    replyWithJson(response, await synchronize(context, session, request));
  });
