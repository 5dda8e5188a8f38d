import type { Contact, Note, Project, Step, Task } from '../schemas/entities';
import { createMatcher } from './matcher';

export const matchTasks = createMatcher<Task>(({ title, notes, delegateTo }) => [
  title,
  notes,
  delegateTo,
]);

export const matchSteps = createMatcher<Step>(({ title }) => [title]);

export const matchProjects = createMatcher<Project>(({ name }) => [name]);

export const matchNotes = createMatcher<Note>(({ body }) => [/\S.*/.exec(body)?.[0] ?? '', body]);

/** A number is found as it was written, and without its spaces. */
export const matchContacts = createMatcher<Contact>(({ name, company, email, phone }) => [
  name,
  company,
  email,
  phone,
  phone?.replace(/[^\d+]/g, ''),
]);
