import { z } from 'zod';
import type { KeyValueStore } from '../contract';
import { pack } from '../pack';
import { MAX_ENTRY_CHARS, readEntries, wrap } from './format';

type Entry = readonly [key: string, json: string];

/** Writes that must happen together, such as a reply's rows, cursor and answered edits. */
export interface Commit {
  set: Entry[];
  remove: string[];
}

const HEAD = 'journal';
const PART = 'journal:';

const partSchema = z.array(z.tuple([z.string(), z.unknown()]));
const headSchema = z.object({
  parts: z.array(z.string()),
  set: partSchema,
  remove: z.array(z.string()),
});

// Joined as text, so that a large reply is not serialised twice.
const listOf = (entries: Entry[]) =>
  `[${entries.map(([key, json]) => `[${JSON.stringify(key)},${json}]`).join()}]`;

async function carryOut(storage: KeyValueStore, { set, remove }: Commit) {
  if (set.length > 0) await storage.setMany(set.map(([key, json]) => [key, wrap(json)]));
  if (remove.length > 0) await storage.removeMany(remove);
}

/** Stores the commit whole, carries it out, then removes it. It counts once its head is stored. */
export async function commitWhole(storage: KeyValueStore, commit: Commit) {
  if (commit.set.length + commit.remove.length === 1) return carryOut(storage, commit);

  const [first, ...rest] = pack(commit.set, ([, json]) => json.length, MAX_ENTRY_CHARS);
  const parts = rest.map(({ items }, index): Entry => [PART + index, listOf(items)]);
  const partKeys = parts.map(([key]) => key);
  const lists = `"parts":${JSON.stringify(partKeys)},"remove":${JSON.stringify(commit.remove)}`;

  await carryOut(storage, { set: parts, remove: [] });
  await storage.setMany([[HEAD, wrap(`{${lists},"set":${listOf(first?.items ?? [])}}`)]]);
  await carryOut(storage, commit);
  await storage.removeMany([HEAD]);
  await carryOut(storage, { set: [], remove: partKeys });
}

/** Finishes a commit that a kill cut short. Resolves to the keys, and whether it was damaged. */
export async function finishCommit(storage: KeyValueStore) {
  const keys = await storage.keys();
  if (!keys.some((key) => key.startsWith(HEAD))) return { keys, isDamaged: false };

  let isDamaged = false;
  if (keys.includes(HEAD)) {
    const [head] = await readEntries(storage, [HEAD], headSchema);
    const parts = [head?.set, ...(await readEntries(storage, head?.parts ?? [], partSchema))];
    isDamaged = parts.includes(undefined);
    await carryOut(storage, {
      set: parts.flatMap((part) => part ?? []).map(([key, data]) => [key, JSON.stringify(data)]),
      // Edits whose answers may be lost stay queued, and the server answers them again.
      remove: head && !isDamaged ? head.remove : [],
    });
    await storage.removeMany([HEAD]);
  }
  await carryOut(storage, { set: [], remove: keys.filter((key) => key.startsWith(PART)) });
  return { keys: await storage.keys(), isDamaged };
}
