import type { Provider } from '@fourmost/mobile/services/ai/providers';

const openAiMessage = (text: string, phase?: string) => ({
  type: 'message',
  role: 'assistant',
  phase,
  content: [{ type: 'output_text', text, annotations: [] }],
});

/** Each provider's body for a finished answer, with the thinking that comes before it. */
export const ANSWERS: Record<Provider, (text: string) => object> = {
  OPENAI: (text) => ({
    status: 'completed',
    error: null,
    incomplete_details: null,
    output: [
      { type: 'reasoning', summary: [] },
      openAiMessage('Let me look.', 'commentary'),
      openAiMessage(text, 'final_answer'),
    ],
  }),
  ANTHROPIC: (text) => ({
    stop_reason: 'end_turn',
    content: [
      { type: 'thinking', thinking: '' },
      { type: 'text', text: 'Let me look.' },
      { type: 'text', text },
    ],
  }),
  GEMINI: (text) => ({
    candidates: [
      {
        finishReason: 'STOP',
        content: { role: 'model', parts: [{ text: 'Let me look.', thought: true }, { text }] },
      },
    ],
  }),
};

export const openAiError = (code: string | null, type = 'invalid_request_error') => ({
  error: { message: 'No.', type, code, param: null },
});

export const anthropicError = (type: string, more = {}) => ({
  type: 'error',
  error: { type, message: 'No.', ...more },
  request_id: 'req_1',
});

export const geminiError = (code: number, status: string, ...details: object[]) => ({
  error: { code, message: 'No.', status, details },
});
