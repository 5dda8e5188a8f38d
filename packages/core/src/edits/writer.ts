import type { Edit } from '../api/sync';
import type { Stamp } from './rows';

/** The `seen` of an edit that keeps whatever text it replaces, even its own device's. */
export const SEEN_NOTHING = 0;

/** What is true of a whole batch of edits. Times are in milliseconds. */
export interface Batch {
  userId: string;
  /** Null for a CRUD write. */
  deviceId: string | null;
  /** The account version that the batch commits as. */
  version: number;
  now: number;
  /** The sender's clock when it sent the batch. */
  sentAt: number;
  /** For a device that redraws its queue: an edit stays in sight until the server has judged it. */
  ignoresLimits?: boolean;
}

/** One edit's standing in a merge. */
export interface Writer {
  userId: string;
  editId: string;
  stamp: Stamp;
  /** The stamp's time as an instant. */
  at: string;
  seen: number | null;
}

export function writerOf(edit: Edit, { userId, deviceId, version, now, sentAt }: Batch): Writer {
  const madeAt = Date.parse(edit.updatedAt);
  // Only the edit's age is read from the sender's clock, so a steady error cancels. An edit
  // that restores a cached record carries the server's own time.
  const stamp =
    edit.seen === null
      ? { time: Math.min(madeAt, now), version, device: null }
      : { time: Math.max(0, now - Math.max(0, sentAt - madeAt)), version, device: deviceId };
  const at = new Date(stamp.time).toISOString();
  return { userId, editId: edit.editId, stamp, at, seen: edit.seen };
}

/** Whether the writer made its edit without knowing of the write that `held` stamps. */
export function conflicts(writer: Writer, held: Stamp | undefined): held is Stamp {
  if (!held) return false;
  if (writer.seen === null) return true;
  const isOwn = held.device !== null && held.device === writer.stamp.device;
  return held.version > writer.seen && !isOwn;
}

export const wins = (writer: Writer, held: Stamp | undefined) =>
  !conflicts(writer, held) || writer.stamp.time >= held.time;
