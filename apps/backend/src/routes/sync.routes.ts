import { parseSyncRequest } from '@fourmost/core/protocol';
import { Router } from 'express';
import type { Context } from '../config/context';
import { sessionOf } from '../middlewares/auth.middleware';
import { synchronize } from '../services/sync.service';
import { limitConcurrency } from '../utils/limitConcurrency';
import { replyWithJson } from '../utils/reply';

const LONG_REPLAY_EDITS = 50;
const LONG_REPLAYS_AT_ONCE = 4;

export function syncRoutes(context: Context) {
  // Long replays take turns, which bounds memory and leaves connections for everyday requests.
  const inTurn = limitConcurrency(LONG_REPLAYS_AT_ONCE);

  return Router().post('/', async ({ body }, response) => {
    const session = sessionOf(response);
    const request = parseSyncRequest(body, session.user.id);
    const run = () => synchronize(context, session, request);
    replyWithJson(response, await (request.edits.length < LONG_REPLAY_EDITS ? run() : inTurn(run)));
  });
}
