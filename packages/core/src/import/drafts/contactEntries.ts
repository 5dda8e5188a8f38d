import { deriveId } from '../../edits/deriveId';
import { creating } from '../../edits/intents';
import { NAME_MAX, TITLE_MAX, email as emailField } from '../../schemas/fields';
import { likeness } from '../plan/likeness';
import type { Entry, Reading, Skip } from '../reading';
import type { Work } from '../work';
import { shortened } from './shortened';

const SUMMARY_MAX = 10_000;
/** A spreadsheet saves a long number as 3.58401E+11, and its last digits are gone. */
const ROUNDED_NUMBER = /\dE\+\d+$/i;
/** Apple's address book wraps a pasted number in these. */
const DIRECTION_MARKS = /[\u200E\u200F\u202A-\u202E]/g;

/** A contact as a file has it. The preferred address and number come first. */
export interface ContactDraft {
  row: number;
  name: string;
  company: string;
  emails: string[];
  phones: string[];
  notes: string[];
}

/** Also as mail programs copy it: "Aino <aino@example.com>", "mailto:aino@example.com". */
const addressIn = (text: string) =>
  emailField.safeParse(/<([^<>]+)>/.exec(text)?.[1] ?? text.replace(/^mailto:/i, '')).data;

/** A contact has one address and one number. Any others go on its timeline, with its notes. */
export function* contactEntries(
  drafts: readonly ContactDraft[],
  leftOut: readonly Skip[],
  now: number,
): Work<Reading> {
  const occurredAt = new Date(now).toISOString();
  const entries = new Map<string, Entry>();
  const skipped = [...leftOut];

  for (const { row, ...draft } of drafts) {
    yield;
    const fit = (text: string, max: number) =>
      shortened(text.replace(/\s+/g, ' '), max, row, skipped);
    const addresses = draft.emails.map(addressIn);
    const invalid = draft.emails.filter((_, index) => !addresses[index]);
    const [email = null, ...otherEmails] = new Set(addresses.filter(Boolean));
    const numbers = draft.phones.map((text) => text.replace(DIRECTION_MARKS, '').trim());
    const rounded = numbers.filter((text) => ROUNDED_NUMBER.test(text));
    const [phone = '', ...otherPhones] = new Set(
      numbers.filter((text) => !ROUNDED_NUMBER.test(text)),
    );
    const name = draft.name || draft.company || email || phone;
    const rest = [...draft.notes, ...otherEmails, ...invalid, ...otherPhones, ...rounded].join(
      '\n',
    );
    if (!name) {
      skipped.push({ row, reason: 'noName', text: rest });
      continue;
    }

    const id = deriveId('imported-contact', likeness(name, draft.company, email, phone));
    const fields = {
      name: fit(name, TITLE_MAX),
      company: fit(draft.company, TITLE_MAX) || null,
      email,
      phone: fit(phone, NAME_MAX) || null,
    };
    if (entries.has(id)) skipped.push({ row, reason: 'duplicate', text: name });
    else entries.set(id, { row, intent: creating('contact', id, fields) });

    for (const text of invalid) skipped.push({ row, reason: 'email', text });
    for (const text of rounded) skipped.push({ row, reason: 'phone', text });
    if (!rest) continue;
    const summary = shortened(rest, SUMMARY_MAX, row, skipped);
    const note = creating('activity', deriveId('imported-note', id, summary), {
      contactId: id,
      kind: 'NOTE',
      summary,
      occurredAt,
    });
    entries.set(note.id, { row, intent: note });
  }
  return { entries: [...entries.values()], skipped };
}
