type Compare<T> = (a: T, b: T) => number;

/** Up to this many changes, finding each one's place beats sorting again. */
const FEW = 16;

function placeFor<T>(list: readonly T[], item: T, compare: Compare<T>) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (compare(list[middle] as T, item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A sorted `list` after some of its items left and others came. `compare` must know no ties. */
export function resorted<T>(
  list: readonly T[],
  { left, came }: { left: readonly T[]; came: readonly T[] },
  compare: Compare<T>,
): readonly T[] {
  if (left.length + came.length === 0) return list;
  if (left.length + came.length > FEW) {
    const gone = new Set(left);
    return list
      .filter((item) => !gone.has(item))
      .concat(came)
      .sort(compare);
  }
  const next = list.slice();
  for (const item of left) next.splice(placeFor(next, item, compare), 1);
  for (const item of came) next.splice(placeFor(next, item, compare), 0, item);
  return next;
}
