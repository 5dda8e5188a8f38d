import { addDays, mondayOf, QUADRANTS, type Day } from '@fourmost/core';
import { namedIn, suggest, type Request, type Suggested } from './request';

const AS_ASKED = 'You asked for this.';
const WHEN = /\s*\b(today|tomorrow|next week)\b/i;
const WHERE = /\s+(?:to|in) (do now|plan|delegate|later)\b/i;
const ADD = /^(?:add|create|remind me to)\s+(?:(?:a )?task:?\s+(?:to\s+)?)?/i;

function dayIn(clause: string, today: Day) {
  const days: Record<string, Day> = {
    today,
    tomorrow: addDays(today, 1),
    'next week': addDays(mondayOf(today), 7),
  };
  return days[WHEN.exec(clause)?.[1]?.toLowerCase() ?? ''] ?? null;
}

function quadrantIn(clause: string) {
  const name = WHERE.exec(clause)?.[1]?.toUpperCase().replace(' ', '_');
  return QUADRANTS.find((quadrant) => quadrant === name);
}

function order(clause: string, request: Request): Suggested | null {
  const named = namedIn(clause, request);
  const task = named?.id ?? null;
  const [dueDate, quadrant] = [dayIn(clause, request.today), quadrantIn(clause)];
  const onTask = (action: Suggested['action'], fields = {}) =>
    task ? suggest(action, AS_ASKED, { task, ...fields }) : null;

  if (/^(complete|finish|mark)\b/i.test(clause)) return onTask('COMPLETE');
  if (/^(archive|drop)\b/i.test(clause)) return onTask('ARCHIVE');
  if (/^move\b/i.test(clause) && !dueDate) {
    return onTask('MOVE', {
      quadrant: quadrant ?? (named?.quadrant === 'PLAN' ? 'LATER' : 'PLAN'),
    });
  }
  if (/^(move|reschedule|postpone)\b/i.test(clause)) {
    return onTask('RESCHEDULE', { dueDate: dueDate ?? addDays(request.today, 7) });
  }
  if (request.mode !== 'VOICE' && !ADD.test(clause)) return null;
  const words = clause.replace(ADD, '').replace(WHEN, '').replace(WHERE, '');
  const title = words.charAt(0).toUpperCase() + words.slice(1);
  return suggest('CREATE', AS_ASKED, { title, dueDate, quadrant: quadrant ?? 'PLAN' });
}

/** "Add Book dentist tomorrow, and archive Podcast idea": one suggestion for each clause. */
export const ordersIn = (request: Request) =>
  request.message
    .split(/,? and |[.;]\s+|\.$|\n/)
    .flatMap((clause) => (clause.trim() && order(clause.trim(), request)) || []);

export const answerVoice = (request: Request) => ({ suggestions: ordersIn(request) });
