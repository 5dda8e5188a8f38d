import { randomInt } from 'node:crypto';
import {
  ITEM_ENTITIES,
  valuesOf,
  type EditResult,
  type ItemEntity,
  type Row,
  type User,
} from '@fourmost/core';
import { nextVersion, type Head } from '@fourmost/core/protocol';
import type { Knex } from 'knex';
import { queryPrepared, type Database } from '../config/database';
import { TABLES } from './tables';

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
  const found = await db('versions')
    .where({ user_id: userId, version })
    .first<Pick<Head, 'token'> | undefined>('token');
  return found?.token === token;
}

// The parts of the one statement. Each selects from `head`, which is empty if the account has moved.

const moveHead = (alsoSet = '') => `head as (
  update users set version = :version, version_token = :token ${alsoSet}
  where id = :userId and version = :base returning id as user_id, version)`;

const MOVE_HEAD = moveHead();
const MOVE_HEAD_AND_SET_USER = moveHead(
  ', locale = :locale, do_now_limit = :doNowLimit, updated_at = :updatedAt, stamps = :stamps',
);

function upsertItems(entity: ItemEntity) {
  const { name, content } = TABLES[entity];
  const columns = ['bytes', 'stamps', 'deleted_at', ...content.map(([, column]) => column)];
  const replaced = ['version', ...columns].map((column) => `${column} = excluded.${column}`);
  return `new_${name} as (
    insert into ${name} (user_id, version, id, ${columns})
    select head.user_id, head.version, id, ${columns}
    from head, json_populate_recordset(null::${name}, :${entity})
    on conflict (user_id, id) do update set ${replaced})`;
}

const UPSERTS = ITEM_ENTITIES.map((entity) => [entity, upsertItems(entity)] as const);

const INSERT_RECEIPTS = `new_receipts as (
  insert into receipts (user_id, version, edit_id, error)
  select * from head, json_to_recordset(:receipts) as receipt ("editId" uuid, error json))`;

const INSERT_VERSION = `
  insert into versions (user_id, version, token, device_id, device_seen)
  select user_id, version, :token, :deviceId, :deviceSeen from head returning version`;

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
  const parts = [user ? MOVE_HEAD_AND_SET_USER : MOVE_HEAD, INSERT_RECEIPTS];
  const bindings: Knex.ValueDict = {
    ...head,
    userId,
    base: base.version,
    deviceId: device?.id ?? null,
    deviceSeen: device?.seen ?? null,
    receipts: JSON.stringify(receipts),
    ...(user && userBindings(user)),
  };
  for (const [entity, upsert] of UPSERTS) {
    const rows = written.filter(({ row }) => row.entity === entity);
    if (rows.length === 0) continue;
    parts.push(upsert);
    bindings[entity] = JSON.stringify(rows.map(columnsOf));
  }

  const inserted = await queryPrepared(db, `with ${parts} ${INSERT_VERSION}`, bindings);
  return inserted.length > 0;
}
