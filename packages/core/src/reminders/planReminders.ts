import { QUADRANTS, type Quadrant } from '../matrix/quadrants';
import { countOlder } from '../review/batches';
import type { Task } from '../schemas/entities';
import { addDays, dateOf, dayOf, mondayOf, type Day } from '../time/days';

/** iOS keeps only this many pending notifications. */
const MOST_PENDING = 64;
/** An app that has not been opened for this long stops asking for a review. */
const REVIEW_WEEKS = 4;
const LISTED_TITLES = 4;

export interface Reminder {
  id: string;
  /** In milliseconds, for the time zone that the device was in when this was planned. */
  at: number;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

export interface ReminderChoices {
  dueReminders: boolean;
  reviewReminder: boolean;
  reminderHour: number;
  /** A notification shows on the lock screen, so without this it names no task. */
  lockScreenTitles: boolean;
}

export interface ReminderTexts {
  quadrant(quadrant: Quadrant): string;
  dueCount(count: number): string;
  dueIn(quadrant: string): string;
  more(count: number): string;
  review: { title: string; body: string };
}

/** Each list is in the order of `compareOpenTasks`. */
type OpenTasks = Record<Quadrant, readonly Task[]>;

/** After its waiting tasks a list runs by date, so most of a long one need not be read. */
function upcomingIn(tasks: readonly Task[], firstDay: Day) {
  const upcoming: [Day, Task][] = [];
  const days = new Set<Day>();
  for (const task of tasks) {
    const { dueDate, waitingFor } = task;
    if (!waitingFor && (!dueDate || days.size > MOST_PENDING)) break;
    if (!dueDate || dueDate < firstDay) continue;
    if (!waitingFor) days.add(dueDate);
    upcoming.push([dueDate, task]);
  }
  return upcoming;
}

function dueFrom(firstDay: Day, open: OpenTasks) {
  const byDay = new Map<Day, Task[]>();
  for (const [day, task] of QUADRANTS.flatMap((id) => upcomingIn(open[id], firstDay))) {
    const sameDay = byDay.get(day);
    if (sameDay) sameDay.push(task);
    else byDay.set(day, [task]);
  }
  return [...byDay].sort(([a], [b]) => (a < b ? -1 : 1));
}

function messageAbout(tasks: readonly Task[], showsTitles: boolean, texts: ReminderTexts) {
  const only = tasks.length === 1 ? tasks[0] : undefined;
  const path = only ? `tasks/${only.id}` : 'due';
  const title = texts.dueCount(tasks.length);
  if (!showsTitles) {
    const quadrants = QUADRANTS.filter((id) => tasks.some((task) => task.quadrant === id));
    return { path, title, body: quadrants.map(texts.quadrant).join(' · ') };
  }
  if (only) return { path, title: only.title, body: texts.dueIn(texts.quadrant(only.quadrant)) };

  const lines = tasks.slice(0, LISTED_TITLES).map((task) => task.title);
  if (tasks.length > LISTED_TITLES) lines.push(texts.more(tasks.length - LISTED_TITLES));
  return { path, title, body: lines.join('\n') };
}

/**
 * The reminders to have pending, soonest first: one for each day on which something is due, and
 * one for each Monday on which there will be something to review.
 */
export function planReminders(
  open: OpenTasks,
  { dueReminders, reviewReminder, reminderHour, lockScreenTitles }: ReminderChoices,
  now: number,
  texts: ReminderTexts,
): Reminder[] {
  const hourOn = (day: Day) => dateOf(day).setHours(reminderHour);
  const today = dayOf(now);
  const firstDay = hourOn(today) > now ? today : addDays(today, 1);

  const reviews = Array.from({ length: reviewReminder ? REVIEW_WEEKS : 0 }, (_, week) =>
    mondayOf(addDays(firstDay, 6 + 7 * week)),
  )
    .filter((day) => countOlder(open, hourOn(day)) > 0)
    .map((day) => ({ id: `review-${day}`, at: hourOn(day), path: 'review', ...texts.review }));

  const dues = (dueReminders ? dueFrom(firstDay, open) : [])
    .slice(0, MOST_PENDING - reviews.length)
    .map(([day, tasks]) => ({
      id: `due-${day}`,
      at: hourOn(day),
      ...messageAbout(tasks, lockScreenTitles, texts),
    }));

  return [...dues, ...reviews].sort((a, b) => a.at - b.at);
}
