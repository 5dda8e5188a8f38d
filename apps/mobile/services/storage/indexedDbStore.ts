import type { KeyValueStore } from '@fourmost/sync';
import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

export function indexedDbStore(database: string): KeyValueStore {
  const store = createStore(database, 'entries');
  return {
    keys: () => keys<string>(store),
    getMany: async (wanted) =>
      (await getMany<string | undefined>([...wanted], store)).map((value) => value ?? null),
    setMany: (entries) =>
      setMany(
        entries.map(([key, value]) => [key, value]),
        store,
      ),
    removeMany: (unwanted) => delMany([...unwanted], store),
  };
}
