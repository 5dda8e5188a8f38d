import type { Server as HttpServer } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';
import { SYNC_HINT, type ErrorCode } from '@fourmost/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import type { ServerOptions } from '../config/context';
import { describeError } from '../config/logger';
import type { ResumeSession } from '../models/session.model';
import { batched } from '../utils/batched';
import { openRelayPool } from './relayPool';

type Hint = [userId: string, version: number];

const RELAYED_HINTS = 'hints';
const RELAY_DELAY_MS = 20;

const userRoom = (id: string) => `user:${id}`;
const sessionRoom = (id: string) => `session:${id}`;
const refusal = (code: ErrorCode) => new Error(code);

export type LiveUpdates = ReturnType<typeof openLiveUpdates>;

/** Sockets carry no data, only "sync now", so a lost message delays a change and loses nothing. */
export function openLiveUpdates({ settings, logger }: ServerOptions, resumeSession: ResumeSession) {
  const warn = (error: unknown) => logger.warn('Live updates failed.', describeError(error));
  const pool = openRelayPool(settings.DATABASE_URL, warn);
  const io = new Server({
    adapter: createAdapter(pool, { errorHandler: warn }),
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 1000,
  });

  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const session = typeof token === 'string' && (await resumeSession(token));
      if (!session) return next(refusal('UNAUTHENTICATED'));
      socket.data.rooms = [userRoom(session.user.id), sessionRoom(session.id)];
      next();
    } catch (error) {
      warn(error);
      // A refused client gives up, while one whose connection drops tries again.
      socket.conn.close();
    }
  });
  io.on('connection', (socket) => socket.join(socket.data.rooms));

  const deliver = ([userId, version]: Hint) =>
    io.local.to(userRoom(userId)).emit(SYNC_HINT, version);
  io.on(RELAYED_HINTS, (hints: Hint[]) => hints.forEach(deliver));
  // PostgreSQL's notifications queue behind one lock, so other instances get hints in batches.
  const relay = batched(
    () => pause(RELAY_DELAY_MS),
    (hints: Hint[]) => !pool.ending && io.serverSideEmit(RELAYED_HINTS, hints),
  );

  return {
    attach: (server: HttpServer) => void io.attach(server),
    hint(...hint: Hint) {
      deliver(hint);
      relay(hint).catch(warn);
    },
    disconnect(sessionIds: readonly string[]) {
      for (const id of sessionIds) io.in(sessionRoom(id)).disconnectSockets(true);
    },
    /** Also closes the attached server, once its requests are answered. */
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
