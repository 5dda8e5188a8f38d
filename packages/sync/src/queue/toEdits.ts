import type { Edit, Save } from '@fourmost/core';

/** When an edit was made, and what its maker had seen. */
type Origin = Pick<Edit, 'updatedAt' | 'seen'>;

export function toEdits(save: Save, { updatedAt, seen }: Origin, newId: () => string): Edit[] {
  const action = save.isAction ? { actionId: newId() } : {};
  return save.intents.map(({ entity, id, op, fields }) => ({
    editId: newId(),
    entity,
    id,
    op,
    // As the server will get them, so that both judge the same thing.
    fields: JSON.parse(JSON.stringify(fields)) as Edit['fields'],
    updatedAt,
    seen,
    ...action,
  }));
}
