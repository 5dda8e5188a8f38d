import { Refusal, type EditResult, type User } from '@fourmost/core';
import { pageEnd, pageMarks, parseCursor, type Cursor, type Head } from '@fourmost/core/protocol';
import type { Context } from '../config/context';
import type { Database } from '../config/database';
import { readChanges, readVersionSizes } from '../models/change.model';
import type { Account } from '../models/user.model';
import { hasVersion } from '../models/version.model';
import { replayEdits, type ReceivedSync } from './edit.service';

/** Where every account begins, before its first version. */
const START: Cursor = { position: 0, version: 0, token: 0 };

interface Page extends Account {
  /** JSON text. */
  changes: string;
  end: number | null;
}

const isAt = (cursor: Cursor, { version, token }: Head) =>
  cursor.position === version && cursor.version === version && cursor.token === token;

async function readPage(db: Database, userId: string, cursor: Cursor): Promise<Page> {
  const end = pageEnd(await readVersionSizes(db, userId, cursor.position));
  return { ...(await readChanges(db, userId, cursor.position, end)), end };
}

function formatReply(results: EditResult[], { user, head, end, changes }: Page) {
  const rest = JSON.stringify({ results, user, ...pageMarks(head, end) });
  return `{"changes":${changes},${rest.slice(1)}`;
}

/** Applies a device's edits, and returns a `SyncReply` as JSON text. */
export async function synchronize(context: Context, account: Account, request: ReceivedSync) {
  const { db } = context;
  const { userId } = request;
  const cursor = request.cursor === null ? START : parseCursor(request.cursor);
  const isUpToDate = isAt(cursor, account.head);
  const isKnown = isUpToDate || isAt(cursor, START) || (await hasVersion(db, userId, cursor));
  // Checked before the edits apply: after a restore they may build on rows that are gone.
  if (!isKnown) throw new Refusal('CURSOR_UNKNOWN');

  if (request.edits.length === 0) {
    const nothingNew = { ...account, changes: '[]', end: null };
    return formatReply([], isUpToDate ? nothingNew : await readPage(db, userId, cursor));
  }

  const { outcome, userBefore, base, head, written } = await replayEdits(context, request);
  if (!isAt(cursor, base)) return formatReply(outcome.results, await readPage(db, userId, cursor));

  // The device lacks only the version that it has just written, which is at hand.
  const items = written.filter(({ row }) => row.entity !== 'user');
  const editedUser = outcome.rows.find((row) => row.entity === 'user')?.record as User | undefined;
  const changes = `[${items.map(({ change }) => change).join(',')}]`;
  return formatReply(outcome.results, { user: editedUser ?? userBefore, head, changes, end: null });
}
