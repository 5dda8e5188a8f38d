import type { User } from '@fourmost/core';
import type { ConnectAi } from '@fourmost/mobile/services/ai/aiClient';
import { savedKeyRing } from '@fourmost/mobile/services/ai/keyRing';
import { PROVIDERS } from '@fourmost/mobile/services/ai/providers';
import type { Services } from '@fourmost/mobile/services/createServices';

export const DEMO_KEYS = { accepted: 'demo-key', rejected: 'demo-rejected' };

/** The two demo keys reach the fake. Any other key reaches its real provider. */
export const withDemoKeys =
  (connectReal: ConnectAi): ConnectAi =>
  async (key) => {
    if (!Object.values(DEMO_KEYS).includes(key.secret)) return connectReal(key);
    const { fakeAiClient, rejectingAiClient } = await import('../../test/fakes/ai');
    return key.secret === DEMO_KEYS.accepted ? fakeAiClient(key) : rejectingAiClient(key);
  };

export async function saveDemoKey({ secrets }: Pick<Services, 'secrets'>, user: User) {
  const [model] = PROVIDERS.OPENAI.preferredModels;
  const key = { model, secret: DEMO_KEYS.accepted, consentedAt: new Date().toISOString() };
  await savedKeyRing(secrets, user.id).write({ provider: 'OPENAI', keys: { OPENAI: key } });
}
