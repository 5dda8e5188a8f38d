import { compareText } from '@fourmost/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectorByName } from './byName';
import { selectOpenTasks, selectorOfAll, selectorOfChildren } from './records';

export const selectProjects = selectorByName(selectorOfAll('project'));

export const selectOpenTasksIn = selectorOfChildren(selectOpenTasks, (task) => task.projectId);

/** Archived tasks were given up, so they count neither for a project's progress nor against it. */
export const selectDoneTasksIn = selectorOfChildren(
  (state: RootState) => state.records.finished,
  (task) => (task.status === 'DONE' ? task.projectId : null),
);

/** Last edited first, without the texts that lost a conflict. */
export const selectNotes = createSelector([selectorOfAll('note')], (notes) =>
  notes
    .filter((note) => !note.conflictOf)
    .sort((a, b) => compareText(b.updatedAt, a.updatedAt) || compareText(b.createdAt, a.createdAt)),
);

/** A null project gives the unfiled notes. */
export const selectNotesIn = selectorOfChildren(selectNotes, (note) => note.projectId);
