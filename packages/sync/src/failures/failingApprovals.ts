import { updating, type Edit, type Save } from '@fourmost/core';
import type { Answers } from './failure';

/** Marks each suggestion whose approval was refused as FAILED, with the reason. */
export const failingApprovals = (sent: readonly Edit[], answers: Answers): Save => ({
  intents: sent.flatMap(({ editId, entity, id, op, fields }) => {
    const error = answers.get(editId);
    const approves = entity === 'suggestion' && op === 'update' && fields.state === 'APPROVED';
    if (!error || !approves) return [];
    const failure = { code: error.code, full: error.details?.full };
    return [updating('suggestion', id, { state: 'FAILED', failure })];
  }),
});
