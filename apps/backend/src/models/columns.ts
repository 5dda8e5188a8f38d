import { ENTITIES, ITEM_ENTITIES, type ItemEntity } from '@fourmost/core';

export const columnOf = (field: string) => field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** A field whose name ends in "At" is an instant, spelled as `toISOString` spells it. */
export const instantOf = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24\\:MI\\:SS.MS"Z"')`;

const selectField = (field: string) =>
  `${field.endsWith('At') ? instantOf(columnOf(field)) : columnOf(field)} as "${field}"`;

function describeTable(entity: ItemEntity) {
  const derived = entity === 'task' ? ['quadrant'] : [];
  const fields = [
    ...Object.keys(ENTITIES[entity].schema.shape),
    ...derived,
    'createdAt',
    'updatedAt',
  ];
  const selection = ['id', 'userId', ...fields].map(selectField).join(', ');
  return {
    name: ENTITIES[entity].plural,
    /** Every field that a tombstone blanks, with its column. */
    content: fields.map((field) => [field, columnOf(field)] as const),
    /** A select list whose row is the API's record. */
    selection,
    /** A select list whose row is a `Change`. */
    change: `'${entity}' as entity, id, ${instantOf('deleted_at')} as "deletedAt",
      (select to_json(live) from (select ${selection}) live where deleted_at is null) as record`,
  };
}

export const TABLES = Object.fromEntries(
  ITEM_ENTITIES.map((entity) => [entity, describeTable(entity)]),
) as Record<ItemEntity, ReturnType<typeof describeTable>>;

/** Matches the index of the same name, so it reads at most 45 rows however many tasks there are. */
export const IN_LIMITED_QUADRANTS = `status = 'OPEN' and quadrant <> 'LATER'`;

/** The rows of `selects` as one JSON array. */
export const jsonArray = (...selects: string[]) =>
  selects.length === 0
    ? `'[]'::json`
    : `(select coalesce(json_agg(item), '[]') from ((${selects.join(') union all (')})) item)`;

const MAX_JSON_BYTES = 100_000_000;

/** `json` as text, or null if it is so long that holding it could bring the process down. */
export const boundedText = (json: string) => `(
  select text from (select ${json}::text as text offset 0) built
  where octet_length(text) <= ${MAX_JSON_BYTES})`;
