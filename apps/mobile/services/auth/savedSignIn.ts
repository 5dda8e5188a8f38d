import { userFields } from '@fourmost/core';
import type { KeyValueStore } from '@fourmost/sync';
import { z } from 'zod';
import { storedValue } from '../storage/storedValue';

const signedIn = z.object({
  token: z.string(),
  user: userFields.extend({
    id: z.string(),
    email: z.string(),
    isPro: z.boolean(),
    proUntil: z.string().nullable(),
    createdAt: z.string(),
    updatedAt: z.string(),
  }),
});

/** Who is signed in on this device. */
export const savedSignIn = (secrets: KeyValueStore) => storedValue(secrets, 'signIn', signedIn);
