import { Refusal } from '../api/errors';
import { ENTITIES, linksTo, type Entity, type Note, type Values } from '../schemas/entities';
import type { Draft } from './Draft';
import type { RowSource } from './rows';
import type { Writer } from './writer';

/** The links that `fields` sets, each with the id that it points at. */
export const linksIn = (entity: Entity, fields: Values) =>
  ENTITIES[entity].links
    .filter(({ field }) => typeof fields[field] === 'string')
    .map((link) => ({ ...link, targetId: fields[link.field] as string }));

/** `fields` with links to deleted rows made null, or null if the row went with a deleted parent. */
export function resolveLinks(source: RowSource, entity: Entity, fields: Values): Values | null {
  let resolved = fields;
  for (const { field, to, onDelete, targetId } of linksIn(entity, fields)) {
    const target = to.map((name) => source.get(name, targetId)).find(Boolean);
    if (!target) throw new Refusal('NOT_FOUND', { fields: { [field]: { kind: 'invalid' } } });
    if (target.record) continue;
    if (onDelete === 'delete') return null;
    resolved = { ...resolved, [field]: null };
  }
  return resolved;
}

/** A note is a copy from its start or never, and no copy has copies of its own. */
export function requireSoundCopy(source: RowSource, noteId: string, { conflictOf }: Values) {
  if (typeof conflictOf !== 'string') return;
  const noteAt = (id: string) => source.get('note', id)?.record as Note | null | undefined;
  const note = noteAt(noteId);
  if ((note && note.conflictOf !== conflictOf) || noteAt(conflictOf)?.conflictOf) {
    throw new Refusal('INVALID', { fields: { conflictOf: { kind: 'invalid' } } });
  }
}

/** Leaves a tombstone, and no live row that links to it. Nothing links to what goes with it. */
export function deleteWithCascade(draft: Draft, entity: Entity, id: string, writer: Writer) {
  const tombstone = { record: null, deletedAt: writer.at, stamps: { row: writer.stamp } };
  draft.put({ entity, id, ...tombstone });
  for (const link of linksTo(entity)) {
    for (const row of draft.linking(link.entity, link.field, id)) {
      if (link.onDelete === 'delete') draft.put({ entity: row.entity, id: row.id, ...tombstone });
      else if (row.record) draft.put({ ...row, record: { ...row.record, [link.field]: null } });
    }
  }
}
