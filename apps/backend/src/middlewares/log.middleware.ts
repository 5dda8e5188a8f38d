import type { Request } from 'express';
import morgan from 'morgan';
import type { Logger } from '../config/logger';

// Never the query: an OAuth callback's holds a code.
morgan.token<Request>('path', (request) => request.originalUrl.split('?')[0]);

export const logRequests = (logger: Logger) =>
  morgan(':method :path :status :response-time[1] ms', {
    skip: () => !logger.isLevelEnabled('http'),
    stream: { write: (line) => logger.http(line.trimEnd()) },
  });
