import { SYNC_HINT } from '@fourmost/core';

export interface LiveUpdates {
  /** Says when to sync, until the returned function is called. Nothing depends on it arriving. */
  listen(token: string, onHint: (version?: number) => void): () => void;
}

/** The first screen is drawn before the socket's code is loaded. */
const HEAD_START_MS = 400;

async function loadClient() {
  await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
  return import('socket.io-client');
}

export const createLiveUpdates = (serverUrl: string): LiveUpdates => ({
  listen(token, onHint) {
    const connection = loadClient().then(
      ({ io }) =>
        io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true })
          .on(SYNC_HINT, onHint)
          // Hints sent while the socket was down are gone.
          .on('connect', () => onHint())
          // The server hangs up on a revoked token, and a sync is how the device finds that out.
          .on('disconnect', (reason) => reason === 'io server disconnect' && onHint()),
      () => null,
    );
    return () => void connection.then((socket) => socket?.close());
  },
});
