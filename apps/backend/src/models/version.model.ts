import { randomInt } from 'node:crypto';
import {
  DAY_MS,
  ITEM_ENTITIES,
  valuesOf,
  type EditResult,
  type ItemEntity,
  type Row,
  type User,
} from '@fourmost/core';
import { nextVersion, type Head } from '@fourmost/core/protocol';
import { queryPrepared, type Database } from '../config/database';
import { TABLES } from './columns';

/** A row with the JSON text of the change that devices will get for it. */
export interface WrittenRow {
  row: Row;
  change: string;
}

interface NewVersion {
  userId: string;
  /** The head that the rows were worked out from. */
  base: Head;
  head: Head;
  written?: readonly WrittenRow[];
  receipts?: readonly EditResult[];
  device?: { id: string; seen: number };
}

export const headAfter = (base: Head, now: number): Head => ({
  version: nextVersion(base.version, now),
  token: randomInt(1, 2 ** 31),
});

export async function hasVersion(db: Database, userId: string, { version, token }: Head) {
  const sql = 'select token from versions where user_id = :userId and version = :version';
  const [found] = await queryPrepared<{ token: number }>(db, sql, { userId, version });
  return found?.token === token;
}

function upsertSql(entity: ItemEntity) {
  const { name, content } = TABLES[entity];
  const columns = ['bytes', 'stamps', 'deleted_at', ...content.map(([, column]) => column)];
  const replaced = ['version', ...columns].map((column) => `${column} = excluded.${column}`);
  return `, new_${name} as (
    insert into ${name} (user_id, version, id, ${columns})
    select head.user_id, head.version, id, ${columns}
    from head, json_populate_recordset(null::${name}, :${entity})
    on conflict (user_id, id) do update set ${replaced})`;
}

const UPSERTS = ITEM_ENTITIES.map((entity) => ({ entity, sql: upsertSql(entity) }));

const INSERT_RECEIPTS = `, new_receipts as (
  insert into receipts (user_id, version, edit_id, error)
  select * from head, json_to_recordset(:receipts) as receipt ("editId" uuid, error json))`;

const SET_USER =
  ', locale = :locale, do_now_limit = :doNowLimit, updated_at = :updatedAt, stamps = :stamps';

function columnsOf({ row, change }: WrittenRow) {
  const columns: Record<string, unknown> = {
    id: row.id,
    bytes: Buffer.byteLength(change),
    stamps: row.stamps,
  };
  if (!row.record) return { ...columns, deleted_at: row.deletedAt };
  const values = valuesOf(row.record);
  for (const [field, column] of TABLES[row.entity as ItemEntity].content) {
    if (values[field] !== null) columns[column] = values[field];
  }
  return columns;
}

function userBindings({ record, stamps }: Row) {
  const { locale, doNowLimit, updatedAt } = record as User;
  return { locale, doNowLimit, updatedAt, stamps: JSON.stringify(stamps) };
}

/**
 * Writes a version whole, in one statement, or nothing if the account has moved on from `base`.
 * The statement holds the user's row until it commits, so versions commit in order.
 */
export async function writeVersion(db: Database, version: NewVersion) {
  const { userId, base, head, written = [], receipts = [], device } = version;
  const user = written.find(({ row }) => row.entity === 'user')?.row;
  const upserts = UPSERTS.flatMap((upsert) => {
    const rows = written.filter(({ row }) => row.entity === upsert.entity).map(columnsOf);
    return rows.length > 0 ? { ...upsert, rows } : [];
  });

  const sql = `
    with head as (
      update users set version = :version, version_token = :token ${user ? SET_USER : ''}
      where id = :userId and version = :base returning id as user_id, version
    ) ${upserts.map((upsert) => upsert.sql).join('')} ${receipts.length > 0 ? INSERT_RECEIPTS : ''}
    insert into versions (user_id, version, token, device_id, device_seen)
    select user_id, version, :token, :deviceId, :deviceSeen from head returning version`;

  const inserted = await queryPrepared(db, sql, {
    ...head,
    userId,
    base: base.version,
    deviceId: device?.id ?? null,
    deviceSeen: device?.seen ?? null,
    receipts: JSON.stringify(receipts),
    ...Object.fromEntries(upserts.map(({ entity, rows }) => [entity, JSON.stringify(rows)])),
    ...(user && userBindings(user)),
  });
  return inserted.length > 0;
}

/**
 * A receipt goes only once its device has shown, by the `seen` of a later edit, that it dropped
 * the edit from its queue, and a month has passed for stray copies of the request to arrive.
 * Versions and tombstones stay: a device may come back after any length of time.
 */
export const pruneReceipts = (db: Database) =>
  db.raw(
    `delete from receipts using versions own
     where receipts.version < ? and (own.user_id, own.version) = (receipts.user_id, receipts.version)
       and exists (
         select from versions later
         where later.user_id = own.user_id and later.version > own.version
           and later.device_id = own.device_id and later.device_seen >= own.version)`,
    [Date.now() - 30 * DAY_MS],
  );
