import {
  compareFinishedTasks,
  compareOpenTasks,
  ITEM_ENTITIES,
  perQuadrant,
  type AnyRecord,
  type Change,
  type ItemEntity,
  type Quadrant,
  type Records,
  type Task,
  type User,
} from '@fourmost/core';
import { createAction, type Reducer } from '@reduxjs/toolkit';
import { resorted } from '../sortedList';
import { find, withChanges, type Table } from '../table';
import { signedOut } from './sessionSlice';

type Tables = { [E in ItemEntity]: Table<Records[E]> };

interface RecordsState {
  user: User | null;
  tables: Tables;
  /** Kept in order edit by edit, because sorting thousands of tasks for each would show. */
  open: Record<Quadrant, readonly Task[]>;
  finished: readonly Task[];
}

const perEntity = (tableOf: (entity: ItemEntity) => Table<AnyRecord>) =>
  Object.fromEntries(ITEM_ENTITIES.map((entity) => [entity, tableOf(entity)])) as Tables;

const initialState: RecordsState = {
  user: null,
  tables: perEntity(() => []),
  open: perQuadrant(() => []),
  finished: [],
};

export const recordsChanged = createAction<{ changes: readonly Change[]; user: User }>(
  'records/changed',
);

function relistTasks(state: RecordsState, tasks: Table<Task>, changedIds: Set<string>) {
  const noTraffic = () => ({ left: [] as Task[], came: [] as Task[] });
  const traffic = { ...perQuadrant(noTraffic), finished: noTraffic() };
  const listOf = (task: Task) => traffic[task.status === 'OPEN' ? task.quadrant : 'finished'];
  for (const id of changedIds) {
    const [before, after] = [find(state.tables.task, id), find(tasks, id)];
    if (before) listOf(before).left.push(before);
    if (after) listOf(after).came.push(after);
  }
  return {
    open: perQuadrant((name) => resorted(state.open[name], traffic[name], compareOpenTasks)),
    finished: resorted(state.finished, traffic.finished, compareFinishedTasks),
  };
}

/** A plain reducer: Immer's proxies and freezing cost more than the edit itself at this size. */
export const recordsReducer: Reducer<RecordsState> = (state = initialState, action) => {
  if (signedOut.match(action)) return initialState;
  if (!recordsChanged.match(action)) return state;

  const { changes, user } = action.payload;
  const changesOf = (entity: ItemEntity) => changes.filter((change) => change.entity === entity);
  const tables = perEntity((entity) => {
    const own = changesOf(entity);
    return own.length > 0
      ? withChanges<AnyRecord>(state.tables[entity], own)
      : state.tables[entity];
  });
  const taskIds = new Set(changesOf('task').map(({ id }) => id));
  return {
    ...state,
    user,
    tables,
    ...(taskIds.size > 0 && relistTasks(state, tables.task, taskIds)),
  };
};
