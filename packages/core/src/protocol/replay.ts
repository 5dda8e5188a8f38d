import { Refusal, parseOrRefuse } from '../api/errors';
import { MAX_EDITS_PER_REQUEST, syncRequest, type Edit, type EditResult } from '../api/sync';
import { applyEdits, type Batch, type RowSource } from '../edits';

export function parseSyncRequest(body: unknown, userId: string) {
  // Counted first, so that an oversized request is not validated edit by edit.
  const edits = (body as { edits?: unknown } | undefined)?.edits;
  if (Array.isArray(edits) && edits.length > MAX_EDITS_PER_REQUEST) throw new Refusal('TOO_LARGE');
  const request = parseOrRefuse(syncRequest, body);
  if (request.userId !== userId) throw new Refusal('UNAUTHENTICATED');
  return request;
}

/**
 * Applies each edit once: one that has a receipt gets its recorded result. Returns a result per
 * edit, the rows that changed, and the receipts to store with them.
 */
export function commitEdits(
  source: RowSource,
  recorded: ReadonlyMap<string, EditResult>,
  edits: readonly Edit[],
  batch: Batch,
) {
  const fresh = new Map<string, Edit>();
  for (const edit of edits) {
    if (!recorded.has(edit.editId) && !fresh.has(edit.editId)) fresh.set(edit.editId, edit);
  }
  const { results: receipts, rows } = applyEdits(source, [...fresh.values()], batch);
  const issued = new Map(receipts.map((receipt) => [receipt.editId, receipt]));
  const results = edits.flatMap(({ editId }) => issued.get(editId) ?? recorded.get(editId) ?? []);
  return { results, rows, receipts };
}
