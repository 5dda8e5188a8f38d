import type { Prompt } from '@fourmost/core/assistant';
import { z } from 'zod';
import { AiError, type AiClient, type AiErrorKind, type AiKey } from './aiClient';
import { createCaller, type Diagnosis, type Endpoint } from './http';

const OUTPUT_TOKENS_MAX = 16_000;
const OUT_OF_MONEY = /credit balance|API usage limits|enforced_spend_limit_reached/i;

export const messageRequest = (model: string, { system, turns, schema }: Prompt) => ({
  model,
  system,
  messages: turns.map(({ role, text }) => ({ role, content: text })),
  output_config: { format: { type: 'json_schema' as const, schema } },
  max_tokens: OUTPUT_TOKENS_MAX,
});

export const messageReply = z.object({
  stop_reason: z.string().nullable(),
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
});

export const modelsReply = z.object({
  data: z.array(
    z.object({
      id: z.string(),
      lifecycle: z.string().optional(),
      capabilities: z
        .object({ structured_outputs: z.object({ supported: z.boolean() }) })
        .nullish(),
    }),
  ),
});

const errorReply = z.object({
  error: z.object({
    message: z.string().optional(),
    details: z.object({ error_code: z.string().optional() }).nullish(),
  }),
});

/** Spent credit comes as a plain 400 or 429, which only its words tell apart. */
function diagnose(body: unknown): Diagnosis {
  const { message, details } = errorReply.safeParse(body).data?.error ?? {};
  return OUT_OF_MONEY.test(`${message} ${details?.error_code}`) ? { kind: 'noCredit' } : {};
}

const UNFINISHED: Record<string, AiErrorKind> = {
  refusal: 'refused',
  max_tokens: 'cutShort',
  model_context_window_exceeded: 'cutShort',
};

export function anthropic({ provider, model, secret }: AiKey, endpoint: Endpoint): AiClient {
  const headers = {
    'x-api-key': secret,
    'anthropic-version': '2026-10-21',
    // The danger that it names is a shared key in a public page. This one is the user's own.
    'anthropic-dangerous-direct-browser-access': 'true',
  };
  const call = createCaller(endpoint, { provider, headers, diagnose });

  return {
    async listModels(signal) {
      const { data } = await call({ path: '/v1/models?limit=1000', reply: modelsReply, signal });
      return data
        .filter(({ lifecycle }) => lifecycle !== 'retired')
        .filter(({ capabilities }) => capabilities?.structured_outputs.supported !== false)
        .map(({ id }) => id);
    },

    async complete(prompt, signal) {
      const body = messageRequest(model, prompt);
      const message = await call({ path: '/v1/messages', body, reply: messageReply, signal });
      if (message.stop_reason !== 'end_turn') {
        throw new AiError(UNFINISHED[message.stop_reason ?? ''] ?? 'badReply', provider);
      }
      return message.content.findLast(({ type }) => type === 'text')?.text ?? '';
    },
  };
}
