import { AiError, type AiClient, type AiKey } from '@fourmost/mobile/services/ai/aiClient';
import { PROVIDERS } from '@fourmost/mobile/services/ai/providers';
import { answerChat } from './chat';
import { readRequest } from './request';
import { answerReview } from './review';
import { answerVoice } from './voice';

export const FAKE_TRANSCRIPT = 'Call Anna on 040 123 4567 tomorrow, and move Call supplier to Plan';

const ANSWERERS = { CHAT: answerChat, REVIEW: answerReview, VOICE: answerVoice };

/** Answers in English, by a few rules, from nothing but the text that it is sent. */
export const fakeAiClient = ({ provider }: AiKey): AiClient => ({
  listModels: async () => [...PROVIDERS[provider].preferredModels],
  async complete(prompt) {
    const request = readRequest(prompt);
    const answer = request ? ANSWERERS[request.mode](request) : { reply: 'OK' };
    return JSON.stringify({ reply: '', comments: [], suggestions: [], ...answer });
  },
  transcribe: async ({ file }) => (file.size > 0 ? FAKE_TRANSCRIPT : ''),
});

export function rejectingAiClient({ provider }: AiKey): AiClient {
  const reject = () => Promise.reject(new AiError('keyRejected', provider));
  return { listModels: reject, complete: reject, transcribe: reject };
}
