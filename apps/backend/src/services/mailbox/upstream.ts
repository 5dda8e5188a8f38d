import { providerRefusal, type ProviderReason } from '@fourmost/core/mailbox';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

/** For all the calls that one request makes. The app itself gives up at 30 seconds. */
const DEADLINE_MS = 14_000;
const MAX_PAGES = 8;
const MAX_RETRY_AFTER_SECONDS = 3600;

const http = axios.create({
  validateStatus: () => true,
  maxRedirects: 0,
  maxContentLength: 5_000_000,
  // Google takes a list as `key=a&key=b`.
  paramsSerializer: { indexes: null },
});

export type Answer = AxiosResponse<unknown>;
type Explain = (answer: Answer) => ProviderReason;

/** A text that providers leave out or send as null when it is empty. */
export const optionalText = z.string().trim().catch('');

/** axios's own error holds the request, token and all, so it goes no further than here. */
export const send = (config: AxiosRequestConfig): Promise<Answer> =>
  http.request({ signal: AbortSignal.timeout(DEADLINE_MS), ...config }).catch(() => {
    throw providerRefusal('unavailable');
  });

export function bodyOf<T>(answer: Answer, schema: z.ZodType<T>, explain: Explain) {
  if (answer.status !== 200) {
    const wait = Math.min(Number(answer.headers['retry-after']), MAX_RETRY_AFTER_SECONDS);
    const reason = answer.status === 429 ? 'busy' : explain(answer);
    throw providerRefusal(reason, wait > 0 ? Math.ceil(wait) : undefined);
  }
  const parsed = schema.safeParse(answer.data);
  if (!parsed.success) throw providerRefusal('unavailable');
  return parsed.data;
}

/** Calls one provider's API as one user, under one deadline. */
export function apiReader(accessToken: string, explain: Explain, extraHeaders = {}) {
  const signal = AbortSignal.timeout(DEADLINE_MS);
  const headers = { ...extraHeaders, Authorization: `Bearer ${accessToken}` };
  const get = (url: string, params?: object) => send({ url, params, headers, signal });
  const read = async <T>(schema: z.ZodType<T>, url: string, params?: object) =>
    bodyOf(await get(url, params), schema, explain);
  return { get, read };
}

/** A page can be empty and still lead on to more. */
export async function gatherPages<T>(
  readPage: (next?: string) => Promise<{ items: T[]; next?: string }>,
  wanted = Infinity,
) {
  const gathered: T[] = [];
  let next: string | undefined;
  for (let count = 0; count < MAX_PAGES && gathered.length < wanted; count++) {
    const page = await readPage(next);
    gathered.push(...page.items);
    next = page.next;
    if (!next) break;
  }
  return gathered.slice(0, wanted);
}

/** One item that cannot be read does not cost the rest. */
export const readable = <T>(items: unknown[], schema: z.ZodType<T>) =>
  items.flatMap((item) => schema.safeParse(item).data ?? []) as T[];
