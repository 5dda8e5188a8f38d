import {
  compareText,
  DO_NOW_LIMIT,
  limitOf,
  QUADRANTS,
  type ItemEntity,
  type Quadrant,
  type Records,
  type Task,
} from '@fourmost/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { allOf, find } from '../table';

const NONE: readonly never[] = [];

export const selectRecord = <E extends ItemEntity>(
  state: RootState,
  entity: E,
  id: string | null | undefined,
) => (id ? find<Records[E]>(state.records.tables[entity], id) : undefined);

/** Makes a memoised selector of all records of an entity, in no order. Tasks have their own lists. */
export const selectorOfAll = <E extends Exclude<ItemEntity, 'task'>>(entity: E) =>
  createSelector([(state: RootState) => state.records.tables[entity]], (table) =>
    allOf<Records[E]>(table),
  );

/** Makes a memoised selector of the records that link to one parent, in the order of `selectAll`. */
export function selectorOfChildren<T>(
  selectAll: (state: RootState) => readonly T[],
  parentOf: (record: T) => string | null,
) {
  const selectGroups = createSelector([selectAll], (records) => {
    const groups = new Map<string | null, T[]>();
    for (const record of records) {
      const siblings = groups.get(parentOf(record));
      if (siblings) siblings.push(record);
      else groups.set(parentOf(record), [record]);
    }
    return groups;
  });
  return (state: RootState, parentId: string | null): readonly T[] =>
    selectGroups(state).get(parentId) ?? NONE;
}

/** Quadrant by quadrant, each in its order. */
export const selectOpenTasks = createSelector([(state: RootState) => state.records.open], (open) =>
  ([] as Task[]).concat(...QUADRANTS.map((quadrant) => open[quadrant])),
);

export const selectStepsOf = selectorOfChildren(
  createSelector([selectorOfAll('step')], (steps) =>
    steps.slice().sort((a, b) => a.position - b.position || compareText(a.id, b.id)),
  ),
  (step) => step.taskId,
);

export const selectLimit = (state: RootState, quadrant: Quadrant) =>
  limitOf(quadrant, state.records.user?.doNowLimit ?? DO_NOW_LIMIT.initial);

/** How many more tasks a quadrant takes. */
export const selectRoom = (state: RootState, quadrant: Quadrant) =>
  Math.max(0, selectLimit(state, quadrant) - state.records.open[quadrant].length);

/** "2/3", or null for a task without steps. */
export function selectStepProgress(state: RootState, taskId: string) {
  const steps = selectStepsOf(state, taskId);
  return steps.length > 0 ? `${steps.filter((step) => step.done).length}/${steps.length}` : null;
}
