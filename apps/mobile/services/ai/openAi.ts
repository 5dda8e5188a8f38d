import { dayOf, type Locale } from '@fourmost/core';
import type { Prompt } from '@fourmost/core/assistant';
import { z } from 'zod';
import { AiError, type AiClient, type AiErrorKind, type AiKey } from './aiClient';
import { createCaller, type Diagnosis, type Endpoint } from './http';

const OUTPUT_TOKENS_MAX = 16_000;
const OUT_OF_MONEY = /insufficient_quota|credit_balance|(spend|usage)_limit/;
/** The list says nothing of what a model can do, so its name has to. */
const CHAT_MODEL =
  /^(gpt-(?!3|4$|4-)|o\d)(?!.*(audio|realtime|live|transcribe|tts|image|search|codex))/;

export const responseRequest = (model: string, { system, turns, schema }: Prompt) => ({
  model,
  store: false,
  instructions: system,
  input: turns.map(({ role, text }) => ({ role, content: text })),
  text: { format: { type: 'json_schema' as const, name: 'reply', strict: true, schema } },
  max_output_tokens: OUTPUT_TOKENS_MAX,
});

export const transcriptionRequest = (locale: Locale) => ({
  model: 'gpt-transcribe',
  response_format: 'json' as const,
  languages: [locale],
});

export const responseReply = z.object({
  status: z.string().optional(),
  incomplete_details: z.object({ reason: z.string().optional() }).nullish(),
  error: z.object({ code: z.string() }).nullish(),
  output: z.array(
    z.object({
      type: z.string(),
      phase: z.string().nullish(),
      content: z.array(z.object({ type: z.string(), text: z.string().optional() })).nullish(),
    }),
  ),
});

export const modelsReply = z.object({
  data: z.array(
    z.object({
      id: z.string(),
      created: z.number().default(0),
      shutdown_date: z.string().nullish(),
    }),
  ),
});

export const transcriptionReply = z.object({ text: z.string() });

const errorReply = z.object({
  error: z.object({ type: z.string().nullish(), code: z.string().nullish() }),
});

function diagnose(body: unknown): Diagnosis {
  const { type, code } = errorReply.safeParse(body).data?.error ?? {};
  if (code === 'model_not_found') return { kind: 'modelGone' };
  return OUT_OF_MONEY.test(`${type} ${code}`) ? { kind: 'noCredit' } : {};
}

const UNFINISHED: Record<string, AiErrorKind> = {
  max_output_tokens: 'cutShort',
  content_filter: 'refused',
  server_error: 'busy',
  rate_limit_exceeded: 'busy',
};

function answerIn({ status, incomplete_details, error, output }: z.output<typeof responseReply>) {
  if (status !== 'completed') {
    const cause = incomplete_details?.reason ?? error?.code ?? '';
    throw new AiError(UNFINISHED[cause] ?? 'badReply', 'OPENAI');
  }
  const parts = output
    .filter(({ type, phase }) => type === 'message' && phase !== 'commentary')
    .flatMap(({ content }) => content ?? []);
  if (parts.some(({ type }) => type === 'refusal')) throw new AiError('refused', 'OPENAI');
  return parts.map(({ text }) => text).join('');
}

export function openAi({ provider, model, secret }: AiKey, endpoint: Endpoint): AiClient {
  const headers = { authorization: `Bearer ${secret}` };
  const call = createCaller(endpoint, { provider, headers, diagnose });

  return {
    async listModels(signal) {
      const { data } = await call({ path: '/v1/models', reply: modelsReply, signal });
      const today = dayOf(Date.now());
      return data
        .filter(({ id, shutdown_date: end }) => CHAT_MODEL.test(id) && (!end || end > today))
        .sort((a, b) => b.created - a.created)
        .map(({ id }) => id);
    },

    async complete(prompt, signal) {
      const body = responseRequest(model, prompt);
      return answerIn(await call({ path: '/v1/responses', body, reply: responseReply, signal }));
    },

    async transcribe({ file }, locale, signal) {
      const { languages, ...fields } = transcriptionRequest(locale);
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      for (const language of languages) body.append('languages[]', language);
      body.append('file', file);
      const path = '/v1/audio/transcriptions';
      return (await call({ path, body, reply: transcriptionReply, signal })).text;
    },
  };
}
