import { z } from 'zod';

const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

/** Who signs the phone apps. Without these the sign-in mail's link opens in the browser. */
export const appLinkSettings = z.object({
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be ten capitals and digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim().toUpperCase()))
    .refine((list) => list.every((entry) => FINGERPRINT.test(entry)), 'must be like 14:6D:…:E5')
    .optional(),
});
