/** Splits `items`, in order, into runs within both limits. An item over `maxSize` stands alone. */
export function pack<T>(
  items: readonly T[],
  sizeOf: (item: T) => number,
  maxSize: number,
  maxCount = Infinity,
) {
  const runs: { items: T[]; size: number }[] = [];
  for (const item of items) {
    const size = sizeOf(item);
    const last = runs.at(-1);
    if (last && last.size + size <= maxSize && last.items.length < maxCount) {
      last.items.push(item);
      last.size += size;
    } else {
      runs.push({ items: [item], size });
    }
  }
  return runs;
}
