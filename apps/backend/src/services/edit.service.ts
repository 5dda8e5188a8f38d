import { randomUUID } from 'node:crypto';
import type { Batch, Edit, EditResult, Row, RowSource, SyncRequest } from '@fourmost/core';
import { applyCrudEdit, commitEdits, crudEdit, type CrudWrite } from '@fourmost/core/protocol';
import type { Context } from '../config/context';
import type { Database } from '../config/database';
import { readSnapshot } from '../models/snapshot.model';
import { withAccountLocked } from '../models/user.model';
import { headAfter, writeVersion, type WrittenRow } from '../models/version.model';
import { SnapshotSource } from './SnapshotSource';

/** Edits are dated from when their request arrived, so that a wait does not make them newer. */
export interface ReceivedSync extends SyncRequest {
  receivedAt: number;
}

interface Outcome {
  rows: Row[];
  receipts?: EditResult[];
}

interface Work<T extends Outcome> {
  userId: string;
  edits: readonly Edit[];
  now: number;
  /** Absent for a CRUD write, which has no receipt and no clock to correct. */
  device?: { id: string; seen: number; sentAt: number };
  /** Must be pure: it may run more than once. */
  apply(source: RowSource, batch: Batch, receipts: EditResult[]): T;
}

function withChange(row: Row): WrittenRow {
  const { entity, id, record, deletedAt = null } = row;
  return { row, change: JSON.stringify({ entity, id, deletedAt, record }) };
}

/** Runs the rules on a snapshot, and again on a wider one until it held all that they asked for. */
async function decide<T extends Outcome>(db: Database, work: Work<T>) {
  const { userId, edits, now, device } = work;
  const source = new SnapshotSource(edits);
  const editIds = device ? edits.map((edit) => edit.editId) : [];
  const sender = { userId, deviceId: device?.id ?? null, now, sentAt: device?.sentAt ?? now };
  for (;;) {
    const snapshot = await readSnapshot(db, userId, source.lookups, editIds);
    source.load(snapshot);
    const head = headAfter(snapshot.head, now);
    const outcome = work.apply(source, { ...sender, version: head.version }, snapshot.receipts);
    if (source.isComplete) return { outcome, userBefore: snapshot.user, base: snapshot.head, head };
  }
}

/** Not settled if another writer moved the account between the read and the write. */
async function attempt<T extends Outcome>(db: Database, work: Work<T>) {
  const decision = await decide(db, work);
  const { outcome, base, head } = decision;
  const { receipts = [] } = outcome;
  const written = outcome.rows.map(withChange);
  if (written.length + receipts.length === 0) {
    return { ...decision, head: base, written, isSettled: true };
  }
  const version = { userId: work.userId, device: work.device, base, head, written, receipts };
  return { ...decision, written, isSettled: await writeVersion(db, version) };
}

/**
 * One read and one write when the account has a single writer, as it nearly always does. If
 * another got in between, nothing was written, and the work is done again under the account's lock.
 */
async function commit<T extends Outcome>({ db, live }: Context, work: Work<T>) {
  const first = await attempt(db, work);
  const result = first.isSettled
    ? first
    : await withAccountLocked(db, work.userId, (trx) => attempt(trx, work));
  if (result.written.length > 0) live.hint(work.userId, result.head.version);
  return result;
}

export function replayEdits(context: Context, request: ReceivedSync) {
  const { userId, deviceId, sentAt, receivedAt, edits } = request;
  const seen = Math.max(0, ...edits.map((edit) => edit.seen ?? 0));
  return commit(context, {
    userId,
    edits,
    now: receivedAt,
    device: { id: deviceId, seen, sentAt: Date.parse(sentAt) },
    apply(source, batch, receipts) {
      const recorded = new Map(receipts.map((receipt) => [receipt.editId, receipt]));
      return commitEdits(source, recorded, edits, batch);
    },
  });
}

/** Returns the record as it now is, or null after a delete. */
export async function writeRecord(context: Context, userId: string, write: CrudWrite) {
  const now = context.now();
  const edit = crudEdit(write, now, randomUUID);
  const apply = (source: RowSource, batch: Batch) => applyCrudEdit(source, edit, batch);
  const { outcome } = await context.inAccountTurn(userId, () =>
    commit(context, { userId, edits: [edit], now, apply }),
  );
  return outcome.record;
}
