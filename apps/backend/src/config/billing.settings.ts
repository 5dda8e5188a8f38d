import { createPrivateKey } from 'node:crypto';
import { field } from '@fourmost/core';
import { z } from 'zod';

const privateKey = (type: 'ec' | 'rsa') =>
  z
    .string()
    .transform((pem, context) => {
      try {
        // Google's key file, and many hosts' settings forms, spell out each line break.
        return createPrivateKey(pem.replaceAll('\\n', '\n'));
      } catch {
        context.addIssue('must be a private key in PEM form');
        return z.NEVER;
      }
    })
    .refine((key) => key.asymmetricKeyType === type, `must be an ${type.toUpperCase()} key`);

export const billingSettings = z.object({
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKey('ec').optional(),
  PLAY_CLIENT_EMAIL: z.string().optional(),
  PLAY_PRIVATE_KEY: privateKey('rsa').optional(),
  /** The app's bundle identifier and package name. */
  STORE_APP_ID: z.string().default('app.fourmost'),
  /** The accounts that get Pro from a test purchase, which costs nothing. */
  STORE_SANDBOX_ACCOUNTS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((list) => list.every((item) => item.includes('@')), 'must list mail addresses')
    .pipe(z.array(field.email))
    .default([]),
});

export type BillingSettings = z.output<typeof billingSettings>;
