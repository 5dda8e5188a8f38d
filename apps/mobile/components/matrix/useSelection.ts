import type { Task } from '@fourmost/core';
import { useCallback, useMemo, useState } from 'react';

function toggled(ids: ReadonlySet<string> | null, id: string) {
  const next = new Set(ids);
  if (!next.delete(id)) next.add(id);
  return next;
}

/** Both `selectedIds` and `selected` are null until selecting starts. */
export function useSelection(shown: readonly Task[]) {
  const [selectedIds, select] = useState<ReadonlySet<string> | null>(null);
  const toggle = useCallback((id: string) => select((ids) => toggled(ids, id)), []);
  const isSelecting = selectedIds !== null;
  // So that a tap costs the same however long the list is.
  const places = useMemo(
    () => new Map(isSelecting ? shown.map(({ id }, place) => [id, place]) : []),
    [isSelecting, shown],
  );

  /** Only what is shown is acted on, in the order shown. */
  const selected =
    selectedIds &&
    [...selectedIds]
      .flatMap((id) => places.get(id) ?? [])
      .sort((a, b) => a - b)
      .flatMap((place) => shown[place] ?? []);
  return { selectedIds, selected, select, toggle };
}
