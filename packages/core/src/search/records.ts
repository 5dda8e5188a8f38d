import type { Activity, Contact, Note, Project, Step, Task } from '../schemas/entities';
import { createMatcher } from './matcher';

export const matchTasks = createMatcher<Task>(({ title, notes, delegateTo }) => [
  title,
  notes,
  delegateTo,
]);

export const matchSteps = createMatcher<Step>(({ title }) => [title]);

export const matchProjects = createMatcher<Project>(({ name }) => [name]);

export const matchNotes = createMatcher<Note>(({ body }) => [/\S.*/.exec(body)?.[0] ?? '', body]);

export const matchActivities = createMatcher<Activity>(({ summary }) => [summary]);

/** Without its spaces, and as it is dialled at home, with a zero for a code of two or three digits. */
function spellingsOf(phone: string) {
  const digits = phone.replace(/[^\d+]/g, '');
  return digits.startsWith('+') ? [digits, `0${digits.slice(3)}`, `0${digits.slice(4)}`] : [digits];
}

export const matchContacts = createMatcher<Contact>(({ name, company, email, phone }) => [
  name,
  company,
  email,
  phone,
  ...spellingsOf(phone ?? ''),
]);
