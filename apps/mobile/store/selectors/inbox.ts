import { taskFinder, type InboxItem } from '@fourmost/core/inbox';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectOpenTasks } from './records';

const selectOpenFinder = createSelector([selectOpenTasks], (tasks) => taskFinder(tasks));
const selectFinishedFinder = createSelector(
  [(state: RootState) => state.records.finished],
  (tasks) => taskFinder(tasks),
);

/** The task that was made from a mail or an event. */
export const selectTaskOf = (state: RootState, item: InboxItem) =>
  selectOpenFinder(state)(item) ?? selectFinishedFinder(state)(item);
