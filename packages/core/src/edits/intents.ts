import {
  groupOf,
  valuesOf,
  type AnyRecord,
  type Entity,
  type FieldsOf,
  type ItemEntity,
  type Values,
} from '../schemas/entities';
import { SCHEMAS } from '../schemas/records';

/** What the user asked for. The device's queue makes it an edit by adding ids and times. */
export interface Intent {
  entity: Entity;
  id: string;
  op: 'create' | 'update' | 'delete';
  fields: Values;
}

/** What one gesture changes. An action's first intent changes a status or a state. */
export interface Save {
  intents: Intent[];
  isAction?: boolean;
  /** On an Undo that the engine has yet to complete from finished tasks: what it undoes. */
  undoes?: string;
}

export const creating = <E extends ItemEntity>(
  entity: E,
  id: string,
  fields: Partial<FieldsOf<E>> & { createdAt?: string },
): Intent => ({ entity, id, op: 'create', fields });

export const updating = <E extends Entity>(
  entity: E,
  id: string,
  fields: Partial<FieldsOf<E>>,
): Intent => ({ entity, id, op: 'update', fields });

export const deleting = (entity: ItemEntity, id: string): Intent => ({
  entity,
  id,
  op: 'delete',
  fields: {},
});

/** The fields of a record that an edit can set. */
export function editableFields(entity: Entity, record: AnyRecord): Values {
  const names = Object.keys(SCHEMAS[entity].shape);
  return Object.fromEntries(names.map((name) => [name, valuesOf(record)[name]]));
}

/** Brings a record back as it was. */
export const recreating = (entity: Entity, record: AnyRecord): Intent => ({
  entity,
  id: record.id,
  op: 'create',
  fields: { ...editableFields(entity, record), createdAt: record.createdAt },
});

/** Equality of JSON values, whatever order PostgreSQL gave their keys. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  const entries = Object.entries(a);
  return (
    entries.length === Object.keys(b).length &&
    entries.every(([key, value]) => sameValue(value, (b as Values)[key]))
  );
}

/** Only what differs, so that a form never overwrites what another device changed meanwhile. */
export function changedFields<T extends Values>(entity: Entity, before: Values, after: T) {
  const differs = (field: string) => field in after && !sameValue(before[field], after[field]);
  const changed = Object.entries(after).filter(([field]) => groupOf(entity, field).some(differs));
  return Object.fromEntries(changed) as Partial<T>;
}
