import { SYNC_HINT } from '@fourmost/core';

export interface LiveUpdates {
  /** Says when to sync, until the returned function is called. Nothing depends on it arriving. */
  listen(token: string, onHint: (version?: number) => void): () => void;
}

export const createLiveUpdates = (serverUrl: string): LiveUpdates => ({
  listen(token, onHint) {
    const connection = import('socket.io-client').then(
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
