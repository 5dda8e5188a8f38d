import { Refusal } from '../api/errors';
import type { Edit, EditResult } from '../api/sync';
import { LIMITED_QUADRANTS, limitOf } from '../matrix/quadrants';
import { ENTITIES, valuesOf } from '../schemas/entities';
import type { User } from '../schemas/user';
import { applyEdit } from './applyEdit';
import { Draft } from './Draft';
import { placeOf, type RowSource } from './rows';
import { writerOf, type Batch } from './writer';

/** Edits that apply whole or not at all: an action, or a plain edit on its own. */
type Unit = [Edit, ...Edit[]];

/**
 * The one place where edits change records: on the device, on the server and in the API fake.
 * It leaves `source` untouched and returns a result per edit and the rows that changed.
 */
export function applyEdits(source: RowSource, edits: readonly Edit[], batch: Batch) {
  const draft = new Draft(source);
  const results: EditResult[] = [];
  for (const unit of unitsOf(edits)) {
    try {
      for (const row of applyUnit(draft, unit, batch)) draft.put(row);
      results.push(...unit.map(({ editId }) => ({ editId })));
    } catch (thrown) {
      if (!(thrown instanceof Refusal)) throw thrown;
      results.push(...unit.map(({ editId }) => ({ editId, error: thrown.error })));
    }
  }
  return { results, rows: draft.rows };
}

export function unitsOf(edits: readonly Edit[]) {
  const units: Unit[] = [];
  for (const edit of edits) {
    const last = units.at(-1);
    if (edit.actionId && last?.[0].actionId === edit.actionId) last.push(edit);
    else units.push([edit]);
  }
  return units;
}

function applyUnit(before: RowSource, [first, ...rest]: Unit, batch: Batch) {
  const after = new Draft(before);
  const user = before.get('user', batch.userId)?.record as User;

  applyEdit(after, first, writerOf(first, batch), user);
  if (first.actionId) {
    const state = lifecycleOf(after, first);
    // Another device has done the same already, or has since done otherwise.
    if (state === lifecycleOf(before, first)) return [];
    if (state === 'APPROVED') requireOpenTasks(before, rest);
  }
  for (const edit of rest) applyEdit(after, edit, writerOf(edit, batch), user);

  if (!batch.ignoresLimits) requireRoom(before, after, user.doNowLimit);
  return after.rows;
}

function lifecycleOf(source: RowSource, { entity, id }: Edit) {
  const field = ENTITIES[entity].lifecycle;
  if (!field) throw new Refusal('INVALID', { fields: { actionId: { kind: 'invalid' } } });
  const record = source.get(entity, id)?.record;
  return record ? valuesOf(record)[field] : null;
}

function requireOpenTasks(source: RowSource, edits: Edit[]) {
  const changesClosedTask = ({ entity, op, id }: Edit) =>
    entity === 'task' && op === 'update' && !placeOf(source.get(entity, id));
  if (edits.some(changesClosedTask)) throw new Refusal('TASK_NOT_OPEN');
}

/** Judged on a unit's net effect, so that a repeat can hand its place to its successor and back. */
function requireRoom(before: RowSource, after: RowSource, doNowLimit: number) {
  for (const quadrant of LIMITED_QUADRANTS) {
    const count = before.openCount(quadrant);
    const limit = limitOf(quadrant, doNowLimit);
    if (after.openCount(quadrant) > Math.max(count, limit)) {
      throw new Refusal('QUADRANT_FULL', { full: { quadrant, count, limit } });
    }
  }
}
