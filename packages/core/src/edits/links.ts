import { Refusal } from '../api/errors';
import { ENTITIES, linksTo, type Entity, type Values } from '../schemas/entities';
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

/** Leaves a tombstone, and no live row that links to it. */
export function deleteWithCascade(draft: Draft, entity: Entity, id: string, writer: Writer) {
  draft.put({ entity, id, record: null, deletedAt: writer.at, stamps: { row: writer.stamp } });
  for (const link of linksTo(entity)) {
    for (const row of draft.linking(link.entity, link.field, id)) {
      if (link.onDelete === 'delete') deleteWithCascade(draft, row.entity, row.id, writer);
      else if (row.record) draft.put({ ...row, record: { ...row.record, [link.field]: null } });
    }
  }
}
