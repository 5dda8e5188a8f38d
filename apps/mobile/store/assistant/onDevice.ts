import { z } from 'zod';
import { PROVIDER_IDS } from '../../services/ai/providers';
import { userScope } from '../../services/storage/scope';
import { storedValue } from '../../services/storage/storedValue';
import type { AppThunk } from '../thunk';
import { userIdOf } from './keys';

const sentRequest = z.object({
  provider: z.enum(PROVIDER_IDS),
  model: z.string(),
  sentAt: z.string(),
  system: z.string(),
  turns: z.array(z.object({ text: z.string() })),
});
export type SentRequest = z.output<typeof sentRequest>;

const chatEntry = z.object({
  id: z.string(),
  question: z.string(),
  reply: z.string(),
  suggestionIds: z.array(z.string()),
});
export type ChatEntry = z.output<typeof chatEntry>;

const onDevice =
  <T>(key: string, schema: z.ZodType<T>): AppThunk<ReturnType<typeof storedValue<T>>> =>
  (_dispatch, _getState, runtime) =>
    storedValue(userScope(runtime.services.storage, userIdOf(runtime)), key, schema);

export const savedLastRequest = () => onDevice('aiRequest', sentRequest);
export const savedChat = () => onDevice('aiChat', z.array(chatEntry));
