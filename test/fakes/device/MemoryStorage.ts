import type { KeyValueStore } from '@fourmost/sync';

const ANDROID_VALUE_BYTES = 2_000_000;

/** A device's storage at its worst: no write of several keys is atomic, and any write can be the last. */
export class MemoryStorage implements KeyValueStore {
  readonly keysRead: string[] = [];
  bytesWritten = 0;
  isFull = false;
  /** The app is killed when this many more keys have been written or removed. */
  writesUntilKill = Infinity;
  isKilled = false;
  private stalled: (() => void)[] | null = null;

  constructor(readonly data = new Map<string, string>()) {}

  get isBusy() {
    return Boolean(this.stalled?.length);
  }

  /** Every call waits until `resume`. */
  stall() {
    this.stalled ??= [];
  }

  resume() {
    const waiting = this.stalled ?? [];
    this.stalled = null;
    for (const goOn of waiting) goOn();
  }

  async keys() {
    await this.turn();
    return [...this.data.keys()].sort();
  }

  async getMany(keys: readonly string[]) {
    await this.turn();
    this.keysRead.push(...keys);
    return keys.map((key) => {
      const value = this.data.get(key) ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_VALUE_BYTES) throw new Error('Row too big.');
      return value;
    });
  }

  async setMany(entries: readonly (readonly [string, string])[]) {
    await this.turn();
    if (this.isFull) throw new Error('The disk is full.');
    // Last first, so that nothing can rely on the order within a call.
    for (const [key, value] of entries.toReversed()) {
      this.spendWrite();
      this.data.set(key, value);
      this.bytesWritten += value.length;
    }
  }

  async removeMany(keys: readonly string[]) {
    await this.turn();
    for (const key of keys.toReversed()) {
      this.spendWrite();
      this.data.delete(key);
    }
  }

  private turn() {
    return this.stalled && new Promise<void>((goOn) => this.stalled!.push(goOn));
  }

  private spendWrite() {
    this.isKilled ||= this.writesUntilKill-- <= 0;
    if (this.isKilled) throw new Error('The app was killed.');
  }
}
