import type { AiClient, AiKey } from './aiClient';
import { anthropic } from './anthropic';
import { gemini } from './gemini';
import type { Endpoint } from './http';
import { openAi } from './openAi';
import { PROVIDERS } from './providers';

/** Models reason before they answer. */
const TIMEOUT_MS = 60_000;

const ADAPTERS = { OPENAI: openAi, ANTHROPIC: anthropic, GEMINI: gemini };

export const adapterFor = (
  key: AiKey,
  endpoint: Endpoint = { origin: PROVIDERS[key.provider].origin, timeoutMs: TIMEOUT_MS },
): AiClient => ADAPTERS[key.provider](key, endpoint);
