import type { Change, Edit, EditResult, SyncRequest, User } from '@fourmost/core';
import type { Account } from './backends';
import { checkCommit } from './invariants/everyCommit';
import { NewestWins } from './invariants/NewestWins';

export interface Snapshot {
  user: User;
  /** By id, tombstones included. */
  rows: ReadonlyMap<string, Change>;
}

export interface Delivery extends Edit, EditResult {
  deviceId: string;
  version: number;
  /** When the edit was made by true time, plus the time that its request spent on the way. */
  time: number;
}

export interface Commit {
  before: Snapshot;
  after: Snapshot;
  changed: Change[];
  /** The edits that the server had not had before. */
  fresh: Delivery[];
}

/** Reads an account after every request, as any client could, and checks what the request did. */
export class Auditor {
  snapshot: Snapshot;
  deliveries = new Map<string, Delivery>();
  /** Deliveries that a restore has since made the server forget are here too. */
  readonly everDelivered: Delivery[] = [];
  /** The last moment at which each id was known to be deleted. */
  readonly lastDead = new Map<string, number>();
  private cursor: string | null = null;
  private newestWins = new NewestWins();

  constructor(
    readonly account: Account,
    private readonly now: () => number,
  ) {
    this.snapshot = { user: account.user, rows: new Map() };
  }

  /** Passes a request on. `clockErrorMs` is what the server must work out for itself. */
  async sync(request: SyncRequest, clockErrorMs: number) {
    const reply = await this.account.sync(request);
    if (request.edits.length === 0) return reply;

    const transitMs = this.now() - (Date.parse(request.sentAt) - clockErrorMs);
    const fresh = request.edits
      .map((edit, index) => ({
        ...edit,
        ...reply.results[index],
        deviceId: request.deviceId,
        version: reply.version,
        time: Date.parse(edit.updatedAt) - clockErrorMs + transitMs,
      }))
      .filter(({ editId }) => !this.deliveries.has(editId));
    for (const delivery of fresh) {
      this.deliveries.set(delivery.editId, delivery);
      this.everDelivered.push(delivery);
      if (delivery.op === 'delete') this.lastDead.set(delivery.id, this.now());
    }

    const before = this.snapshot;
    const changed = await this.read();
    const commit = { before, after: this.snapshot, changed, fresh };
    checkCommit(commit);
    this.newestWins.check(commit);
    return reply;
  }

  async backUp() {
    const restore = await this.account.backUp();
    const { snapshot, cursor } = this;
    const deliveries = [...this.deliveries];
    return async () => {
      await restore();
      this.noteDead(this.snapshot.rows.values());
      Object.assign(this, { snapshot, cursor, deliveries: new Map(deliveries) });
      this.newestWins = new NewestWins();
    };
  }

  /** The whole account, fetched afresh. */
  async readAll() {
    this.cursor = null;
    this.snapshot = { ...this.snapshot, rows: new Map() };
    this.noteDead(await this.read());
    return this.snapshot;
  }

  private async read() {
    const { id } = this.account.user;
    const changed: Change[] = [];
    let page;
    do {
      const sentAt = new Date(this.now()).toISOString();
      page = await this.account.sync({
        userId: id,
        deviceId: id,
        sentAt,
        cursor: this.cursor,
        edits: [],
      });
      changed.push(...page.changes);
      this.cursor = page.cursor;
    } while (page.more);

    const rows = new Map(this.snapshot.rows);
    this.noteDead(changed.flatMap(({ id }) => rows.get(id) ?? []));
    for (const change of changed) rows.set(change.id, change);
    this.snapshot = { user: page.user, rows };
    return changed;
  }

  private noteDead(rows: Iterable<Change>) {
    for (const { id, record } of rows) if (!record) this.lastDead.set(id, this.now());
  }
}
