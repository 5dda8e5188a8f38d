import pg from 'pg';

/**
 * The connections over which socket.io's adapter reaches the other instances. The adapter replaces
 * a listening connection that was cut, but neither hears its error nor gives it back.
 */
export function openRelayPool(connectionString: string, onError: (error: Error) => void) {
  const pool = new pg.Pool({ connectionString, max: 2, connectionTimeoutMillis: 5000 });
  const lent = new Set<pg.PoolClient>();
  pool.on('error', onError);
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) => {
    client.on('error', onError);
    client.on('end', () => lent.has(client) && client.release(true));
  });
  return pool;
}
