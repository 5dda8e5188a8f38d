import { compareText, type Locale } from '@fourmost/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { resorted } from '../sortedList';

function missingFrom<T>(others: readonly T[], records: readonly T[]) {
  const held = new Set(others);
  return records.filter((record) => !held.has(record));
}

/**
 * Makes a selector of records in a language's alphabetical order. Collating is slow on a phone,
 * so only what changed since the last time is placed.
 */
export function selectorByName<T extends { id: string; name: string }>(
  selectAll: (state: RootState) => readonly T[],
) {
  let last: { locale?: Locale; list: readonly T[] } = { list: [] };
  return createSelector(
    [selectAll, (_state: RootState, locale: Locale) => locale],
    (records, locale) => {
      const collator = new Intl.Collator(locale, { numeric: true });
      const before = last.locale === locale ? last.list : [];
      const list = resorted(
        before,
        { left: missingFrom(records, before), came: missingFrom(before, records) },
        (a, b) => collator.compare(a.name, b.name) || compareText(a.id, b.id),
      );
      last = { locale, list };
      return list;
    },
  );
}
