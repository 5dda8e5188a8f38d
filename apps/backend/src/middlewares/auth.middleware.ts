import { Refusal } from '@fourmost/core';
import type { RequestHandler, Response } from 'express';
import type { Context } from '../config/context';
import type { Session } from '../models/session.model';

export const authenticate =
  ({ resumeSession }: Context): RequestHandler =>
  async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1];
    response.locals.session = token && (await resumeSession(token));
    if (!response.locals.session) throw new Refusal('UNAUTHENTICATED');
    next();
  };

/** Who is calling, in any handler behind `authenticate`. */
export const sessionOf = (response: Response) => response.locals.session as Session;

export const requirePro: RequestHandler = (_request, response, next) => {
  if (!sessionOf(response).user.isPro) throw new Refusal('PRO_REQUIRED');
  next();
};
