import { randomUUID } from 'node:crypto';
import {
  RowIndex,
  applyEdits,
  creating,
  flagsOf,
  type Entity,
  type Intent,
  type Quadrant,
  type User,
} from '../..';

export const NOON = Date.parse('2027-01-07T12:00:00Z');
export const MINUTE = 60_000;
export const instant = (time: number) => new Date(time).toISOString();

interface Sender {
  device?: string;
  /** Everything so far, unless given. */
  seen?: number | null;
  minutesAgo?: number;
  clockErrorMs?: number;
  isAction?: boolean;
}

export const newTask = (quadrant: Quadrant = 'LATER', fields = {}) =>
  creating('task', randomUUID(), { title: 'Call supplier', ...flagsOf(quadrant), ...fields });

/** Rows that batches are applied to in turn, always at noon. The first batch is version 2. */
export class Account {
  readonly rows = new RowIndex();
  readonly id = randomUUID();
  version = 1;

  constructor(intents: Intent[] = [], user: Partial<User> = {}) {
    const record = {
      id: this.id,
      doNowLimit: 2,
      isPro: true,
      updatedAt: instant(0),
      ...user,
    } as User;
    this.rows.put({ entity: 'user', id: this.id, record });
    this.apply(intents, { device: 'first', minutesAgo: 600 });
  }

  /** Returns each edit's error code, or "ok". */
  apply(intents: Intent[], sender: Sender = {}) {
    const {
      device = 'A',
      seen = this.version,
      minutesAgo = 0,
      clockErrorMs = 0,
      isAction,
    } = sender;
    const sentAt = NOON + clockErrorMs;
    const origin = {
      seen,
      updatedAt: instant(sentAt - minutesAgo * MINUTE),
      actionId: isAction ? randomUUID() : undefined,
    };
    const edits = intents.map((intent) => ({ ...intent, ...origin, editId: randomUUID() }));
    const batch = { userId: this.id, deviceId: device, version: ++this.version, now: NOON, sentAt };
    const { results, rows } = applyEdits(this.rows, edits, batch);
    for (const row of rows) this.rows.put(row);
    return results.map(({ error }) => error?.code ?? 'ok');
  }

  get({ entity, id }: { entity: Entity; id: string }): any {
    return this.rows.get(entity, id)?.record;
  }

  copiesOf({ id }: Intent) {
    return this.rows.linking('note', 'conflictOf', id).map((row) => this.get(row).body);
  }
}

export const change = ({ entity, id }: Intent, fields: object): Intent => ({
  entity,
  id,
  op: 'update',
  fields: { ...fields },
});
export const remove = ({ entity, id }: Intent): Intent => ({
  entity,
  id,
  op: 'delete',
  fields: {},
});
