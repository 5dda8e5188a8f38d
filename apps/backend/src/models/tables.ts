import { ENTITIES, ITEM_ENTITIES, SCHEMAS, type ItemEntity } from '@fourmost/core';
import { instantOf } from './json';

export const columnOf = (field: string) => field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** A field whose name ends in "At" is an instant. */
const selectField = (field: string) =>
  `${field.endsWith('At') ? instantOf(columnOf(field)) : columnOf(field)} as "${field}"`;

function describeTable(entity: ItemEntity) {
  const derived = entity === 'task' ? ['quadrant'] : [];
  const fields = [...Object.keys(SCHEMAS[entity].shape), ...derived, 'createdAt', 'updatedAt'];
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

/** Each entity's table, derived from its schema: a new field needs only its migration here. */
export const TABLES = Object.fromEntries(
  ITEM_ENTITIES.map((entity) => [entity, describeTable(entity)]),
) as Record<ItemEntity, ReturnType<typeof describeTable>>;

/** Matches the index of the same name, so it reads at most 45 rows however many tasks there are. */
export const IN_LIMITED_QUADRANTS = `status = 'OPEN' and quadrant <> 'LATER'`;
