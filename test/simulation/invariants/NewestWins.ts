import assert from 'node:assert';
import type { Commit, Delivery } from '../Auditor';
import { recordIn } from './everyCommit';

const FIELDS = ['title', 'name', 'dueDate', 'important', 'urgent', 'status', 'done', 'doNowLimit'];

const isPlainUpdate = (edit: Delivery) =>
  edit.op === 'update' && !edit.actionId && edit.seen !== null;

const winnerOf = (held: Delivery, edit: Delivery) =>
  edit.deviceId === held.deviceId || held.version <= edit.seen! || edit.time >= held.time
    ? edit
    : held;

/** Works out from true time which edit should hold each field, and compares that with the server. */
export class NewestWins {
  private readonly holders = new Map<string, Delivery>();

  check({ before, after, fresh }: Commit) {
    const accepted = fresh.filter(({ error }) => !error);
    for (const id of new Set(accepted.map((edit) => edit.id))) {
      for (const field of FIELDS) {
        const key = `${field} of ${id}`;
        const edits = accepted.filter(
          (edit) => edit.id === id && (edit.op !== 'update' || field in edit.fields),
        );
        if (edits.length === 0) continue;

        const held = this.holders.get(key);
        this.holders.delete(key);
        if (!recordIn(after, id) || !edits.every(isPlainUpdate)) continue;

        const [was, is] = [before, after].map((snapshot) => recordIn(snapshot, id)[field]);
        // With no known holder, only a change tells that these edits won.
        const winner = held ? edits.reduce(winnerOf, held) : is !== was && edits.at(-1);
        if (!winner) continue;
        assert.equal(is, winner.fields[field], `The newest edit does not hold the ${key}.`);
        this.holders.set(key, winner);
      }
    }
  }
}
