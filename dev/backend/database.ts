import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

const GIVE_ADDRESS = 'DATABASE_URL=postgresql://user:password@localhost/fourmost_dev';

/** What to type, by PostgreSQL's error code. */
const ADVICE: Record<string, string> = {
  '28000': 'Create a role for yourself: sudo -u postgres createuser --createdb $USER',
  '42501': `Let your role create databases: sudo -u postgres psql -c "alter role \\"$USER\\" createdb"`,
  ECONNREFUSED: 'Start it: sudo service postgresql start, or brew services start postgresql',
};

/** `DATABASE_URL`, or else `fourmost_dev` on the server that `psql` would reach. */
export function devDatabaseUrl(environment = process.env) {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER } = environment;
  if (DATABASE_URL) return DATABASE_URL;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const host = PGHOST || socket || 'localhost';
  const user = PGUSER || userInfo().username;
  return `postgresql:///fourmost_dev?${new URLSearchParams({ host, port: PGPORT, user })}`;
}

/** Another database on the same server. */
export const siblingUrl = (url: string, name: string) =>
  url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

export async function runSql(connectionString: string, sql: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing. A failure says why, and what to type. */
export async function ensureDatabase(url: string) {
  try {
    await runSql(url, 'select').catch((error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      const name = pg.escapeIdentifier(new pg.Client(url).database ?? '');
      const create = `create database ${name} template template0 encoding 'UTF8'`;
      return runSql(siblingUrl(url, 'postgres'), create);
    });
  } catch (cause) {
    const { code = '', message } = cause as pg.DatabaseError;
    const advice = ADVICE[code] ? `${ADVICE[code]}\nOr name` : 'Name';
    throw new Error(
      `PostgreSQL cannot be used: ${message || code}\n${advice} a server and role: ${GIVE_ADDRESS}`,
      { cause },
    );
  }
}
