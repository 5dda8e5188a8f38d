import { ITEM_ENTITIES, Refusal } from '@fourmost/core';
import { PAGE_BYTES } from '@fourmost/core/protocol';
import { queryPrepared, type Database } from '../config/database';
import { jsonArray } from './json';
import { IN_LIMITED_QUADRANTS, TABLES } from './tables';
import { ACCOUNT, type Account } from './user.model';

/** No change is shorter than a tombstone's hundred bytes, so this many rows fill any page. */
const MAX_PAGE_ROWS = PAGE_BYTES / 100;

const tables = ITEM_ENTITIES.map((entity) => TABLES[entity]);
// `version > 0` is the predicate of the index on versions.
const SINCE = 'user_id = :userId and version > :position and version > 0';
const OLDEST = `order by version limit ${MAX_PAGE_ROWS}`;

const rowSizes = tables
  .map(({ name }) => `(select version, bytes from ${name} where ${SINCE} ${OLDEST})`)
  .join(' union all ');

const SIZES = `select ${jsonArray(
  `select version, sum(bytes) as bytes from (${rowSizes}) sized group by version ${OLDEST}`,
)} as sizes`;

/** The sizes of the versions past `position`: all of them, or more than fill a page. */
export async function readVersionSizes(db: Database, userId: string, position: number) {
  type Sizes = { sizes: { version: number; bytes: number }[] };
  const [found] = await queryPrepared<Sizes>(db, SIZES, { userId, position });
  return found?.sizes ?? [];
}

const CHANGES = jsonArray(
  ...tables.map(
    ({ name, change }) =>
      `select ${change} from ${name} where ${SINCE} and version <= :end order by version`,
  ),
  // A new device shows its matrix from the first page, however long the history before it.
  `select ${TABLES.task.change} from tasks
   where :position = 0::bigint and user_id = :userId and ${IN_LIMITED_QUADRANTS} and version > :end`,
);

const READ = `select ${ACCOUNT}, ${CHANGES}::text as changes from users where id = :userId`;

/** The changes past `position` as JSON text, with the account from the same snapshot. */
export async function readChanges(
  db: Database,
  userId: string,
  position: number,
  end: number | null,
) {
  const bindings = { userId, position, end: end ?? Number.MAX_SAFE_INTEGER };
  const [page] = await queryPrepared<Account & { changes: string }>(db, READ, bindings);
  if (!page) throw new Refusal('UNAUTHENTICATED');
  return page;
}
