import type { z } from 'zod';
import type { FullQuadrant } from '../matrix/quadrants';
import { problemsOf, type Problems } from '../schemas/problems';

/** Every error of the API. The messages are for developers: the app translates the codes. */
export const ERRORS = {
  INVALID: { status: 400, message: 'The request is not valid.' },
  WRONG_CODE: { status: 400, message: 'The code is wrong or has expired.' },
  UNAUTHENTICATED: { status: 401, message: 'The credentials are missing or wrong.' },
  PRO_REQUIRED: { status: 403, message: 'This needs Fourmost Pro.' },
  NOT_FOUND: { status: 404, message: 'There is no such item.' },
  QUADRANT_FULL: { status: 409, message: 'The quadrant is full.' },
  TASK_NOT_OPEN: { status: 409, message: 'The task is no longer open.' },
  CURSOR_UNKNOWN: { status: 412, message: 'The cursor is unknown. Fetch everything again.' },
  TOO_LARGE: { status: 413, message: 'The request is too large.' },
  PURCHASE_REFUSED: { status: 422, message: 'The purchase could not be accepted.' },
  PROVIDER_REFUSED: { status: 424, message: 'The mail or calendar provider refused.' },
  RATE_LIMITED: { status: 429, message: 'Too many requests. Try again later.' },
  INTERNAL: { status: 500, message: 'The server failed.' },
  NOT_CONFIGURED: { status: 501, message: 'This server is not set up for that.' },
  UNAVAILABLE: { status: 503, message: 'A service that this needs did not answer.' },
} as const;

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorDetails {
  /** With INVALID. */
  fields?: Problems;
  /** With QUADRANT_FULL. */
  full?: FullQuadrant;
  /** With PURCHASE_REFUSED and PROVIDER_REFUSED: a code that names the cause. */
  reason?: string;
  retryAfterSeconds?: number;
}

export interface ApiError {
  code: ErrorCode;
  message: string;
  details?: ErrorDetails;
}

export type ApiReply<T> = { success: true; data: T } | { success: false; error: ApiError };

export const apiError = (code: ErrorCode, details?: ErrorDetails): ApiError => ({
  code,
  message: ERRORS[code].message,
  ...(details && { details }),
});

/** A coded error on its way up the stack. */
export class Refusal extends Error {
  readonly error: ApiError;

  constructor(code: ErrorCode, details?: ErrorDetails) {
    super(ERRORS[code].message);
    this.error = apiError(code, details);
  }
}

export function parseOrRefuse<T extends z.ZodType>(schema: T, input: unknown): z.output<T> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal('INVALID', { fields: problemsOf(parsed.error) });
  return parsed.data;
}
