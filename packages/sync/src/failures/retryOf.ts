import { ENTITIES, SEEN_NOTHING, unitsOf, type Edit, type Save } from '@fourmost/core';
import { toEdits } from '../queue/toEdits';
import { saveOf, type Failure } from './failure';

/** A failure as new edits, since the old have receipts: the refused save, then each dependent. */
export function retryOf(
  failure: Failure,
  revised: Save | undefined,
  now: string,
  newId: () => string,
) {
  const created = new Set(failure.edits.filter(({ op }) => op === 'create').map(({ id }) => id));
  // The user may have written there since, and a device's own text is otherwise not kept.
  const replacesText = ({ entity, id, fields, seen }: Edit) =>
    seen !== null && !created.has(id) && (ENTITIES[entity].keptText ?? '') in fields;

  return unitsOf(failure.edits).map((unit, index) => {
    const [{ seen, updatedAt }] = unit;
    const save = (index === 0 && revised) || saveOf(unit);
    return toEdits(save, { seen, updatedAt: seen === null ? updatedAt : now }, newId).map((edit) =>
      replacesText(edit) ? { ...edit, seen: SEEN_NOTHING } : edit,
    );
  });
}
