import { compareText, type Task } from '@fourmost/core';
import { activityIdIn, lastContacts } from '@fourmost/core/crm';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectorByName } from './byName';
import { selectOpenTasks, selectorOfAll, selectorOfChildren } from './records';

export const selectContacts = selectorByName(selectorOfAll('contact'));

export const selectActivities = createSelector([selectorOfAll('activity')], (activities) =>
  activities
    .slice()
    .sort(
      (a, b) => compareText(b.occurredAt, a.occurredAt) || compareText(b.createdAt, a.createdAt),
    ),
);

/** Newest first. */
export const selectActivitiesOf = selectorOfChildren(
  selectActivities,
  ({ contactId }) => contactId,
);

export const selectLastContacts = createSelector(
  [selectActivities, (state: RootState) => state.device.today],
  lastContacts,
);

/** Open tasks come first. Finished ones follow once a screen has called `useHistory`. */
const selectTasks = createSelector(
  [selectOpenTasks, (state: RootState) => state.records.finished],
  (open, finished): readonly Task[] => open.concat(finished),
);

export const selectTasksWith = selectorOfChildren(selectTasks, (task) => task.contactId);

export const selectFollowUpsOf = selectorOfChildren(selectTasks, (task) =>
  activityIdIn(task.sourceRef),
);
