// First, so that every schema is compiled: validation is much of what a long replay costs.
import 'zod/compile';
import path from 'node:path';
import dotenv from 'dotenv';
import { createLogger } from './config/logger';
import { checkMailer } from './config/mailer';
import { readSettings } from './config/settings';
import { storeVerifiers } from './services/billing/storeVerifiers';
import { startServer } from './startServer';

const logger = createLogger('info');

async function main() {
  dotenv.config({ quiet: true });
  const settings = readSettings(process.env);
  logger.level = settings.LOG_LEVEL;
  if (settings.PUBLIC_URL.startsWith('https:') && settings.TRUSTED_PROXIES === 0) {
    logger.warn('Set TRUSTED_PROXIES: behind a proxy, all users now share one sign-in limit.');
  }
  const server = await startServer({
    settings,
    logger,
    webRoot: path.resolve(__dirname, '../../mobile/dist'),
    verifiers: storeVerifiers(settings),
  });
  // Not awaited: signed-in users need no mail, so an outage must not hold up the start.
  void checkMailer(server.context);

  await new Promise((stop) => {
    process.once('SIGINT', stop).once('SIGTERM', stop);
    logger.info(`Fourmost is listening on port ${settings.PORT}.`);
  });
  logger.info('Stopping.');
  await server.close();
}

main().then(
  () => process.exit(0),
  (error: Error) => {
    process.stderr.write(`Fourmost cannot run. ${error.message}\n`);
    process.exit(1);
  },
);
