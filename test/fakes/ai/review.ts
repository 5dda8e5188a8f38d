import { addDays, mondayOf } from '@fourmost/core';
import type { SentTask } from '@fourmost/core/assistant';
import { roomIn, suggest, type Request, type Suggested } from './request';

const STALE_DAYS = 28;

export function adviceOn(
  { id: task, dueDate, quadrant, ageDays }: SentTask,
  request: Request,
): { text: string; suggestion?: Suggested } {
  const { today } = request;
  const advise = (text: string, action: Suggested['action'], fields = {}) => ({
    text,
    suggestion: suggest(action, text, { task, ...fields }),
  });

  if (dueDate && dueDate < today) {
    const text = 'It is overdue. Finish it today or agree a new date.';
    return advise(text, 'RESCHEDULE', { dueDate: addDays(today, 1) });
  }
  if (dueDate) return { text: 'It has a date and is on time. Keep it as it is.' };
  if (quadrant === 'DO_NOW') {
    const text = 'Marked urgent, but with no due date. It can probably wait.';
    return advise(text, 'MOVE', { quadrant: roomIn(request, 'PLAN') > 0 ? 'PLAN' : 'LATER' });
  }
  if (ageDays >= STALE_DAYS) {
    return advise(`Open for ${ageDays} days. If nobody is waiting for it, let it go.`, 'ARCHIVE');
  }
  const text = 'Important, but with no date. A day in the calendar would get it started.';
  return advise(text, 'RESCHEDULE', { dueDate: addDays(mondayOf(today), 7) });
}

export function answerReview(request: Request) {
  const advice = request.tasks.map((task) => ({ task: task.id, ...adviceOn(task, request) }));
  return {
    comments: advice.map(({ task, text }) => ({ task, text })),
    suggestions: advice.flatMap(({ suggestion }) => suggestion ?? []),
  };
}
