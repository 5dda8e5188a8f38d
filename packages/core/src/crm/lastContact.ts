import { compareText } from '../matrix/order';
import type { Activity, Contact } from '../schemas/entities';
import { addDays, type Day } from '../time/days';

/** When each contact was last called, met or written to. A note, or a later day's meeting, is neither. */
export function lastContacts(activities: readonly Activity[], today: Day) {
  const tomorrow = new Date(`${addDays(today, 1)}T00:00:00`).toISOString();
  const latest = new Map<string, string>();
  for (const { contactId, kind, occurredAt } of activities) {
    if (kind === 'NOTE' || occurredAt >= tomorrow) continue;
    if (occurredAt > (latest.get(contactId) ?? '')) latest.set(contactId, occurredAt);
  }
  return latest;
}

/** Those never contacted go last, or an imported address book would bury everyone else. */
export function byLongestSilence(
  contacts: readonly Contact[],
  latest: ReadonlyMap<string, string>,
) {
  const lastOf = ({ id }: Contact) => latest.get(id) ?? '';
  return contacts
    .filter(lastOf)
    .sort((a, b) => compareText(lastOf(a), lastOf(b)))
    .concat(contacts.filter((contact) => !lastOf(contact)));
}
