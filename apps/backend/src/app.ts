import { constants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import type { Context } from './config/context';
import { handleErrors, notFound } from './middlewares/error.middleware';
import { logRequests } from './middlewares/log.middleware';
import { neverCache, securityHeaders } from './middlewares/security.middleware';
import { apiRoutes } from './routes/api.routes';
import { appLinkRoutes } from './routes/appLink.routes';
import { healthRoutes } from './routes/health.routes';
import { holdsWebApp, webRoutes } from './routes/web.routes';

// A reply is compressed once and read once, so speed is worth more than its last few percent.
const FAST_COMPRESSION = {
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  threshold: '4kb',
};

export function createApp(context: Context) {
  const { settings, logger, webRoot, appOrigins = [] } = context;
  const allowApp = cors({ origin: [settings.PUBLIC_URL, ...appOrigins], maxAge: 7200 });

  const app = express()
    .set('trust proxy', settings.TRUSTED_PROXIES)
    .disable('etag')
    .use(logRequests(logger), securityHeaders(settings))
    .use('/api', allowApp, neverCache, compression(FAST_COMPRESSION), apiRoutes(context), notFound)
    .use('/health', neverCache, healthRoutes(context), notFound)
    .use('/.well-known', appLinkRoutes(settings), notFound);
  if (webRoot && holdsWebApp(webRoot)) app.use(compression(), webRoutes(webRoot));
  else if (webRoot) logger.warn('The web app is not built, so only the API is served.');
  return app.use(notFound, handleErrors(logger));
}
