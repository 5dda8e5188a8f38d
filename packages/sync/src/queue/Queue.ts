import { MAX_EDITS_PER_REQUEST, MAX_REQUEST_BYTES, editSchema, type Edit } from '@fourmost/core';
import { z } from 'zod';
import { pack } from '../pack';
import type { DeviceStore } from '../storage/DeviceStore';
import { numbersUnder } from '../storage/format';

const PREFIX = 'queue:';
/** Leaves room for the request's own fields. */
const MAX_EDIT_BYTES = MAX_REQUEST_BYTES - 1000;

const entrySchema = z.object({ edits: z.array(editSchema), bytes: z.number() });
export type QueuedSave = z.output<typeof entrySchema> & { number: number };

const encoder = new TextEncoder();
const bytesOf = (edit: Edit) => encoder.encode(`${JSON.stringify(edit)},`).length;
const splitForRequests = (edits: readonly Edit[]) =>
  pack(edits, bytesOf, MAX_EDIT_BYTES, MAX_EDITS_PER_REQUEST);

export const fitsOneRequest = (edits: readonly Edit[]) => splitForRequests(edits).length <= 1;

/** Saves that the server has not answered, oldest first. Each is stored once, under its own key. */
export class Queue {
  editCount = 0;
  private readonly unreadable: number[] = [];
  private saves = new Set<QueuedSave>();
  private lowest = 0;
  private next = 0;

  constructor(private readonly store: DeviceStore) {}

  get edits() {
    return [...this.saves].flatMap((save) => save.edits);
  }

  get hasUnreadable() {
    return this.unreadable.length > 0;
  }

  /** An entry that cannot be read is left where it is: unlike a row, it cannot be fetched again. */
  async read(keys: readonly string[]) {
    const numbers = numbersUnder(PREFIX, keys);
    this.lowest = numbers[0] ?? 0;
    this.next = (numbers.at(-1) ?? -1) + 1;
    const entries = await this.store.read(
      numbers.map((number) => PREFIX + number),
      entrySchema,
    );
    numbers.forEach((number, index) => {
      const entry = entries[index];
      if (entry) this.hold({ ...entry, number });
      else this.unreadable.push(number);
    });
  }

  discardUnreadable() {
    for (const number of this.unreadable.splice(0)) this.store.remove(PREFIX + number);
  }

  add(edits: readonly Edit[]) {
    for (const { items, size } of splitForRequests(edits)) this.write(this.next++, items, size);
  }

  addAhead(edits: readonly Edit[]) {
    const runs = splitForRequests(edits);
    const behind = this.saves;
    this.saves = new Set();
    this.lowest -= runs.length;
    runs.forEach(({ items, size }, index) => this.write(this.lowest + index, items, size));
    for (const save of behind) this.saves.add(save);
  }

  /** The oldest saves that fit in one request. */
  head(maxSaves: number) {
    const head: QueuedSave[] = [];
    let count = 0;
    let bytes = 0;
    for (const save of this.saves) {
      count += save.edits.length;
      bytes += save.bytes;
      const fits = count <= MAX_EDITS_PER_REQUEST && bytes <= MAX_EDIT_BYTES;
      if (head.length > 0 && (!fits || head.length >= maxSaves)) break;
      head.push(save);
    }
    return head;
  }

  drop(saves: readonly QueuedSave[]) {
    for (const save of saves) {
      this.saves.delete(save);
      this.editCount -= save.edits.length;
      this.store.remove(PREFIX + save.number);
    }
  }

  private write(number: number, edits: Edit[], bytes: number) {
    this.hold({ number, edits, bytes });
    this.store.set(PREFIX + number, () => ({ edits, bytes }));
  }

  private hold(save: QueuedSave) {
    this.saves.add(save);
    this.editCount += save.edits.length;
  }
}
