import type { Quadrant } from '@fourmost/core';
import type { Prompt, Reply, SentTask, Situation } from '@fourmost/core/assistant';

export type Request = Situation & { tasks: SentTask[]; message: string };
export type Suggested = Reply['suggestions'][number];

/** Reads a prompt as a model would have to. Null for the one that only tests a key. */
export function readRequest({ turns }: Prompt): Request | null {
  const [data = '', message = ''] = (turns.at(-1)?.text ?? '').split('\nMessage: ');
  const [first = '', , ...taskLines] = data.split('\n');
  if (!first.startsWith('Situation: ')) return null;
  const situation: Situation = JSON.parse(first.replace('Situation: ', ''));
  return { ...situation, tasks: taskLines.map((line) => JSON.parse(line)), message };
}

export const suggest = (
  action: Suggested['action'],
  reason: string,
  fields: Partial<Suggested>,
): Suggested => ({
  ...{ action, reason, task: null, title: null, notes: null, quadrant: null, dueDate: null },
  ...fields,
});

export function roomIn({ quadrants }: Request, quadrant: Quadrant) {
  const { open, limit } = quadrants[quadrant];
  return (limit ?? Infinity) - open;
}

/** The task with the longest title that `text` holds. */
export const namedIn = (text: string, { tasks }: Request) =>
  tasks
    .filter(({ title }) => text.toLowerCase().includes(title.toLowerCase()))
    .sort((a, b) => b.title.length - a.title.length)[0];
