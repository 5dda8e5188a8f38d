import type { z } from 'zod';
import type { KeyValueStore } from '../contract';
import { readEntries } from './format';
import { commitWhole, finishCommit, type Commit } from './journal';

/**
 * Collects writes and commits them together, so that storage always holds the engine's memory
 * as it was at one moment. A kill at any point repeats work and loses none.
 */
export class DeviceStore {
  /** The last commit failed. It is kept, and the next flush starts with it. */
  hasFailed = false;
  private readonly pending = new Map<string, (() => unknown) | null>();
  private unfinished: Commit | null = null;
  private lastFlush = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly onHealthChange: () => void,
  ) {}

  open() {
    return finishCommit(this.storage);
  }

  read<T>(keys: readonly string[], schema: z.ZodType<T>) {
    return readEntries(this.storage, keys, schema);
  }

  /** `value` is called at the flush, so many changes to one entry serialise it once. */
  set(key: string, value: () => unknown) {
    this.pending.set(key, value);
  }

  remove(key: string) {
    this.pending.set(key, null);
  }

  /** Resolves once everything set so far is stored or has failed to be. Never rejects. */
  flush() {
    if (this.isClosed) return this.lastFlush;
    this.lastFlush = this.lastFlush
      .then(() => this.commitPending())
      .then(
        () => this.report(false),
        () => this.report(true),
      );
    return this.lastFlush;
  }

  /** Flushes for the last time. */
  close() {
    void this.flush();
    this.isClosed = true;
    return this.lastFlush;
  }

  private async commitPending() {
    if (this.unfinished) await this.commit(this.unfinished);
    if (this.pending.size === 0) return;
    const commit: Commit = { set: [], remove: [] };
    for (const [key, value] of this.pending) {
      if (value) commit.set.push([key, JSON.stringify(value())]);
      else commit.remove.push(key);
    }
    this.pending.clear();
    await this.commit(commit);
  }

  private async commit(commit: Commit) {
    this.unfinished = commit;
    await commitWhole(this.storage, commit);
    this.unfinished = null;
  }

  private report(hasFailed: boolean) {
    if (hasFailed === this.hasFailed) return;
    this.hasFailed = hasFailed;
    this.onHealthChange();
  }
}
