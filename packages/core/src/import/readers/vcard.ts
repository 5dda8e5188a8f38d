import { decode } from 'quoted-printable';
import VCard from 'vcf';
import { contactEntries, type ContactDraft } from '../drafts/contactEntries';
import type { Reading, ReadOptions, Skip } from '../reading';
import type { Work } from '../work';

/** What a user would miss. The rest of a card is bookkeeping. */
const LEFT_OUT = ['adr', 'bday', 'anniversary', 'nickname', 'photo', 'title', 'role', 'url'];
const LATIN_1 = /^(iso-8859-1|windows-1252|us-ascii)$/i;
/** Version 2.1 continues an encoded line with a final "=", which the parser does not know. */
const ENCODED_LINES = /^[^:\n]*QUOTED-PRINTABLE[^:\n]*:(.*= *\n(?!END:VCARD))+/gim;

export const splitCards = (text: string) =>
  text.split(/^\uFEFF?(?=BEGIN:VCARD)/im).filter((card) => /^BEGIN:VCARD/i.test(card));

function parseCard(text: string) {
  const lines = text.replace(ENCODED_LINES, (encoded) => encoded.replace(/= *\n/g, ''));
  return new VCard().parse(lines.replaceAll('\n', '\r\n'));
}

/** Throws if the bytes are not in the character set that the property names. */
const decoded = (value: string, charset = 'utf-8') =>
  value.replace(/[ -~]+/g, (ascii) => {
    const bytes = decode(ascii).replaceAll('\r\n', '\n');
    // Outlook's bytes are their own code points, and a phone's decoder knows only UTF-8.
    if (LATIN_1.test(charset) && !/[\x80-\x9f]/.test(bytes)) return bytes;
    return new TextDecoder(charset, { fatal: true }).decode(
      Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)),
    );
  });

const unescaped = (text = '') =>
  text.replace(/\\([n,;:\\])/gi, (_, mark: string) => (/n/i.test(mark) ? '\n' : mark)).trim();

const partsOf = (text = '') => text.split(/(?<!\\);/).map(unescaped);

const preference = (labels: string) =>
  /fax/i.test(labels) ? -1 : 2 * Number(/pref/i.test(labels)) + Number(/cell/i.test(labels));

function draftOf(card: VCard, row: number, skipped: Skip[]): ContactDraft {
  const values = (name: string) =>
    [card.data[name] ?? []]
      .flat()
      .filter((property) => !property.isEmpty())
      .map((property) => {
        const [, parameters] = property.toJSON();
        return {
          value: property.valueOf(),
          charset: parameters.charset,
          labels: JSON.stringify(parameters),
        };
      })
      .sort((a, b) => preference(b.labels) - preference(a.labels))
      .flatMap(({ value, charset, labels }) => {
        try {
          return /quoted-printable/i.test(labels) ? decoded(value, charset?.toString()) : value;
        } catch {
          skipped.push({ row, reason: 'unreadable', text: name.toUpperCase() });
          return [];
        }
      });
  const texts = (name: string) => values(name).map(unescaped).filter(Boolean);
  const [last, first, middle] = partsOf(values('n')[0]);

  return {
    row,
    name: texts('fn')[0] ?? [first, middle, last].filter(Boolean).join(' '),
    company: partsOf(values('org')[0])[0] ?? '',
    emails: texts('email'),
    phones: texts('tel').map((phone) => phone.replace(/^tel:/i, '')),
    notes: texts('note'),
  };
}

export function* readVCards(cards: readonly string[], { now }: ReadOptions): Work<Reading> {
  const skipped: Skip[] = [];
  const leftOut = new Set<string>();
  const drafts: ContactDraft[] = [];
  for (const [index, text] of cards.entries()) {
    yield;
    try {
      const card = parseCard(text);
      for (const name of LEFT_OUT) if (card.data[name]) leftOut.add(name.toUpperCase());
      drafts.push(draftOf(card, index + 1, skipped));
    } catch {
      skipped.push({
        row: index + 1,
        reason: 'unreadable',
        text: /^FN:(.*)/im.exec(text)?.[1] ?? 'VCARD',
      });
    }
  }
  for (const text of leftOut) skipped.push({ row: null, reason: 'field', text });
  return yield* contactEntries(drafts, skipped, now);
}
