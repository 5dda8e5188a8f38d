import { compareText } from '../matrix/order';
import { ENTITIES, ITEM_ENTITIES, type ItemEntity, type Records } from '../schemas/entities';
import { userFields, type User } from '../schemas/user';

export const BACKUP_FORMAT = 'fourmost-backup';
/** Raise it when an older release would misread a backup. Every earlier version must still restore. */
export const BACKUP_VERSION = 1;

/** All that an account holds, finished tasks included. */
export type AccountData = { user: User } & { [E in ItemEntity]: readonly Records[E][] };

export const oldestFirst = <T extends Records[ItemEntity]>(records: readonly T[]) =>
  [...records].sort((a, b) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id));

export function writeBackup(account: AccountData, exportedAt: Date) {
  const lists = ITEM_ENTITIES.map((entity) => [
    ENTITIES[entity].plural,
    oldestFirst<Records[ItemEntity]>(account[entity]).map(({ userId, ...record }) => record),
  ]);
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings: userFields.parse(account.user),
    ...Object.fromEntries(lists),
  });
}
