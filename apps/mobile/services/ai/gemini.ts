import type { Prompt } from '@fourmost/core/assistant';
import { z } from 'zod';
import { AiError, type AiClient, type AiErrorKind, type AiKey, type Speech } from './aiClient';
import { diagnose } from './geminiErrors';
import { createCaller, type Endpoint } from './http';

const CHAT_MODEL = /^gemini-(?!.*(audio|live|transcribe|tts|image|embedding|robotics|computer))/;

export const contentRequest = ({ system, turns, schema }: Prompt) => ({
  store: false,
  systemInstruction: { parts: [{ text: system }] },
  contents: turns.map(({ role, text }) => ({
    role: role === 'user' ? 'user' : 'model',
    parts: [{ text }],
  })),
  generationConfig: { responseMimeType: 'application/json', responseJsonSchema: schema },
});

/** Speech goes through Interactions, the only route that is documented to take m4a and WebM. */
export const interactionRequest = (mimeType: Speech['mimeType'], data: string) => ({
  model: 'gemini-transcribe-1',
  store: false,
  input: [{ type: 'audio' as const, mime_type: mimeType, data }],
});

const part = z.object({ text: z.string().optional(), thought: z.boolean().optional() });
const candidate = z.object({
  finishReason: z.string().optional(),
  content: z.object({ parts: z.array(part).default([]) }).optional(),
});

export const contentReply = z.object({
  candidates: z.array(candidate).default([]),
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
});

const step = z.object({
  type: z.string(),
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })).default([]),
});

export const interactionReply = z.object({ status: z.string(), steps: z.array(step).default([]) });

const modelsReply = z.object({
  models: z
    .array(
      z.object({ name: z.string(), supportedGenerationMethods: z.array(z.string()).default([]) }),
    )
    .default([]),
  nextPageToken: z.string().optional(),
});

/** Any other reason names a filter. */
const UNFINISHED: Record<string, AiErrorKind> = {
  MAX_TOKENS: 'cutShort',
  CONTINUATION: 'cutShort',
  OTHER: 'badReply',
};

function answerIn({ candidates: [first], promptFeedback }: z.output<typeof contentReply>) {
  if (!first) throw new AiError(promptFeedback?.blockReason ? 'refused' : 'badReply', 'GEMINI');
  const { finishReason = 'OTHER', content } = first;
  if (finishReason !== 'STOP') throw new AiError(UNFINISHED[finishReason] ?? 'refused', 'GEMINI');
  return (content?.parts ?? []).map(({ text, thought }) => (thought ? '' : text)).join('');
}

export function gemini({ provider, model, secret }: AiKey, endpoint: Endpoint): AiClient {
  const headers = { 'x-goog-api-key': secret };
  const call = createCaller(endpoint, { provider, headers, diagnose });

  async function listModels(signal: AbortSignal, pageToken?: string): Promise<string[]> {
    const query = new URLSearchParams({ pageSize: '200', ...(pageToken && { pageToken }) });
    const page = await call({ path: `/v1beta/models?${query}`, reply: modelsReply, signal });
    const ids = page.models
      .filter((listed) => listed.supportedGenerationMethods.includes('generateContent'))
      .map(({ name }) => name.replace('models/', ''))
      .filter((id) => CHAT_MODEL.test(id));
    return page.nextPageToken ? [...ids, ...(await listModels(signal, page.nextPageToken))] : ids;
  }

  return {
    listModels,

    async complete(prompt, signal) {
      const path = `/v1beta/models/${encodeURIComponent(model)}:generateContent`;
      const body = contentRequest(prompt);
      return answerIn(await call({ path, body, reply: contentReply, signal }));
    },

    async transcribe(speech, _locale, signal) {
      const body = interactionRequest(speech.mimeType, await speech.base64());
      const path = '/v1beta/interactions';
      const { status, steps } = await call({ path, body, reply: interactionReply, signal });
      if (status !== 'completed') throw new AiError('badReply', provider);
      return steps
        .filter(({ type }) => type === 'model_output')
        .flatMap(({ content }) => content.map(({ text }) => text))
        .join('');
    },
  };
}
