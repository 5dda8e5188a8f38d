import { z } from 'zod';
import { Refusal, parseOrRefuse } from '../api/errors';
import type { Edit } from '../api/sync';
import { SEEN_NOTHING, applyEdits, type Batch, type RowSource } from '../edits';
import { id, instant, wholeNumber } from '../schemas/fields';

const HAS_SEEN_EVERYTHING = Number.MAX_SAFE_INTEGER;

const crudBody = z.looseObject({ id: id.optional(), updatedAt: instant.optional() });

export const listQuery = z.object({
  limit: z.coerce.number().pipe(wholeNumber(1, 2000)).default(500),
  after: id.optional(),
});

/** What cannot be an id names no item. */
export function parseItemId(text: unknown) {
  const parsed = id.safeParse(text);
  if (!parsed.success) throw new Refusal('NOT_FOUND');
  return parsed.data;
}

export interface CrudWrite extends Pick<Edit, 'entity' | 'op'> {
  /** From the path. A create takes the body's, or a new one. */
  id?: string;
  body?: unknown;
}

/** A CRUD write as an edit. With `updatedAt` it competes by that time; without, it just applies. */
export function crudEdit(write: CrudWrite, now: number, newId: () => string): Edit {
  const body = write.op === 'delete' ? {} : write.body;
  const { id: bodyId, updatedAt, ...fields } = parseOrRefuse(crudBody, body);
  return {
    editId: newId(),
    entity: write.entity,
    id: write.id ?? bodyId ?? newId(),
    op: write.op,
    fields,
    updatedAt: updatedAt ?? new Date(now).toISOString(),
    seen: updatedAt ? SEEN_NOTHING : HAS_SEEN_EVERYTHING,
  };
}

/** Stricter than a replay: a refusal is thrown, and a missing or deleted item is NOT_FOUND. */
export function applyCrudEdit(source: RowSource, edit: Edit, batch: Batch) {
  const before = source.get(edit.entity, edit.id);
  if (edit.op !== 'create' && !before?.record) throw new Refusal('NOT_FOUND');

  const { results, rows } = applyEdits(source, [edit], batch);
  const error = results[0]?.error;
  if (error) throw new Refusal(error.code, error.details);

  const after = rows.find((row) => row.entity === edit.entity && row.id === edit.id) ?? before;
  if (edit.op !== 'delete' && !after?.record) throw new Refusal('NOT_FOUND');
  return { rows, record: after?.record ?? null };
}
