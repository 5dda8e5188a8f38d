import type { KeyValueStore } from '@fourmost/sync';
import { keychain } from './keychain';

/** The keychain cannot list its keys. */
const INDEX = 'index';
const INSTALL_MARK = 'installed';

const listKeys = async () => (await keychain.read(INDEX))?.split('\n') ?? [];

const writeIndex = (keys: readonly string[]) =>
  keys.length > 0 ? keychain.write(INDEX, keys.join('\n')) : keychain.remove(INDEX);

async function remove(keys: readonly string[]) {
  for (const key of keys) await keychain.remove(key);
  await writeIndex((await listKeys()).filter((key) => !keys.includes(key)));
}

/** iOS keeps the keychain when an app is uninstalled, but not its other storage. */
async function wipeEarlierInstall(storage: KeyValueStore) {
  const [mark] = await storage.getMany([INSTALL_MARK]);
  if (mark) return;
  await remove(await listKeys());
  await storage.setMany([[INSTALL_MARK, 'true']]);
}

export function createSecretStore(storage: KeyValueStore): KeyValueStore {
  let isWiped = false;
  let last: Promise<unknown> = Promise.resolve();
  // One at a time, because a value is several entries and all share the index.
  const inTurn = <T>(job: () => Promise<T>) => {
    const done = last.then(async () => {
      if (!isWiped) await wipeEarlierInstall(storage);
      isWiped = true;
      return job();
    });
    last = done.catch(() => undefined);
    return done;
  };

  return {
    keys: () => inTurn(listKeys),
    getMany: (keys) => inTurn(() => Promise.all(keys.map(keychain.read))),
    removeMany: (keys) => inTurn(() => remove(keys)),
    setMany: (entries) =>
      inTurn(async () => {
        await writeIndex([...new Set([...(await listKeys()), ...entries.map(([key]) => key)])]);
        for (const [key, value] of entries) await keychain.write(key, value);
      }),
  };
}
