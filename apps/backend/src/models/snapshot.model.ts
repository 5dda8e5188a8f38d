import {
  Refusal,
  type EditResult,
  type ItemEntity,
  type LimitedQuadrant,
  type Row,
} from '@fourmost/core';
import { queryPrepared, type Database } from '../config/database';
import { boundedText, jsonArray } from './json';
import { IN_LIMITED_QUADRANTS, TABLES, columnOf } from './tables';
import { ACCOUNT, type Account } from './user.model';

/** The rows of `entity` whose `field` holds one of `ids`. */
export interface Lookup {
  entity: ItemEntity;
  field: string;
  ids: Set<string>;
}

/** The part of an account that a batch of edits reads, as of one moment. */
export interface Snapshot extends Account {
  userStamps: Row['stamps'];
  openCounts: Partial<Record<LimitedQuadrant, number>> | null;
  receipts: EditResult[];
  rows: Row[];
}

// One index probe per id. Given a list, the planner may choose to read all of the account's rows,
// which suits the average account and not a large one. `offset 0` keeps the probes apart.
const selectEach = (ids: string, selection: string, table: string, column: string) => `
  select found.* from unnest((:${ids})::uuid[]) wanted, lateral (
    select ${selection} from ${table} where user_id = :userId and ${column} = wanted offset 0
  ) found`;

const RECEIPTS = jsonArray(
  selectEach('editIds', 'edit_id as "editId", error', 'receipts', 'edit_id'),
);

const OPEN_COUNTS = `(
  select json_object_agg(quadrant, count) from (
    select quadrant, count(*) from tasks
    where user_id = :userId and ${IN_LIMITED_QUADRANTS} group by quadrant
  ) counted)`;

export async function readSnapshot(
  db: Database,
  userId: string,
  lookups: readonly Lookup[],
  editIds: string[],
): Promise<Snapshot> {
  const rows = lookups.map(({ entity, field }, index) => {
    const { name, change } = TABLES[entity];
    return selectEach(`ids${index}`, `${change}, stamps`, name, columnOf(field));
  });
  const sql = `
    select ${ACCOUNT}, stamps as "userStamps", ${OPEN_COUNTS} as "openCounts",
      json_strip_nulls(${RECEIPTS}) as receipts, ${boundedText(jsonArray(...rows))} as rows
    from users where id = :userId`;
  const ids = Object.fromEntries(lookups.map((lookup, index) => [`ids${index}`, [...lookup.ids]]));

  type Found = Omit<Snapshot, 'rows'> & { rows: string | null };
  const [found] = await queryPrepared<Found>(db, sql, { ...ids, userId, editIds });
  if (!found) throw new Refusal('UNAUTHENTICATED');
  if (!found.rows) throw new Refusal('TOO_LARGE');
  return { ...found, rows: JSON.parse(found.rows) };
}
