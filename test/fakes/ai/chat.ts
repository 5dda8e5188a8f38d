import type { Reply, SentTask } from '@fourmost/core/assistant';
import { namedIn, roomIn, suggest, type Request } from './request';
import { adviceOn } from './review';
import { ordersIn } from './voice';

// The starter questions, in each of the five languages.
const ASKS_TO_SPLIT = /break|pilko|dela upp|zerlege|divide/i;
const ASKS_TO_DROP = /drop|luopua|stryka|streichen|descartar/i;

function split({ title }: SentTask, request: Request) {
  const stages = ['Outline', 'Draft', 'Finish'];
  return {
    reply: `“${title}” comes apart into three sittings.`,
    suggestions: stages.map((stage, index) =>
      suggest('CREATE', `Sitting ${index + 1} of ${stages.length}.`, {
        title: `${stage}: ${title}`,
        quadrant: index < roomIn(request, 'PLAN') ? 'PLAN' : 'LATER',
      }),
    ),
  };
}

function drop({ tasks }: Request) {
  const oldest = tasks
    .filter(({ dueDate }) => !dueDate)
    .sort((a, b) => Number(a.important) - Number(b.important) || b.ageDays - a.ageDays)
    .slice(0, 2);
  return {
    reply:
      oldest.length > 0
        ? 'I would let go of what has waited longest without a date.'
        : 'Everything has a date, so I would keep it all.',
    suggestions: oldest.map(({ id, ageDays }) =>
      suggest('ARCHIVE', `Open for ${ageDays} days with no date.`, { task: id }),
    ),
  };
}

function planDay(pressing: SentTask[], request: Request) {
  const first = pressing.find(({ dueDate }) => dueDate);
  const suggestions = pressing
    .filter((task) => task !== first)
    .flatMap((task) => adviceOn(task, request).suggestion ?? []);
  const sentences = [
    first ? `Start with “${first.title}”: it is due first.` : 'Nothing has a hard date today.',
    suggestions.length > 0 ? 'This would lighten the day:' : 'The rest is in order.',
  ];
  return { reply: sentences.join(' '), suggestions: suggestions.slice(0, 2) };
}

export function answerChat(request: Request): Partial<Reply> {
  const { message, tasks } = request;
  const orders = ordersIn(request);
  if (orders.length > 0) return { reply: 'Here it is, for you to approve.', suggestions: orders };

  const named = namedIn(message, request);
  if (named && ASKS_TO_SPLIT.test(message)) return split(named, request);

  const urgent = tasks.filter(({ quadrant }) => quadrant === 'DO_NOW');
  const pressing = urgent.length > 0 ? urgent : tasks;
  if (tasks.length === 0)
    return { reply: 'You have no open tasks. Try “Add Call supplier tomorrow”.' };
  return ASKS_TO_DROP.test(message) ? drop(request) : planDay(pressing, request);
}
