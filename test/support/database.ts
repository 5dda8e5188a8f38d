import { randomBytes } from 'node:crypto';
import { devDatabaseUrl, ensureDatabase, runSql, siblingUrl } from '../../dev/backend/database';

/** An empty database with a name of its own, on the PostgreSQL that development uses. */
export async function createTestDatabase() {
  const name = `fourmost_test_${randomBytes(6).toString('hex')}`;
  const url = siblingUrl(devDatabaseUrl(), name);
  await ensureDatabase(url);
  const drop = () => runSql(siblingUrl(url, 'postgres'), `drop database ${name} with (force)`);
  return { name, url, drop };
}
