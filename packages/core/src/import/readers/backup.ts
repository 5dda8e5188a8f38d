import { z } from 'zod';
import { parseCreate } from '../../edits/parseFields';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../../export/backup';
import { ENTITIES, ITEM_ENTITIES, type Values } from '../../schemas/entities';
import { id } from '../../schemas/fields';
import { userFields } from '../../schemas/user';
import { nameOf } from '../plan/likeness';
import type { Entry, Reading, Skip } from '../reading';
import { FileRefusal } from '../refusal';
import type { Work } from '../work';

const envelope = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });
const records = z
  .array(z.custom<Values>((value) => value && typeof value === 'object'))
  .default([]);

/** A note's other version can only be made once the note is there. */
const copiesLast = (a: Values, b: Values) => Number(!!a.conflictOf) - Number(!!b.conflictOf);

export function openBackup(text: string) {
  try {
    const backup = envelope.parse(JSON.parse(text));
    if (backup.version > BACKUP_VERSION) throw new FileRefusal('newerBackup');
    return {
      settings: userFields.parse(backup.settings),
      lists: ITEM_ENTITIES.map((entity) => ({
        entity,
        list: records.parse(backup[ENTITIES[entity].plural]).sort(copiesLast),
      })),
    };
  } catch (thrown) {
    throw thrown instanceof FileRefusal ? thrown : new FileRefusal('damagedBackup');
  }
}

export type Backup = ReturnType<typeof openBackup>;

/** Records keep their ids. One that is damaged does not cost the rest. */
export function* readBackup({ settings, lists }: Backup): Work<Reading> {
  const entries: Entry[] = [];
  const skipped: Skip[] = [];
  for (const { entity, list } of lists) {
    for (const record of list) {
      yield;
      try {
        const fields = parseCreate(entity, record);
        entries.push({
          row: null,
          intent: { entity, id: id.parse(record.id), op: 'create', fields },
        });
      } catch {
        skipped.push({ row: null, reason: 'unreadable', text: nameOf(record) });
      }
    }
  }
  return { entries, skipped, settings };
}
