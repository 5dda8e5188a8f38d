import { limitOf, perQuadrant, type Quadrant } from '../matrix/quadrants';
import type { Suggestion, Task } from '../schemas/entities';
import type { Locale } from '../schemas/user';
import { weekdayOf, type Day } from '../time/days';
import { instructionsFor } from './instructions';
import { createMask } from './masking';
import { readReply, replyJsonSchema } from './reply';
import { listTasks } from './taskLines';

/** In characters, however many tasks there are and however long the chat has run. */
export const PROMPT_MAX = 40_000;
export const MESSAGE_MAX = 4000;
const HISTORY_MAX = 6000;

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export interface Turn {
  role: 'user' | 'assistant';
  text: string;
}

/** A request in no provider's own format. Its turns alternate, and begin and end with the user. */
export interface Prompt {
  system: string;
  turns: Turn[];
  schema: Record<string, unknown>;
}

export interface Exchange {
  question: string;
  reply: string;
  suggestions: readonly Suggestion[];
}

export interface Inquiry {
  origin: Suggestion['origin'];
  /** Most pressing first, since the last are left out when there are too many. */
  tasks: readonly Task[];
  message?: string;
  history?: readonly Exchange[];
  today: Day;
  locale: Locale;
  doNowLimit: number;
  /** Each quadrant's name in the user's language, and its count of open tasks. */
  quadrants: Record<Quadrant, { name: string; open: number }>;
}

const situationOf = ({ origin, today, quadrants, doNowLimit }: Inquiry) => ({
  mode: origin,
  today,
  weekday: WEEKDAYS[weekdayOf(today) - 1],
  quadrants: perQuadrant((quadrant) => ({
    ...quadrants[quadrant],
    limit: quadrant === 'LATER' ? null : limitOf(quadrant, doNowLimit),
  })),
});

export type Situation = ReturnType<typeof situationOf>;

const recalled = ({ action, payload: { title, quadrant, dueDate }, state }: Suggestion) =>
  `Suggested: ${[action, title, quadrant, dueDate].filter(Boolean).join(', ')} (${state})`;

const lengthOf = (turns: readonly Turn[]) => turns.reduce((sum, { text }) => sum + text.length, 0);

function recentTurns(history: readonly Exchange[], hide: (text: string) => string) {
  const turns: Turn[] = [];
  for (const { question, reply, suggestions } of [...history].reverse()) {
    const pair: Turn[] = [
      { role: 'user', text: hide(question) },
      { role: 'assistant', text: hide([reply, ...suggestions.map(recalled)].join('\n')) },
    ];
    if (lengthOf(turns) + lengthOf(pair) > HISTORY_MAX) break;
    turns.unshift(...pair);
  }
  return turns;
}

/** The masked request, and the reader that makes sense of the reply to it. */
export function buildPrompt(inquiry: Inquiry) {
  const { origin, locale, message, history = [] } = inquiry;
  const mask = createMask();
  const system = instructionsFor(origin, locale);
  const earlier = recentTurns(history, mask.hide);
  const head = [
    `Situation: ${JSON.stringify(situationOf(inquiry))}`,
    'Open tasks (not always all of them):',
  ];
  const foot = message ? [`Message: ${mask.hide(message)}`] : [];

  const taken = system.length + lengthOf(earlier) + [...head, ...foot].join('\n').length;
  const { lines, aliases } = listTasks(inquiry, mask, PROMPT_MAX - taken);
  const prompt: Prompt = {
    system,
    turns: [...earlier, { role: 'user', text: [...head, ...lines, ...foot].join('\n') }],
    schema: replyJsonSchema,
  };
  return { prompt, read: (text: string) => readReply(text, { origin, aliases, mask }) };
}

/** Proves a key's credit and its model in one tiny request that holds nothing of the user's. */
export const TEST_PROMPT: Prompt = {
  system: 'This is a connection test. Reply "OK", and leave the lists empty.',
  turns: [{ role: 'user', text: 'Test' }],
  schema: replyJsonSchema,
};
