import {
  ENTITY_NAMES,
  editableFields,
  placeOf,
  recreating,
  sameValue,
  type Intent,
  type Note,
  type Row,
  type RowSource,
} from '@fourmost/core';
import { toEdits } from '../queue/toEdits';

const contentOf = ({ entity, record }: Row) => record && editableFields(entity, record);

/** Deletes first and limited quadrants last, so that there is room; parents before children. */
function rankOf(row: Row) {
  if (!row.record) return -1;
  const needsRoom = (placeOf(row) ?? 'LATER') !== 'LATER';
  const isCopy = row.entity === 'note' && (row.record as Note).conflictOf !== null;
  return 2 * ENTITY_NAMES.indexOf(row.entity) + Number(needsRoom || isCopy);
}

function intentOf({ entity, id, record }: Row): Intent {
  if (!record) return { entity, id, op: 'delete', fields: {} };
  if (entity !== 'user') return recreating(entity, record);
  return { entity, id, op: 'update', fields: editableFields(entity, record) };
}

/** Edits that give a server restored from a backup whatever differs in this device's cache. */
export const handBack = (cached: readonly Row[], server: RowSource, newId: () => string) =>
  cached
    .filter((row) => {
      const theirs = server.get(row.entity, row.id);
      return !theirs || !sameValue(contentOf(row), contentOf(theirs));
    })
    .sort((a, b) => rankOf(a) - rankOf(b))
    .flatMap((row) => {
      const updatedAt = row.record?.updatedAt ?? row.deletedAt ?? new Date(0).toISOString();
      return toEdits({ intents: [intentOf(row)] }, { updatedAt, seen: null }, newId);
    });
