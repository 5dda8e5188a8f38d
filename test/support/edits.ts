import { randomUUID } from 'node:crypto';
import type { Edit, Intent, SyncRequest, User } from '@fourmost/core';

/** An intent as an edit made just now, by a user who had seen everything. */
export const editOf = (intent: Intent, overrides: Partial<Edit> = {}): Edit => ({
  ...intent,
  editId: randomUUID(),
  updatedAt: new Date().toISOString(),
  seen: Number.MAX_SAFE_INTEGER,
  ...overrides,
});

export const syncBody = (user: User, overrides: Partial<SyncRequest> = {}): SyncRequest => ({
  userId: user.id,
  deviceId: randomUUID(),
  sentAt: new Date().toISOString(),
  cursor: null,
  edits: [],
  ...overrides,
});
