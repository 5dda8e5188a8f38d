import type { KeyValueStore } from '@fourmost/sync';
import { z } from 'zod';
import { userScope } from '../storage/scope';
import { storedValue } from '../storage/storedValue';
import { PROVIDER_IDS } from './providers';

const provider = z.enum(PROVIDER_IDS);

const keyRingSchema = z.object({
  /** The one that the assistant asks. */
  provider: provider.nullable(),
  /** No key is kept without the consent to send to its provider. */
  keys: z.partialRecord(
    provider,
    z.object({ model: z.string(), secret: z.string(), consentedAt: z.string() }),
  ),
});

export type KeyRing = z.output<typeof keyRingSchema>;

export const savedKeyRing = (secrets: KeyValueStore, userId: string) =>
  storedValue(userScope(secrets, userId), 'aiKeys', keyRingSchema);
