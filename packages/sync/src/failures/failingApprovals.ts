import { updating, type Edit, type Save } from '@fourmost/core';
import type { Answers } from './failure';

/** Marks each suggestion whose approval was refused as FAILED, with the reason. */
export const failingApprovals = (sent: readonly Edit[], answers: Answers): Save => ({
  intents: sent.flatMap(({ editId, entity, id, fields, actionId }) => {
    const error = answers.get(editId);
    if (!error || !actionId || entity !== 'suggestion' || fields.state !== 'APPROVED') return [];
    const failure = { code: error.code, full: error.details?.full };
    return [updating('suggestion', id, { state: 'FAILED', failure })];
  }),
});
