import type { KeyValueStore } from '@fourmost/sync';
import type { z } from 'zod';

/** One JSON value under one key. A damaged value reads as missing. */
export const storedValue = <T>(store: KeyValueStore, key: string, schema: z.ZodType<T>) => ({
  async read(): Promise<T | null> {
    const [text] = await store.getMany([key]);
    try {
      return text ? schema.parse(JSON.parse(text)) : null;
    } catch {
      return null;
    }
  },
  write: (value: T) => store.setMany([[key, JSON.stringify(value)]]),
  remove: () => store.removeMany([key]),
});
