import { editSchema, unitsOf, type ApiError, type Edit, type Save } from '@fourmost/core';
import { z } from 'zod';
import type { FailedSave } from '../contract';
import { errorShape } from '../shapes';

/** The server's answer to each edit, by its id: an error, or nothing if it was accepted. */
export type Answers = ReadonlyMap<string, ApiError | undefined>;

export const failureSchema = z.object({
  id: z.string(),
  error: errorShape,
  failedAt: z.string(),
  /** The refused edit or action, then those that depended on it. */
  edits: z.array(editSchema),
});
export type Failure = z.output<typeof failureSchema>;

export const saveOf = (edits: readonly Edit[]): Save => ({
  intents: edits.map(({ entity, id, op, fields }) => ({ entity, id, op, fields })),
  isAction: edits[0]?.actionId !== undefined,
});

export function failedSaveOf({ edits, ...failure }: Failure): FailedSave {
  const [refused = [], ...dependents] = unitsOf(edits);
  return { ...failure, ...saveOf(refused), dependents: saveOf(dependents.flat()).intents };
}
