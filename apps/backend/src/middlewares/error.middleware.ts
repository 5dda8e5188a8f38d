import { ERRORS, Refusal, apiError, type ApiReply } from '@fourmost/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import { describeError, type Logger } from '../config/logger';

export const notFound: RequestHandler = () => {
  throw new Refusal('NOT_FOUND');
};

function codedError(thrown: unknown) {
  if (thrown instanceof Refusal) return thrown.error;
  // Express's parsers mark what the client did wrong; its router throws URIError for a bad path.
  const { expose, type } = Object(thrown) as { expose?: boolean; type?: string };
  if (type === 'entity.too.large') return apiError('TOO_LARGE');
  if (type === 'entity.parse.failed')
    return apiError('INVALID', { fields: { body: { kind: 'invalid' } } });
  return apiError(expose || thrown instanceof URIError ? 'INVALID' : 'INTERNAL');
}

export const handleErrors =
  (logger: Logger): ErrorRequestHandler =>
  (thrown, _request, response, _next) => {
    const error = codedError(thrown);
    if (error.code === 'INTERNAL') logger.error('A request failed.', describeError(thrown));
    if (response.headersSent) return void response.destroy();

    const retryAfter = error.details?.retryAfterSeconds;
    if (retryAfter) response.set('Retry-After', String(retryAfter));
    if (error.code === 'UNAUTHENTICATED') response.set('WWW-Authenticate', 'Bearer');
    const body: ApiReply<never> = { success: false, error };
    response.status(ERRORS[error.code].status).json(body);
  };
