import { Refusal, type ApiError, type FullQuadrant, type Problem } from '@fourmost/core';
import type { TFunction } from 'i18next';
import { Unreachable } from '../services/api/api';

export const problemText = (t: TFunction, { kind, min, max }: Problem) =>
  t(`common.problems.${kind}`, { min, max });

/** "Plan is full (10/10)" */
export const fullText = (t: TFunction, { quadrant, count, limit }: FullQuadrant) =>
  t('common.full.title', { quadrant: t(`common.quadrants.${quadrant}`), taken: count, limit });

export function errorText(t: TFunction, { code, details }: Pick<ApiError, 'code' | 'details'>) {
  const [problem] = code === 'INVALID' ? Object.values(details?.fields ?? {}) : [];
  if (problem) return problemText(t, problem);
  return details?.full ? fullText(t, details.full) : t(`common.errors.${code}`);
}

/** Why a call to our server failed. */
export function failureText(t: TFunction, thrown: unknown) {
  if (thrown instanceof Refusal) return errorText(t, thrown.error);
  return t(thrown instanceof Unreachable ? 'common.errors.offline' : 'common.errors.INTERNAL');
}
