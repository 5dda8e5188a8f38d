import { createLogger } from '@fourmost/backend/src/config/logger';
import { readSettings } from '@fourmost/backend/src/config/settings';
import { startServer } from '@fourmost/backend/src/startServer';
import { startMailProvider } from '../../test/fakes/mailProvider';
import { sandboxVerifiers } from '../billing/sandboxVerifiers';
import { API_PORT, APP_PORT } from '../ports';
import { seedTestLogins } from '../seed';
import { devDatabaseUrl, ensureDatabase } from './database';
import { startMailCatcher, type CaughtMail } from './mailCatcher';

export const APP_URL = `http://localhost:${APP_PORT}`;

function printMail({ to, subject, text }: CaughtMail) {
  console.info(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, '  ')}`);
}

/** The real server, on a seeded development database, with its mail printed instead of sent. */
export async function startDevServer() {
  const DATABASE_URL = devDatabaseUrl();
  await ensureDatabase(DATABASE_URL);
  const mailCatcher = await startMailCatcher(printMail);
  const mailProvider = await startMailProvider();
  const settings = readSettings({
    LOG_LEVEL: 'warn',
    ...process.env,
    ...mailCatcher.settings,
    ...mailProvider.settings,
    DATABASE_URL,
    PUBLIC_URL: APP_URL,
    PORT: String(API_PORT),
  });
  const server = await startServer({
    settings,
    logger: createLogger(settings.LOG_LEVEL),
    verifiers: sandboxVerifiers,
    providerOrigins: mailProvider.origins,
    apiOrigin: `http://localhost:${API_PORT}`,
    // A phone on the same network loads the app from this machine's address, whatever that is.
    appOrigins: [new RegExp(`^http://[^/]+:${APP_PORT}$`)],
  });
  await seedTestLogins(server.context);

  return {
    async close() {
      server.httpServer.closeAllConnections();
      await Promise.all([server.close(), mailCatcher.close(), mailProvider.close()]);
    },
  };
}
