import { z } from 'zod';
import { ENTITY_NAMES, type Entity, type ItemEntity, type Records } from '../schemas/entities';
import { id, instant } from '../schemas/fields';
import type { User } from '../schemas/user';
import type { ApiError } from './errors';

export const MAX_EDITS_PER_REQUEST = 500;
export const MAX_REQUEST_BYTES = 1_000_000;

/** `fields` is checked when the edit is applied, so that one bad edit refuses only itself. */
export const editSchema = z.object({
  editId: id,
  entity: z.enum(ENTITY_NAMES),
  id,
  op: z.enum(['create', 'update', 'delete']),
  fields: z.record(z.string(), z.unknown()).default({}),
  updatedAt: instant,
  /**
   * The account version that the user had seen when the edit began. Null marks an edit that
   * hands a cached record back to a server restored from a backup.
   */
  seen: z.int().min(0).nullable(),
  actionId: id.optional(),
});
export type Edit = z.output<typeof editSchema>;

export const syncRequest = z.object({
  userId: id,
  deviceId: id,
  sentAt: instant,
  cursor: z.string().max(200).nullable(),
  edits: z.array(editSchema),
});
export type SyncRequest = z.output<typeof syncRequest>;

export interface EditResult {
  editId: string;
  error?: ApiError;
}

/** A record as it now is. `record` is null, and `deletedAt` set, for a deletion. */
export type Change<E extends Entity = ItemEntity> = {
  [K in E]: { entity: K; id: string; record: Records[K] | null; deletedAt?: string | null };
}[E];

export interface SyncReply {
  results: EditResult[];
  changes: Change[];
  user: User;
  cursor: string;
  /** The account version of this snapshot, which becomes the device's `seen`. */
  version: number;
  more: boolean;
}

/** The one socket event. It says "sync now" and carries the new account version. */
export const SYNC_HINT = 'changed';
