import type { AccountData } from '../../export/backup';
import { valuesOf, type Entity, type Values } from '../../schemas/entities';
import { fitTitle } from '../../schemas/fitTitle';

/** The same text for values that differ only in case and spacing. */
export const likeness = (...values: unknown[]) =>
  values
    .map((value) => String(value ?? '').trim())
    .join('\0')
    .replace(/\s\s+|[^\S ]/g, ' ')
    .normalize()
    .toLowerCase();

/** What the preview calls a record. */
export const nameOf = ({ title, name, summary, body, payload }: Values): string =>
  payload
    ? nameOf(payload as Values)
    : fitTitle(String(title ?? name ?? summary ?? body ?? '')).title;

/** What makes two records the same thing although their ids differ. */
const TRAITS = {
  project: ({ name }: Values) => [name],
  contact: ({ name, email, phone, company }: Values) => [
    name,
    email ?? (String(phone).replace(/\D/g, '') || company),
  ],
  task: ({ title, notes, dueDate, status, projectId }: Values) => [
    title,
    notes,
    dueDate,
    status,
    projectId,
  ],
  step: ({ taskId, title }: Values) => [taskId, title],
  activity: ({ contactId, kind, summary }: Values) => [contactId, kind, summary],
};

const hasTraits = (entity: string): entity is keyof typeof TRAITS => entity in TRAITS;

/**
 * Finds the account's own twin of a record in a file, such as the task that it was exported from.
 * A record is the twin of one at most, and of none if the file has it under its own id.
 */
export function twinFinder(account: AccountData, idsInFile: ReadonlySet<string>) {
  const unmatched = new Map<string, string[]>();
  const keyOf = (entity: keyof typeof TRAITS, values: Values) =>
    likeness(entity, ...TRAITS[entity](values));
  for (const entity of Object.keys(TRAITS).filter(hasTraits)) {
    for (const record of account[entity]) {
      if (idsInFile.has(record.id)) continue;
      const key = keyOf(entity, valuesOf(record));
      if (!unmatched.get(key)?.push(record.id)) unmatched.set(key, [record.id]);
    }
  }
  return (entity: Entity, fields: Values) =>
    hasTraits(entity) && unmatched.size > 0
      ? unmatched.get(keyOf(entity, fields))?.pop()
      : undefined;
}
