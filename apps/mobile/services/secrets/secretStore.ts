import type { KeyValueStore } from '@fourmost/sync';
import * as SecureStore from 'expo-secure-store';

/** Some iOS versions refuse values over 2 kB, and a Microsoft token can be longer. */
const PART_LENGTH = 600;
/** The keychain cannot list its keys. */
const INDEX = 'index';
const INSTALL_MARK = 'installed';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The keychain takes only letters, digits, `.`, `-` and `_` in a key. */
const partKey = (key: string, part: number) =>
  `${key.replace(/[^a-z\d.-]/gi, (other) => `_${other.charCodeAt(0)}_`)}.${part}`;

async function readParts(key: string) {
  const parts: string[] = [];
  for (;;) {
    const part = await SecureStore.getItemAsync(partKey(key, parts.length), OPTIONS);
    if (part === null) return parts;
    parts.push(part);
  }
}

const read = async (key: string) => (await readParts(key)).join('') || null;

async function write(key: string, value: string) {
  const parts = value.match(new RegExp(`[^]{1,${PART_LENGTH}}`, 'gu')) ?? [];
  const { length: heldCount } = await readParts(key);
  for (const [index, part] of parts.entries()) {
    await SecureStore.setItemAsync(partKey(key, index), part, OPTIONS);
  }
  for (let index = heldCount - 1; index >= parts.length; index--) {
    await SecureStore.deleteItemAsync(partKey(key, index), OPTIONS);
  }
}

const listKeys = async () => (await read(INDEX))?.split('\n') ?? [];

async function remove(keys: readonly string[]) {
  for (const key of keys) await write(key, '');
  await write(INDEX, (await listKeys()).filter((key) => !keys.includes(key)).join('\n'));
}

/** iOS keeps the keychain when an app is uninstalled, but not its other storage. */
async function wipeEarlierInstall(storage: KeyValueStore) {
  const [mark] = await storage.getMany([INSTALL_MARK]);
  if (mark) return;
  await remove(await listKeys());
  await storage.setMany([[INSTALL_MARK, 'true']]);
}

export function createSecretStore(storage: KeyValueStore): KeyValueStore {
  let last: Promise<unknown> | undefined;
  // One at a time, because a value is several entries and all share the index.
  const inTurn = <T>(job: () => Promise<T>) => {
    const done = (last ?? wipeEarlierInstall(storage)).then(job);
    last = done.catch(() => undefined);
    return done;
  };

  return {
    keys: () => inTurn(listKeys),
    getMany: (keys) => inTurn(() => Promise.all(keys.map(read))),
    removeMany: (keys) => inTurn(() => remove(keys)),
    setMany: (entries) =>
      inTurn(async () => {
        const keys = new Set([...(await listKeys()), ...entries.map(([key]) => key)]);
        await write(INDEX, [...keys].join('\n'));
        for (const [key, value] of entries) await write(key, value);
      }),
  };
}
