import * as SecureStore from 'expo-secure-store';

/** Some iOS versions refuse values over 2 kB, and a Microsoft token can be longer. */
const PART = /[^]{1,500}/gu;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const get = (entry: string) => SecureStore.getItemAsync(entry, OPTIONS);
const set = (entry: string, text: string) => SecureStore.setItemAsync(entry, text, OPTIONS);
const drop = (entry: string) => SecureStore.deleteItemAsync(entry, OPTIONS);

/** The keychain takes only letters, digits, `.`, `-` and `_` in a name. */
const entryOf = (key: string, ...place: (string | number)[]) =>
  [key.replace(/[^a-z\d-]/gi, (other) => `_${other.charCodeAt(0)}_`), ...place].join('.');

async function readSide(key: string, side: string) {
  const parts: string[] = [];
  for (;;) {
    const part = await get(entryOf(key, side, parts.length));
    if (part === null) return parts;
    parts.push(part);
  }
}

/** Last part first, so that an erasure cut short leaves the rest where it can be found. */
async function eraseSide(key: string, side: string) {
  const { length } = await readSide(key, side);
  for (let index = length - 1; index >= 0; index--) await drop(entryOf(key, side, index));
}

/**
 * Values of any length. Each has two sides of parts, and one entry that names the side in use,
 * so a write cut short leaves the old value whole.
 */
export const keychain = {
  async read(key: string) {
    const side = await get(entryOf(key));
    return side && (await readSide(key, side)).join('');
  },

  async write(key: string, value: string) {
    const old = await get(entryOf(key));
    const side = old === 'a' ? 'b' : 'a';
    await eraseSide(key, side);
    for (const [index, part] of (value.match(PART) ?? []).entries()) {
      await set(entryOf(key, side, index), part);
    }
    await set(entryOf(key), side);
    if (old) await eraseSide(key, old);
  },

  async remove(key: string) {
    await drop(entryOf(key));
    await eraseSide(key, 'a');
    await eraseSide(key, 'b');
  },
};
