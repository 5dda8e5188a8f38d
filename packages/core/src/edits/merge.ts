import { ENTITIES, groupOf, valuesOf, type Values } from '../schemas/entities';
import { buildRecord, newRow } from './buildRecord';
import { deriveId } from './deriveId';
import type { Draft } from './Draft';
import type { Row, Stamp } from './rows';
import { SEEN_NOTHING, conflicts, wins, type Writer } from './writer';

/** Writes each of `fields` into a live row, unless a newer write that it did not know of holds it. */
export function merge(draft: Draft, row: Row, fields: Values, writer: Writer) {
  if (!row.record) return;
  const current = valuesOf(row.record);
  const won: Record<string, unknown> = {};
  const stamps = { ...row.stamps };

  for (const [field, value] of Object.entries(fields)) {
    const [stampName] = groupOf(row.entity, field);
    const held = row.stamps?.[stampName] ?? row.stamps?.row;
    const isKeptText = field === ENTITIES[row.entity].keptText;
    if (isKeptText && value === current[field]) continue;
    if (isKeptText && held && (writer.seen === SEEN_NOTHING || conflicts(writer, held))) {
      keepLosingText(draft, current, wins(writer, held) ? current[field] : value, writer, held);
    }
    if (!wins(writer, held)) continue;
    won[field] = value;
    stamps[stampName] = writer.stamp;
  }

  if (Object.keys(won).length === 0) return;
  const updatedAt = writer.at > row.record.updatedAt ? writer.at : row.record.updatedAt;
  const record = buildRecord(row.entity, { ...current, ...won, updatedAt }, writer.at);
  draft.put({ ...row, record, stamps });
}

function keepLosingText(draft: Draft, item: Values, body: unknown, writer: Writer, held: Stamp) {
  if (!body) return;
  // An editor saves at every pause. Its saves that lose to one write share a copy, the last.
  const isShared = !wins(writer, held) && writer.seen !== SEEN_NOTHING;
  const author = (isShared && writer.stamp.device) || writer.editId;
  const id = deriveId('losing-text', String(item.id), author, held.version);
  const conflictOf = item.conflictOf ?? item.id;
  const createdAt = wins(writer, held) ? new Date(held.time).toISOString() : writer.at;
  draft.put(newRow('note', id, { projectId: null, body, conflictOf, createdAt }, writer));
}
