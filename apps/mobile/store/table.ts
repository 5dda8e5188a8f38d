/**
 * An immutable map by id. It is split into buckets so that a change copies one bucket, not
 * every record.
 */
export type Table<T> = readonly (ReadonlyMap<string, T> | undefined)[];

/** Ids are UUIDs, whose last two digits spread evenly over 256 buckets. */
const bucketOf = (id: string) => parseInt(id.slice(-2), 16);

export const find = <T>(table: Table<T>, id: string) => table[bucketOf(id)]?.get(id);

export const allOf = <T>(table: Table<T>) =>
  table.flatMap((bucket) => [...(bucket?.values() ?? [])]);

export function withChanges<T>(
  table: Table<T>,
  changes: readonly { id: string; record: T | null }[],
): Table<T> {
  const copies: Map<string, T>[] = [];
  const next = table.slice();
  for (const { id, record } of changes) {
    const index = bucketOf(id);
    const bucket = (next[index] = copies[index] ??= new Map(table[index]));
    if (record) bucket.set(id, record);
    else bucket.delete(id);
  }
  return next;
}
