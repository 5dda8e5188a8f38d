import { compareText } from '@fourmost/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectorOfAll, selectRecord } from './records';

/** Oldest first. A review's suggestion lapses with its review, unless its approval failed. */
export const selectWaitingSuggestions = createSelector([selectorOfAll('suggestion')], (all) =>
  all
    .filter(
      ({ state, origin }) => state === 'FAILED' || (state === 'PROPOSED' && origin !== 'REVIEW'),
    )
    .sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id)),
);

export const selectFailedCount = (state: RootState) =>
  selectWaitingSuggestions(state).filter((suggestion) => suggestion.state === 'FAILED').length;

export const selectSuggestions = (state: RootState, ids: readonly string[]) =>
  ids.flatMap((id) => selectRecord(state, 'suggestion', id) ?? []);
