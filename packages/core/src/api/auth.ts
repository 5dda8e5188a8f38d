import { z } from 'zod';
import { NAME_MAX, email, line } from '../schemas/fields';
import { userFields, type User } from '../schemas/user';

export const CODE_LENGTH = 8;
export const CODE_MINUTES = 15;
const PASSWORD_MIN = 8;
/** bcrypt silently ignores whatever follows. */
const PASSWORD_MAX_BYTES = 72;
/** Room for any password in decomposed form. Normalising far longer text can take minutes. */
const TYPED_PASSWORD_MAX = 1000;

export const fitsPasswordLimit = (text: string) =>
  new TextEncoder().encode(text).length <= PASSWORD_MAX_BYTES;

const newPassword = z
  .string()
  .refine((text) => [...text].length >= PASSWORD_MIN, {
    error: 'passwordTooShort',
    params: { min: PASSWORD_MIN },
  })
  .refine(fitsPasswordLimit, 'passwordTooLong');

const code = z
  .string({ error: 'required' })
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'invalidCode');

const locale = userFields.shape.locale.optional();
const deviceName = line(NAME_MAX).optional();

export const linkRequest = z.object({ email, locale });

export const verifyRequest = z.object({
  email,
  code,
  password: newPassword.optional(),
  locale,
  deviceName,
});

export const loginRequest = z.object({
  email,
  password: z
    .string({ error: 'required' })
    .min(1, 'required')
    .max(TYPED_PASSWORD_MAX, 'passwordTooLong'),
  deviceName,
});

export type LinkRequest = z.output<typeof linkRequest>;
export type VerifyRequest = z.output<typeof verifyRequest>;
export type LoginRequest = z.output<typeof loginRequest>;

export interface SignedIn {
  token: string;
  user: User;
}

export interface SignedInDevice {
  id: string;
  name: string | null;
  lastUsedAt: string;
  isCurrent: boolean;
}
