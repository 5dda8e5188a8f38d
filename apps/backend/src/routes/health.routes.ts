import { Refusal } from '@fourmost/core';
import { Router } from 'express';
import type { Context } from '../config/context';
import { reply } from '../utils/reply';

export const healthRoutes = ({ db }: Context) =>
  Router().get('/', async (_request, response) => {
    try {
      await db.raw('select 1').timeout(3000);
    } catch {
      throw new Refusal('UNAVAILABLE');
    }
    reply(response, { status: 'ok' });
  });
