import type { z } from 'zod';
import type { KeyValueStore } from '../contract';

/** Every entry carries this, so that a later release can migrate entries one by one. */
const FORMAT = 1;

/** At three bytes a character, this stays under the 2 MB that Android can read back. */
export const MAX_ENTRY_CHARS = 500_000;

export const wrap = (json: string) => `{"format":${FORMAT},"data":${json}}`;

function unwrap<T>(text: string | null | undefined, schema: z.ZodType<T>) {
  try {
    const { format, data } = JSON.parse(text ?? '') as { format: unknown; data: unknown };
    return format === FORMAT ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}

/** The value under each key, or `undefined` where it is missing, damaged or of another format. */
export async function readEntries<T>(
  storage: KeyValueStore,
  keys: readonly string[],
  schema: z.ZodType<T>,
) {
  if (keys.length === 0) return [];
  const readAlone = async (key: string) => (await storage.getMany([key]).catch(() => []))[0];
  // One unreadable value fails a whole read on Android.
  const texts = await storage.getMany(keys).catch(() => Promise.all(keys.map(readAlone)));
  return texts.map((text) => unwrap(text, schema));
}

/** The numbers of the keys that are `prefix` and a number, lowest first. */
export const numbersUnder = (prefix: string, keys: readonly string[]) =>
  keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .filter(Number.isInteger)
    .sort((a, b) => a - b);
