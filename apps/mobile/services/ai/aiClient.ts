import type { Locale } from '@fourmost/core';
import type { Prompt } from '@fourmost/core/assistant';
import type { Provider } from './providers';

export interface AiKey {
  provider: Provider;
  model: string;
  secret: string;
}

export interface Speech {
  /** Named, with the extension of its format. */
  file: Blob;
  mimeType: 'audio/m4a' | 'audio/webm';
  base64(): Promise<string>;
}

/** Every call rejects with an `AiError`. */
export interface AiClient {
  /** The ids of the models that can answer a `Prompt`, newest first. */
  listModels(signal: AbortSignal): Promise<string[]>;
  /** The reply's JSON, as text. */
  complete(prompt: Prompt, signal: AbortSignal): Promise<string>;
  transcribe?(speech: Speech, locale: Locale, signal: AbortSignal): Promise<string>;
}

export type AiErrorKind =
  | 'keyRejected'
  | 'notAllowed'
  | 'noCredit'
  | 'busy'
  | 'modelGone'
  | 'badRequest'
  | 'refused'
  | 'cutShort'
  | 'badReply'
  | 'timeout'
  | 'unreachable';

/** Holds none of the provider's own words, which can quote the key. */
export class AiError extends Error {
  constructor(
    readonly kind: AiErrorKind,
    readonly provider: Provider,
    readonly retryAfterSeconds?: number,
  ) {
    super(`${provider}: ${kind}`);
  }
}

export type ConnectAi = (key: AiKey) => Promise<AiClient>;

export const connectAi: ConnectAi = async (key) => (await import('./adapters')).adapterFor(key);
