import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app';
import type { Context, ServerOptions } from './config/context';
import { openDatabase } from './config/database';
import { openMailer } from './config/mailer';
import { migrate } from './migrations';
import { sessionResumer } from './models/session.model';
import { keepRecheckingPurchases } from './services/billing/recheck.service';
import { pruneHourly } from './services/pruning.service';
import { openLiveUpdates } from './sockets/sync.socket';
import { limitConcurrency } from './utils/limitConcurrency';

const TURNS_PER_ACCOUNT = 2;
const SHUTDOWN_GRACE_MS = 10_000;
/** Longer than load balancers keep an idle connection, so that none reuses one as it closes. */
const KEEP_ALIVE_MS = 65_000;

/** Migrates, then listens. Production, development and tests all start here. */
export async function startServer(options: ServerOptions) {
  const { settings, logger } = options;
  const db = openDatabase(settings, logger);
  const mailer = openMailer(settings);
  const resumeSession = sessionResumer(db);
  const live = openLiveUpdates(options, resumeSession);
  const context: Context = {
    now: Date.now,
    ...options,
    db,
    mailer,
    live,
    resumeSession,
    inAccountTurn: limitConcurrency(TURNS_PER_ACCOUNT),
  };
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, createApp(context));
  live.attach(server);
  const stopPruning = pruneHourly(context);
  const stopRechecking = keepRecheckingPurchases(context);

  /** Takes no new request, and gives those under way time to finish. */
  async function close() {
    stopPruning();
    stopRechecking();
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await live.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    mailer.close();
    await db.destroy();
  }

  try {
    await migrate(db);
    await once(server.listen(settings.PORT, settings.HOST), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  return { context, httpServer: server, close };
}
