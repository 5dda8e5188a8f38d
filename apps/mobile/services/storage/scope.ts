import type { KeyValueStore } from '@fourmost/sync';

/** The part of `store` under `name`, as a store of its own. */
export function scope(store: KeyValueStore, name: string): KeyValueStore {
  const prefix = `${name}.`;
  const inScope = (key: string) => prefix + key;
  return {
    keys: async () =>
      (await store.keys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    getMany: (keys) => store.getMany(keys.map(inScope)),
    setMany: (entries) => store.setMany(entries.map(([key, value]) => [inScope(key), value])),
    removeMany: (keys) => store.removeMany(keys.map(inScope)),
  };
}

/** Whatever is kept here goes when the user signs out. */
export const userScope = (store: KeyValueStore, userId: string) => scope(store, `user.${userId}`);

export const clear = async (store: KeyValueStore) => store.removeMany(await store.keys());
