import { rowKey, sameValue, type Change } from '@fourmost/core';
import { changesShape } from '../shapes';
import type { DeviceStore } from '../storage/DeviceStore';
import { numbersUnder } from '../storage/format';

/** A bucket takes new rows up to this size, and lets those it has grow to twice as much. */
const BUCKET_CHARS = 16_000;

interface Bucket {
  number: number;
  rows: Map<string, Change>;
  /** Measured at the first write, so that reading serialises nothing. */
  chars?: number;
}

const charsOf = (value: unknown) => JSON.stringify(value).length;
const sizeOf = (bucket: Bucket) => (bucket.chars ??= charsOf([...bucket.rows.values()]));

/**
 * Rows in small numbered buckets, so that a change rewrites the same few bytes however many rows
 * there are. New rows go in the last bucket, and of two copies of a row the later one counts:
 * a shelf can be written to without reading its older buckets.
 */
export class Shelf {
  private readonly homes = new Map<string, Bucket>();
  private unread: number[] = [];
  private last: Bucket | null = null;
  private lastNumber = -1;

  constructor(
    private readonly store: DeviceStore,
    private readonly prefix: string,
    private readonly onDamage: () => void,
  ) {}

  get hasUnread() {
    return this.unread.length > 0;
  }

  get rows() {
    return [...new Set(this.homes.values())].flatMap((bucket) => [...bucket.rows.values()]);
  }

  locate(keys: readonly string[]) {
    this.unread = numbersUnder(this.prefix, keys);
    this.lastNumber = this.unread.at(-1) ?? -1;
  }

  /** Reads the newest `count` of the buckets that are unread. */
  async read(count = Infinity) {
    const numbers = this.unread.splice(-count);
    const keys = numbers.map((number) => this.prefix + number);
    const contents = await this.store.read(keys, changesShape);
    numbers.forEach((number, index) => {
      const bucket: Bucket = { number, rows: new Map() };
      if (number === this.lastNumber) this.last = bucket;
      const stored = contents[index];
      for (const row of stored ?? []) this.adopt(bucket, row);
      if (bucket.rows.size !== stored?.length) this.rewrite(bucket);
      if (!stored) this.onDamage();
    });
  }

  get(key: string) {
    return this.homes.get(key)?.rows.get(key);
  }

  put(key: string, row: Change) {
    if (sameValue(this.get(key), row)) return;
    const home = this.homes.get(key);
    const chars = charsOf(row);
    this.remove(key);
    const bucket = home && sizeOf(home) + chars <= 2 * BUCKET_CHARS ? home : this.withRoom(chars);
    bucket.chars = sizeOf(bucket) + chars;
    bucket.rows.set(key, row);
    this.homes.set(key, bucket);
    this.rewrite(bucket);
  }

  remove(key: string) {
    const home = this.homes.get(key);
    if (!home) return;
    home.chars = sizeOf(home) - charsOf(home.rows.get(key));
    home.rows.delete(key);
    this.homes.delete(key);
    this.rewrite(home);
  }

  private adopt(bucket: Bucket, row: Change) {
    const key = rowKey(row.entity, row.id);
    const other = this.homes.get(key);
    if (other && other.number > bucket.number) return;
    if (other) this.remove(key);
    bucket.rows.set(key, row);
    this.homes.set(key, bucket);
  }

  private withRoom(chars: number) {
    if (!this.last || (this.last.rows.size > 0 && sizeOf(this.last) + chars > BUCKET_CHARS)) {
      this.lastNumber += 1;
      this.last = { number: this.lastNumber, rows: new Map() };
    }
    return this.last;
  }

  private rewrite({ number, rows }: Bucket) {
    if (rows.size === 0) this.store.remove(this.prefix + number);
    else this.store.set(this.prefix + number, () => [...rows.values()]);
  }
}
