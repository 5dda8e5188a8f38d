import { parseSyncRequest } from '@fourmost/core/protocol';
import type { Request, Response } from 'express';
import type { Context } from '../config/context';
import { sessionOf } from '../middlewares/auth.middleware';
import { synchronize } from '../services/sync.service';
import { limitConcurrency } from '../utils/limitConcurrency';
import { replyWithJson } from '../utils/reply';

const LONG_REPLAY_EDITS = 50;
const LONG_REPLAYS_AT_ONCE = 4;

export function syncController(context: Context) {
  // Long replays take turns, which bounds memory and leaves connections for everyday requests.
  const inTurn = limitConcurrency(LONG_REPLAYS_AT_ONCE);

  return {
    async synchronize({ body }: Request, response: Response) {
      const session = sessionOf(response);
      const request = { ...parseSyncRequest(body, session.user.id), receivedAt: context.now() };
      const isLong = request.edits.length >= LONG_REPLAY_EDITS;
      const run = () => synchronize(context, session, request);
      const json = await context.inAccountTurn(request.userId, () =>
        isLong ? inTurn('long replay', run) : run(),
      );
      replyWithJson(response, json);
    },
  };
}
