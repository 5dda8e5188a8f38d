import { randomInt, randomUUID } from 'node:crypto';
import {
  DO_NOW_LIMIT,
  Refusal,
  RowIndex,
  compareText,
  parseOrRefuse,
  type Change,
  type EditResult,
  type ItemEntity,
  type Row,
  type SyncReply,
  type User,
} from '@fourmost/core';
import {
  PAGE_BYTES,
  applyCrudEdit,
  commitEdits,
  crudEdit,
  listQuery,
  nextVersion,
  pageEnd,
  pageMarks,
  parseCursor,
  parseSyncRequest,
  type Head,
} from '@fourmost/core/protocol';

interface Commit extends Head {
  rows: Row[];
  receipts: EditResult[];
}

export interface FakeOptions {
  now?: () => number;
  /** Small pages let a test of a few rows meet paging. */
  pageBytes?: number;
}

/** One account's data in memory, as a log of commits. */
export class FakeAccount {
  readonly id: string;
  private log: Commit[] = [];
  private rows = new RowIndex();
  private receipts = new Map<string, EditResult>();
  private readonly now: () => number;
  private readonly pageBytes: number;

  constructor(profile: Partial<User> = {}, options: FakeOptions = {}) {
    this.now = options.now ?? (() => Date.now());
    this.pageBytes = options.pageBytes ?? PAGE_BYTES;
    const createdAt = new Date(this.now()).toISOString();
    const user: User = {
      id: randomUUID(),
      email: 'aino@example.com',
      locale: 'en',
      doNowLimit: DO_NOW_LIMIT.initial,
      isPro: false,
      proUntil: null,
      createdAt,
      updatedAt: createdAt,
      ...profile,
    };
    this.id = user.id;
    this.commit(this.now(), [{ entity: 'user', id: user.id, record: user }]);
  }

  get user() {
    return this.source.get('user', this.id)!.record as User;
  }

  setProUntil(proUntil: string | null) {
    const row = this.rows.get('user', this.id)!;
    this.commit(this.batch().version, [{ ...row, record: { ...this.user, proUntil } }]);
  }

  sync(body: unknown): SyncReply {
    const { cursor, edits, deviceId, sentAt } = parseSyncRequest(body, this.id);
    const position = cursor === null ? 0 : this.positionOf(cursor);
    const batch = { ...this.batch(), deviceId, sentAt: Date.parse(sentAt) };
    const { results, rows, receipts } = commitEdits(this.source, this.receipts, edits, batch);
    if (receipts.length > 0) this.commit(batch.version, rows, receipts);
    return { results, user: this.user, ...this.pageAfter(position) };
  }

  write(request: Parameters<typeof crudEdit>[0]) {
    const batch = this.batch();
    const { rows, record } = applyCrudEdit(
      this.source,
      crudEdit(request, batch.now, randomUUID),
      batch,
    );
    this.commit(batch.version, rows);
    return record;
  }

  find(entity: ItemEntity, id: string) {
    const record = this.rows.get(entity, id)?.record;
    if (!record) throw new Refusal('NOT_FOUND');
    return record;
  }

  list(entity: ItemEntity, query: unknown = {}) {
    const { limit, after = '' } = parseOrRefuse(listQuery, query);
    return this.rows.rows
      .flatMap((row) => (row.entity === entity && row.record && row.id > after ? row.record : []))
      .sort((a, b) => compareText(a.id, b.id))
      .slice(0, limit);
  }

  /** Returns a function that restores the backup. */
  backUp() {
    const backup = [...this.log];
    return () => {
      this.log = [];
      this.rows = new RowIndex();
      this.receipts = new Map();
      for (const commit of backup) this.append(commit);
    };
  }

  /** The rows, with Pro as it stands at this moment. */
  private get source() {
    const row = this.rows.get('user', this.id)!;
    const user = row.record as User;
    const isPro = user.proUntil !== null && Date.parse(user.proUntil) > this.now();
    if (isPro !== user.isPro) this.rows.put({ ...row, record: { ...user, isPro } });
    return this.rows;
  }

  private get head() {
    return this.log.at(-1)!;
  }

  private batch() {
    const now = this.now();
    const version = nextVersion(this.head.version, now);
    return { userId: this.id, deviceId: null, version, now, sentAt: now };
  }

  private commit(version: number, rows: Row[], receipts: EditResult[] = []) {
    this.append({ version, token: randomInt(2 ** 31), rows, receipts });
  }

  private append(commit: Commit) {
    this.log.push(commit);
    for (const row of commit.rows) this.rows.put(row);
    for (const receipt of commit.receipts) this.receipts.set(receipt.editId, receipt);
  }

  private positionOf(cursor: string) {
    const { position, version, token } = parseCursor(cursor);
    const known = this.log.findLast((commit) => commit.version === version);
    if (known?.token !== token) throw new Refusal('CURSOR_UNKNOWN');
    return position;
  }

  private pageAfter(position: number) {
    const changes: Change[] = [];
    const { log, rows, pageBytes } = this;
    // Read lazily: `pageEnd` stops asking once the page is full.
    function* sizes() {
      for (const commit of log.slice(log.findLastIndex(({ version }) => version <= position) + 1)) {
        const current = commit.rows
          .filter((row) => row.entity !== 'user' && rows.get(row.entity, row.id) === row)
          .map(({ stamps, ...change }) => change as Change);
        changes.push(...current);
        const bytes = (JSON.stringify(current).length * PAGE_BYTES) / pageBytes;
        yield { version: commit.version, bytes };
      }
    }
    return { ...pageMarks(this.head, pageEnd(sizes())), changes };
  }
}
