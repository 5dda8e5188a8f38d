import { ITEM_ENTITIES, type AnyRecord } from '@fourmost/core';
import type { AccountData } from '@fourmost/core/export';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { allOf } from '../table';

/** Whole only once `useHistory()` is true. */
export const selectAccountData = createSelector(
  [(state: RootState) => state.records],
  ({ user, tables }) =>
    ({
      user,
      ...Object.fromEntries(
        ITEM_ENTITIES.map((entity) => [entity, allOf<AnyRecord>(tables[entity])]),
      ),
    }) as AccountData,
);
