import type { Knex } from 'knex';
import { withDefaultPlanning } from '../config/database';
import * as accounts from './001_accounts';
import * as items from './002_items';
import * as purchases from './003_purchases';
import * as mailbox from './004_mailbox';

// Imported by name, so that the production bundle holds them. They run in this order.
const MIGRATIONS: Record<string, Knex.Migration> = {
  '001_accounts': accounts,
  '002_items': items,
  '003_purchases': purchases,
  '004_mailbox': mailbox,
};

const migrationSource: Knex.MigrationSource<[string, Knex.Migration]> = {
  getMigrations: async () => Object.entries(MIGRATIONS),
  getMigrationName: ([name]) => name,
  getMigration: async ([, migration]) => migration,
};

export async function migrate(db: Knex) {
  try {
    await withDefaultPlanning(db, async (trx) => {
      // Knex's own lock fails a second instance that starts at the same time. This makes it wait.
      await trx.raw(`select pg_advisory_xact_lock(hashtext('fourmost migrations'))`);
      // During a rolling release, an older instance meets migrations that it does not know.
      await trx.migrate.latest({ migrationSource, disableMigrationsListValidation: true });
    });
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`The database at DATABASE_URL cannot be used: ${message || code}`, { cause });
  }
}
