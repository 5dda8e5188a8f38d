import { compareText } from '@fourmost/core';
import type { FailedSave } from '../contract';
import { pack } from '../pack';
import type { DeviceStore } from '../storage/DeviceStore';
import { MAX_ENTRY_CHARS, numbersUnder } from '../storage/format';
import { failedSaveOf, failureSchema, type Failure } from './failure';

const PREFIX = 'failure:';

/** Refused edits, kept until the user decides. One with long texts is stored in several parts. */
export class Failures {
  private readonly held = new Map<string, { failure: Failure; keys: string[] }>();
  private next = 0;
  private listed: FailedSave[] | null = null;

  constructor(private readonly store: DeviceStore) {}

  get all() {
    return [...this.held.values()].map(({ failure }) => failure);
  }

  /** Oldest first. The same array until something changes. */
  get list(): readonly FailedSave[] {
    this.listed ??= this.all.map(failedSaveOf).sort((a, b) => compareText(a.failedAt, b.failedAt));
    return this.listed;
  }

  async read(allKeys: readonly string[]) {
    const numbers = numbersUnder(PREFIX, allKeys);
    this.next = (numbers.at(-1) ?? -1) + 1;
    const keys = numbers.map((number) => PREFIX + number);
    const parts = await this.store.read(keys, failureSchema);
    keys.forEach((key, index) => {
      const part = parts[index];
      if (!part) return;
      const earlier = this.held.get(part.id);
      this.held.set(part.id, {
        failure: { ...part, edits: [...(earlier?.failure.edits ?? []), ...part.edits] },
        keys: [...(earlier?.keys ?? []), key],
      });
    });
  }

  get(id: string) {
    return this.held.get(id)?.failure;
  }

  /** A failure with no edits left is removed. */
  put(failure: Failure) {
    this.remove(failure.id);
    const parts = pack(failure.edits, (edit) => JSON.stringify(edit).length, MAX_ENTRY_CHARS);
    const keys = parts.map(({ items }) => {
      const key = PREFIX + this.next++;
      this.store.set(key, () => ({ ...failure, edits: items }));
      return key;
    });
    if (keys.length > 0) this.held.set(failure.id, { failure, keys });
  }

  remove(id: string) {
    for (const key of this.held.get(id)?.keys ?? []) this.store.remove(key);
    this.held.delete(id);
    this.listed = null;
  }
}
