const NUMBER = /(\+?[\s(]*\d[\d\s()./\u2010-\u2015-]*)(?:,?\s*(?:x|ext\.?)\s*(\d+))?/i;

/** The link that dials a number as people write it, or null if the text holds none. */
export function callLink(phone: string) {
  const [, number, extension] = NUMBER.exec(phone) ?? [];
  if (!number) return null;
  // The zero of "+46 (0)70" is dialled only without the country code.
  const digits = number.replace(/(\d\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return `tel:${digits}${extension ? `,${extension}` : ''}`;
}

/** Escaped, so that a `?` in an address cannot add a header to the mail. */
export const mailLink = (email: string) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
