import { Refusal } from '../api/errors';

/** The `details.reason` of PROVIDER_REFUSED. */
export const PROVIDER_REASONS = [
  'cancelled',
  'signInExpired',
  'needsAdmin',
  'scopeMissing',
  /** The access token was refused. A refresh may mend that. */
  'tokenRejected',
  /** The refresh token has expired or was revoked: providers do not say which. */
  'grantEnded',
  /** The server's own client id or secret was refused. */
  'appRejected',
  'noMailbox',
  'busy',
  'unavailable',
] as const;
export type ProviderReason = (typeof PROVIDER_REASONS)[number];

export const providerRefusal = (reason: ProviderReason, retryAfterSeconds?: number) =>
  new Refusal('PROVIDER_REFUSED', { reason, retryAfterSeconds });

export const asProviderReason = (text: unknown) => PROVIDER_REASONS.find((known) => known === text);

export const providerReasonOf = (thrown: unknown) =>
  thrown instanceof Refusal ? asProviderReason(thrown.error.details?.reason) : undefined;
