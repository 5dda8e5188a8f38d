import { changedFields, editableFields, recreating, valuesOf, type Intent } from '@fourmost/core';
import type { Effect } from '../view/drawEdits';

function reverting({ before, after }: Effect['rows'][number]): Intent[] {
  const { entity, id } = after;
  if (!before?.record) return after.record ? [{ entity, id, op: 'delete', fields: {} }] : [];
  if (!after.record) return [recreating(entity, before.record)];
  const earlier = editableFields(entity, before.record);
  const fields = changedFields(entity, valuesOf(after.record), earlier);
  return Object.keys(fields).length > 0 ? [{ entity, id, op: 'update', fields }] : [];
}

/**
 * Edits are undone last first, so that each finds the room that it left. Within one, rows keep
 * their order: an action's status before the rest, a parent before what went with it.
 */
export const inverseOf = (effects: readonly Effect[]) =>
  [...effects].reverse().flatMap((effect) => effect.rows.flatMap(reverting));
