import { createHash } from 'node:crypto';

/** For secrets too long to guess, and for keys that should not spell out an address. */
export const digest = (text: string) => createHash('sha256').update(text).digest('base64url');
