import { Refusal, type ErrorCode } from '@fourmost/core';
import { PROVIDER_REASONS, providerReasonOf } from '@fourmost/core/mailbox';
import { Unreachable } from '../api/api';

export const PROBLEMS = [...PROVIDER_REASONS, 'offline', 'needsPro', 'notSetUp', 'failed'] as const;

/** Why an account could not be connected or read. */
export type InboxProblem = (typeof PROBLEMS)[number];

const OWN_SERVER: Partial<Record<ErrorCode, InboxProblem>> = {
  PRO_REQUIRED: 'needsPro',
  NOT_CONFIGURED: 'notSetUp',
  RATE_LIMITED: 'busy',
};

export function problemOf(thrown: unknown): InboxProblem {
  if (thrown instanceof Unreachable) return 'offline';
  if (!(thrown instanceof Refusal)) return 'failed';
  return providerReasonOf(thrown) ?? OWN_SERVER[thrown.error.code] ?? 'failed';
}
