import type { z } from 'zod';

const PROBLEM_KINDS = [
  'required',
  'tooLong',
  'outOfRange',
  'invalidDate',
  'invalidEmail',
  'invalidCode',
  'passwordTooShort',
  'passwordTooLong',
  'invalid',
] as const;

/** What is wrong with one field, as a code that the app translates. */
export interface Problem {
  kind: (typeof PROBLEM_KINDS)[number];
  min?: number;
  max?: number;
}

export type Problems = Record<string, Problem>;

/** More than any form has fields. A long list of wrong values must not make a longer reply. */
const MAX_PROBLEMS = 30;

/** The first problem of each field. A value that is wrong as a whole is listed as `body`. */
export function problemsOf(error: z.ZodError): Problems {
  const problems: Problems = {};
  for (const issue of error.issues.slice(0, MAX_PROBLEMS)) {
    problems[issue.path.join('.') || 'body'] ??= {
      kind: PROBLEM_KINDS.find((kind) => kind === issue.message) ?? 'invalid',
      ...(issue.code === 'custom' && issue.params),
    };
  }
  return problems;
}
