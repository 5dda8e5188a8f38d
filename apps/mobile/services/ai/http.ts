import type { z } from 'zod';
import { AiError, type AiErrorKind } from './aiClient';
import type { Provider } from './providers';

export interface Endpoint {
  origin: string;
  timeoutMs: number;
}

/** What an error's body says beyond its status. */
export interface Diagnosis {
  kind?: AiErrorKind;
  retryAfterSeconds?: number;
}

interface Dialect {
  provider: Provider;
  headers: Record<string, string>;
  diagnose(body: unknown): Diagnosis;
}

interface Call<Reply> {
  path: string;
  /** Makes it a POST. */
  body?: object;
  reply: z.ZodType<Reply>;
  signal: AbortSignal;
}

const KINDS_BY_STATUS: Record<number, AiErrorKind> = {
  401: 'keyRejected',
  402: 'noCredit',
  403: 'notAllowed',
  404: 'modelGone',
  408: 'timeout',
  429: 'busy',
};

const waitHintOf = (headers: Headers) =>
  Number(headers.get('retry-after-ms')) / 1000 || Number(headers.get('retry-after'));

const encoded = (body: object | undefined, headers: Dialect['headers']): RequestInit =>
  !body || body instanceof FormData
    ? { headers, body }
    : { headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };

/** Shares nothing with our own API's client: no token goes out, and no 401 signs the user out. */
export function createCaller(
  { origin, timeoutMs }: Endpoint,
  { provider, headers, diagnose }: Dialect,
) {
  async function exchange({ path, body, signal }: Call<unknown>) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal.addEventListener('abort', abort);
    if (signal.aborted) abort();
    try {
      const response = await fetch(origin + path, {
        ...encoded(body, headers),
        method: body ? 'POST' : 'GET',
        credentials: 'omit',
        // A redirect would carry the key to another host.
        redirect: 'error',
        signal: controller.signal,
      });
      return { response, text: await response.text() };
    } catch {
      const isLate = controller.signal.aborted && !signal.aborted;
      throw new AiError(isLate ? 'timeout' : 'unreachable', provider);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abort);
    }
  }

  return async function call<Reply>(request: Call<Reply>) {
    const { response, text } = await exchange(request);
    const body = jsonOrNull(text);
    if (!response.ok) {
      const { status } = response;
      const {
        kind = KINDS_BY_STATUS[status] ?? (status >= 500 ? 'busy' : 'badRequest'),
        retryAfterSeconds = waitHintOf(response.headers),
      } = diagnose(body);
      throw new AiError(kind, provider, Math.ceil(retryAfterSeconds) || undefined);
    }
    const parsed = request.reply.safeParse(body);
    if (!parsed.success) throw new AiError('badReply', provider);
    return parsed.data;
  };
}

/** A gateway in front of a provider answers in HTML. */
function jsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
