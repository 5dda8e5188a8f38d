import { z } from 'zod';
import type { Diagnosis } from './http';

const detail = z.object({
  reason: z.string(),
  retryDelay: z.string(),
  violations: z.array(z.object({ quotaId: z.string().optional() })),
});

/** `code` is a number from generateContent, and a word from Interactions. */
const errorReply = z.object({
  error: z
    .object({ code: z.coerce.string(), status: z.string(), details: z.array(detail.partial()) })
    .partial(),
});

export function diagnose(body: unknown): Diagnosis {
  const { code, status, details = [] } = errorReply.safeParse(body).data?.error ?? {};
  const quotas = details.flatMap(({ violations = [] }) => violations);

  if (details.some(({ reason }) => reason === 'API_KEY_INVALID')) return { kind: 'keyRejected' };
  if (status === 'FAILED_PRECONDITION' || code === 'failed_precondition') {
    return { kind: 'notAllowed' };
  }
  if (code === 'quota_exceeded' || quotas.some(({ quotaId }) => quotaId?.includes('PerDay'))) {
    return { kind: 'noCredit' };
  }
  const delay = details.find(({ retryDelay }) => retryDelay)?.retryDelay;
  return delay ? { retryAfterSeconds: parseFloat(delay) } : {};
}
