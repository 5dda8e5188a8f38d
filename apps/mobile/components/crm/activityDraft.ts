import { activityFields, dayOf, field, taskFields, type Activity } from '@fourmost/core';
import { format } from 'date-fns/format';
import { z } from 'zod';

const followUpDraft = taskFields.pick({
  title: true,
  dueDate: true,
  important: true,
  urgent: true,
});
export type FollowUpDraft = z.output<typeof followUpDraft>;

export const activityDraft = activityFields.pick({ kind: true, summary: true }).extend({
  day: field.day,
  time: z.iso.time({ precision: -1, error: 'required' }),
  followUp: followUpDraft.nullable(),
});
export type ActivityDraft = z.output<typeof activityDraft>;

export type Logged = Pick<Activity, 'kind' | 'summary' | 'occurredAt'>;

export const draftOf = ({ kind, summary, occurredAt }: Logged): ActivityDraft => ({
  kind,
  summary,
  day: dayOf(occurredAt),
  time: format(occurredAt, 'HH:mm'),
  followUp: null,
});

/** A time that was left alone keeps its instant: the form shows neither seconds nor zone. */
export function loggedFrom({ kind, summary, day, time }: ActivityDraft, before: Logged): Logged {
  const shown = draftOf(before);
  const isMoved = day !== shown.day || time !== shown.time;
  return {
    kind,
    summary,
    occurredAt: isMoved ? new Date(`${day}T${time}:00`).toISOString() : before.occurredAt,
  };
}
