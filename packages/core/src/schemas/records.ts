import { z } from 'zod';
import { LIMITED_QUADRANTS, QUADRANTS } from '../matrix/quadrants';
import {
  NAME_MAX,
  NOTES_MAX,
  TITLE_MAX,
  day,
  email,
  id,
  instant,
  line,
  list,
  longText,
  orBlank,
  requiredLine,
  wholeNumber,
} from './fields';
import { userFields } from './user';

export const repeatRule = z.object({
  unit: z.enum(['day', 'week', 'month', 'year']),
  interval: wholeNumber(1, 999),
  /** For weeks: 1 is Monday and 7 is Sunday. Empty means the weekday that it counts from. */
  weekdays: list(wholeNumber(1, 7), 7),
  /** For months and years: the day to return to after a shorter month. */
  monthDay: wholeNumber(1, 31).nullable(),
  from: z.enum(['due', 'completion']),
  waitInLater: z.boolean(),
});
export type RepeatRule = z.output<typeof repeatRule>;

export const taskFields = z.object({
  title: requiredLine(TITLE_MAX),
  notes: orBlank(longText(NOTES_MAX)),
  important: z.boolean(),
  urgent: z.boolean(),
  status: z.enum(['OPEN', 'DONE', 'ARCHIVED']),
  completedAt: instant.nullable(),
  dueDate: orBlank(day),
  delegateTo: orBlank(line(NAME_MAX)),
  projectId: id.nullable(),
  contactId: id.nullable(),
  sourceRef: orBlank(line(4000)),
  lastReviewedAt: instant.nullable(),
  /** The full quadrant that a task in Later was meant for. */
  waitingFor: z.enum(LIMITED_QUADRANTS).nullable(),
  repeat: repeatRule.nullable(),
});

export const stepFields = z.object({
  taskId: id,
  title: requiredLine(TITLE_MAX),
  done: z.boolean(),
  position: wholeNumber(0, 1_000_000),
});

export const projectFields = z.object({
  name: requiredLine(NAME_MAX),
  status: z.enum(['ACTIVE', 'CLOSED']),
});

const noteFields = z.object({
  projectId: id.nullable(),
  body: longText(NOTES_MAX),
  /** The task or note whose text this one lost to. */
  conflictOf: id.nullable(),
});

export const contactFields = z.object({
  name: requiredLine(TITLE_MAX),
  company: orBlank(line(TITLE_MAX)),
  email: orBlank(email),
  phone: orBlank(line(NAME_MAX)),
});

export const activityFields = z.object({
  contactId: id,
  kind: z.enum(['CALL', 'MEETING', 'EMAIL', 'NOTE']),
  summary: longText(10_000).trim().min(1, 'required'),
  occurredAt: instant,
});

export const suggestionFields = z.object({
  origin: z.enum(['CHAT', 'REVIEW', 'VOICE']),
  action: z.enum(['CREATE', 'MOVE', 'RESCHEDULE', 'COMPLETE', 'ARCHIVE']),
  taskId: id.nullable(),
  payload: taskFields
    .pick({ title: true, notes: true, dueDate: true })
    .extend({
      quadrant: z.enum(QUADRANTS),
      reason: longText(1000),
      /** The task as it was when this was proposed, so that the card still reads true later. */
      before: z.object({ quadrant: z.enum(QUADRANTS), dueDate: day.nullable() }),
    })
    .partial(),
  state: z.enum(['PROPOSED', 'APPROVED', 'REJECTED', 'FAILED']),
  /** Why a FAILED suggestion could not be applied: an error code, with the count if it was full. */
  failure: z
    .object({
      code: line(40),
      full: z
        .object({ quadrant: z.enum(LIMITED_QUADRANTS), count: z.int(), limit: z.int() })
        .optional(),
    })
    .nullable(),
});

export const SCHEMAS = {
  user: userFields,
  project: projectFields,
  contact: contactFields,
  task: taskFields,
  step: stepFields,
  note: noteFields,
  activity: activityFields,
  suggestion: suggestionFields,
};
