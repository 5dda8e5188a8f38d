export const PROVIDER_IDS = ['OPENAI', 'ANTHROPIC', 'GEMINI'] as const;
export type Provider = (typeof PROVIDER_IDS)[number];

interface ProviderFacts {
  name: string;
  origin: string;
  transcribes: boolean;
  /** A new key starts with the first of these that the provider lists. */
  preferredModels: readonly [string, ...string[]];
}

export const PROVIDERS: Record<Provider, ProviderFacts> = {
  OPENAI: {
    name: 'OpenAI',
    origin: 'https://api.openai.com',
    transcribes: true,
    preferredModels: ['gpt-6-luna', 'gpt-5.6-luna', 'gpt-5.4-mini'],
  },
  ANTHROPIC: {
    name: 'Anthropic',
    origin: 'https://api.anthropic.com',
    transcribes: false,
    preferredModels: ['claude-haiku-5-5', 'claude-sonnet-5-6', 'claude-haiku-4-5'],
  },
  GEMINI: {
    name: 'Google Gemini',
    origin: 'https://generativelanguage.googleapis.com',
    transcribes: true,
    preferredModels: ['gemini-flash-latest', 'gemini-helium', 'gemini-flash-lite-latest'],
  },
};
