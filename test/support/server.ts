import { Writable } from 'node:stream';
import type { ServerOptions } from '../../apps/backend/src/config/context';
import { createLogger } from '../../apps/backend/src/config/logger';
import { readSettings, type Environment } from '../../apps/backend/src/config/settings';
import { startServer } from '../../apps/backend/src/startServer';
import { startMailCatcher, type CaughtMail } from '../../dev/backend/mailCatcher';
import { freePort } from '../../dev/backend/ports';
import { seedTestLogins } from '../../dev/seed';
import { startMailProvider } from '../fakes/mailProvider';
import { accountHelpers } from './accounts';
import { createTestDatabase } from './database';
import { requester } from './http';

const HOST = '127.0.0.1';

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'settings'>> {
  /** As environment variables. */
  settings?: Environment;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Keeps every line, and shows those of requests that failed with a 500. */
const logInto = (lines: string[]) =>
  new Writable({
    write(chunk, _encoding, done) {
      lines.push(String(chunk));
      if (chunk.includes('A request failed.')) process.stderr.write(chunk);
      done();
    },
  });

/** The real server on a free loopback port, with a database and a mail catcher of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const mails: CaughtMail[] = [];
  const logs: string[] = [];
  const database = await createTestDatabase();
  const mailCatcher = await startMailCatcher((mail) => mails.push(mail));
  const mailProvider = await startMailProvider();
  const cleanUp = () => Promise.all([mailCatcher.close(), mailProvider.close(), database.drop()]);

  const port = await freePort(0, HOST);
  const url = `http://${HOST}:${port}`;
  const environment = {
    ...mailCatcher.settings,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '3',
    PUBLIC_URL: url,
    HOST,
    PORT: String(port),
    ...options.settings,
  };
  const logger = createLogger('http', logInto(logs));
  const start = async () =>
    startServer({
      logger,
      providerOrigins: mailProvider.origins,
      ...options,
      settings: readSettings({ ...mailProvider.settings, ...environment }),
    });
  const { context, httpServer, close } = await start().catch(async (error) => {
    await cleanUp();
    throw error;
  });

  return {
    url,
    environment,
    context,
    db: context.db,
    logs,
    mails,
    mailProvider,
    request: requester(url),
    ...accountHelpers(context),
    seedTestLogins: () => seedTestLogins(context),

    /** A mail has been caught by the time that `/auth/link` answers. */
    lastMailTo(email: string) {
      const mail = mails.findLast(({ to }) => to === email);
      if (!mail) throw new Error(`No mail was sent to ${email}.`);
      const [link, code] = /http\S+code=(\d+)/.exec(mail.text)!;
      return { ...mail, link, code: code! };
    },

    async close() {
      const closed = close();
      httpServer.closeAllConnections();
      await closed;
      await cleanUp();
    },
  };
}
