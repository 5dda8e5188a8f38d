import { Refusal, type ItemEntity } from '@fourmost/core';
import { queryPrepared, type Database } from '../config/database';
import { boundedText, jsonArray } from './json';
import { TABLES } from './tables';

const selectLive = (entity: ItemEntity) => `
  select ${TABLES[entity].selection} from ${TABLES[entity].name}
  where user_id = :userId and deleted_at is null`;

/** Records in id order, as JSON text. */
export async function listItems(
  db: Database,
  userId: string,
  entity: ItemEntity,
  { limit, after }: { limit: number; after?: string },
) {
  const page = `${selectLive(entity)} ${after ? 'and id > :after' : ''} order by id limit :limit`;
  const sql = `select ${boundedText(jsonArray(page))} as json`;
  const bindings = { userId, limit, after: after ?? null };
  const [found] = await queryPrepared<{ json: string | null }>(db, sql, bindings);
  if (!found?.json) throw new Refusal('TOO_LARGE');
  return found.json;
}

/** One record as JSON text. */
export async function findItem(db: Database, userId: string, entity: ItemEntity, id: string) {
  const sql = `select to_json(item)::text as json from (${selectLive(entity)} and id = :id) item`;
  const [found] = await queryPrepared<{ json: string }>(db, sql, { userId, id });
  return found?.json;
}
