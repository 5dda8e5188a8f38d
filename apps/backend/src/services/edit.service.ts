import { randomUUID } from 'node:crypto';
import type { Batch, Edit, EditResult, Row, RowSource, SyncRequest } from '@fourmost/core';
import { applyCrudEdit, commitEdits, crudEdit, type CrudWrite } from '@fourmost/core/protocol';
import type { Context } from '../config/context';
import type { Database } from '../config/database';
import { readSnapshot } from '../models/snapshot.model';
import { withAccountLocked } from '../models/user.model';
import { headAfter, writeVersion, type WrittenRow } from '../models/version.model';
import { SnapshotSource } from './SnapshotSource';

interface Outcome {
  rows: Row[];
  receipts?: EditResult[];
}

interface Work<T extends Outcome> {
  userId: string;
  edits: readonly Edit[];
  /** Absent for a CRUD write, which has no receipt and no clock to correct. */
  device?: { id: string; seen: number; sentAt: number };
  /** Must be pure: it may run more than once. */
  apply(source: RowSource, batch: Batch, receipts: EditResult[]): T;
}

function withChange(row: Row): WrittenRow {
  const { entity, id, record, deletedAt = null } = row;
  return { row, change: JSON.stringify({ entity, id, deletedAt, record }) };
}

async function decide<T extends Outcome>(db: Database, work: Work<T>, now: number) {
  const { userId, edits, device } = work;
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

async function attempt<T extends Outcome>(db: Database, work: Work<T>, now: number) {
  const decision = await decide(db, work, now);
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
async function commit<T extends Outcome>(context: Context, work: Work<T>) {
  const { db, live } = context;
  const now = context.now();
  const first = await attempt(db, work, now);
  const result = first.isSettled
    ? first
    : await withAccountLocked(db, work.userId, (trx) => attempt(trx, work, now));
  if (result.written.length > 0) live.hint(work.userId, result.head.version);
  return result;
}

export function replayEdits(context: Context, { userId, deviceId, sentAt, edits }: SyncRequest) {
  const seen = Math.max(0, ...edits.map((edit) => edit.seen ?? 0));
  return commit(context, {
    userId,
    edits,
    device: { id: deviceId, seen, sentAt: Date.parse(sentAt) },
    apply(source, batch, receipts) {
      const recorded = new Map(receipts.map((receipt) => [receipt.editId, receipt]));
      return commitEdits(source, recorded, edits, batch);
    },
  });
}

/** Returns the record as it now is, or null after a delete. */
export async function writeRecord(context: Context, userId: string, write: CrudWrite) {
  const edit = crudEdit(write, context.now(), randomUUID);
  const { outcome } = await commit(context, {
    userId,
    edits: [edit],
    apply: (source, batch) => applyCrudEdit(source, edit, batch),
  });
  return outcome.record;
}
