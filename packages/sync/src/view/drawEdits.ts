import {
  Draft,
  applyEdits,
  unitsOf,
  type ApiError,
  type Batch,
  type Edit,
  type Row,
  type RowSource,
} from '@fourmost/core';

/** What one plain edit, or one action, did to the rows in sight. */
export interface Effect {
  editId: string;
  error?: ApiError;
  rows: { before: Row | undefined; after: Row }[];
}

/** Applies edits by the shared rules, without the stamps that only the server can compare. */
export function drawEdits(
  source: RowSource,
  edits: readonly Edit[],
  terms: Pick<Batch, 'userId' | 'ignoresLimits'>,
) {
  const draft = new Draft(source);
  const effects = unitsOf(edits).map((unit): Effect => {
    const now = Date.parse(unit[0].updatedAt);
    const batch = { ...terms, deviceId: null, version: 0, now, sentAt: now };
    const applied = applyEdits(draft, unit, batch);
    const rows = applied.rows.map(({ stamps, ...after }) => ({
      before: draft.get(after.entity, after.id),
      after,
    }));
    for (const { after } of rows) draft.put(after);
    return { editId: unit[0].editId, error: applied.results[0]?.error, rows };
  });
  return { effects, rows: draft.rows };
}
