import { EMAIL } from './emails';
import { OTHER_FIGURE } from './figures';
import { ODD_PHONE, PHONE } from './phones';
import { isAsLongAsPhone, SPELLED_NUMBER } from './spelledNumbers';

const PLACEHOLDER = /\[(?:phone|email) \d+\]/gi;

/** Swaps phone numbers and email addresses for placeholders, and back, within one request. */
export function createMask() {
  const placeholders = new Map<string, string>();
  const originals = new Map<string, string>();

  const hiding = (kind: 'phone' | 'email') => (original: string) => {
    const placeholder = placeholders.get(original) ?? `[${kind} ${placeholders.size + 1}]`;
    placeholders.set(original, placeholder);
    originals.set(placeholder, original);
    return placeholder;
  };

  const hidePhones = (text: string) =>
    text
      .replace(PHONE, hiding('phone'))
      .replace(ODD_PHONE, hiding('phone'))
      .replace(SPELLED_NUMBER, (words) =>
        isAsLongAsPhone(words) ? hiding('phone')(words) : words,
      );

  return {
    hide: (text: string) =>
      text
        // The user's own "[phone 1]" must not come back as somebody's number.
        .replace(PLACEHOLDER, hiding('phone'))
        .replace(EMAIL, hiding('email'))
        .split(OTHER_FIGURE)
        .map((part, index) => (index % 2 ? part : hidePhones(part)))
        .join(''),
    reveal: (text: string) =>
      text.replace(PLACEHOLDER, (found) => originals.get(found.toLowerCase()) ?? found),
  };
}

export type Mask = ReturnType<typeof createMask>;
