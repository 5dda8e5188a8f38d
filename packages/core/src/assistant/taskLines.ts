import type { Task } from '../schemas/entities';
import { fitTitle } from '../schemas/fitTitle';
import { dayOf, daysBetween, type Day } from '../time/days';
import type { Mask } from './masking';

const TASKS_MAX = 100;
const MENTIONED_MAX = 8;
/** How much of a task's notes is sent: more for those that the request is about. */
const NOTES_SENT = { usually: 240, inFocus: 1500 };
/** Longer than any number or address. */
const CUT_MARGIN = 300;
/** Words are compared by their heads, so that an inflected one still matches. */
const STEM_LENGTH = 5;

/** All that a provider learns of a task. Its id is an alias that holds for one request. */
export type SentTask = Pick<
  Task,
  'id' | 'title' | 'notes' | 'important' | 'urgent' | 'quadrant' | 'dueDate'
> & { ageDays: number };

const stemsOf = (text: string) =>
  (text.toLowerCase().match(/[^\s.,:;!?¿¡()"'“”„«»]+/g) ?? []).map((word) =>
    word.slice(0, STEM_LENGTH),
  );

/** The tasks whose titles share most with the message, so that one deep in Later is sent too. */
function mentionedIn(message: string, tasks: readonly Task[]) {
  const said = new Set(stemsOf(message));
  return tasks
    .map((task) => {
      const stems = stemsOf(task.title);
      const shared = stems.filter((stem) => said.has(stem)).join('').length;
      return { task, score: shared ** 2 / stems.join('').length };
    })
    .filter(({ score }) => score >= 1)
    .sort((a, b) => b.score - a.score)
    .slice(0, MENTIONED_MAX)
    .map(({ task }) => task);
}

/** Masked before it is cut, or the cut could leave half a number in sight. */
function maskedHeadOf(notes: string, length: number, { hide }: Mask) {
  const head = notes.slice(0, length + 2 * CUT_MARGIN);
  return fitTitle(head === notes ? hide(head) : hide(head).slice(0, -CUT_MARGIN), length).title;
}

interface Listing {
  tasks: readonly Task[];
  today: Day;
  /** Without one, the request is about every task. */
  message?: string;
}

/** One line for each task that fits in `room` characters, and the tasks by their aliases. */
export function listTasks({ tasks, today, message }: Listing, mask: Mask, room: number) {
  const focus = new Set(message === undefined ? tasks : mentionedIn(message, tasks));
  const ordered = [...new Set([...focus, ...tasks.slice(0, TASKS_MAX)])].slice(0, TASKS_MAX);
  const lines: string[] = [];
  const aliases = new Map<string, Task>();

  for (const task of ordered) {
    const notesLength = focus.has(task) ? NOTES_SENT.inFocus : NOTES_SENT.usually;
    const sent: SentTask = {
      id: `t${aliases.size + 1}`,
      title: mask.hide(task.title),
      notes: task.notes && maskedHeadOf(task.notes, notesLength, mask),
      important: task.important,
      urgent: task.urgent,
      quadrant: task.quadrant,
      dueDate: task.dueDate,
      ageDays: daysBetween(dayOf(task.createdAt), today),
    };
    const line = JSON.stringify(sent);
    room -= line.length + 1;
    if (room < 0) break;
    lines.push(line);
    aliases.set(sent.id, task);
  }
  return { lines, aliases };
}
