import { z } from 'zod';
import { QUADRANTS } from '../matrix/quadrants';
import type { Suggestion, Task } from '../schemas/entities';
import { fitTitle } from '../schemas/fitTitle';
import { suggestionFields } from '../schemas/records';
import { SUGGESTIONS_MAX } from './instructions';
import type { Mask } from './masking';

const REASON_MAX = 400;

const suggested = z.object({
  action: suggestionFields.shape.action,
  task: z.string().describe('The id of a listed task').nullable(),
  title: z.string().describe('The title of a new task').nullable(),
  notes: z.string().describe('The notes of a new task').nullable(),
  quadrant: z.enum(QUADRANTS).nullable(),
  dueDate: z.string().describe('YYYY-MM-DD').nullable(),
  reason: z.string(),
});

const reply = z.object({
  reply: z.string(),
  comments: z.array(z.object({ task: z.string(), text: z.string() })),
  suggestions: z.array(suggested),
});

/** What a model is asked to write. */
export type Reply = z.output<typeof reply>;

/** The same for every request, with no bounds or formats: not every provider takes them. */
const { $schema: _dialect, ...replyJsonSchema } = z.toJSONSchema(reply);
export { replyJsonSchema };

/** One unusable suggestion must not cost the others. */
const lenientReply = reply.extend({ suggestions: z.array(suggested.partial().catch({})) });

const proposal = suggestionFields.pick({ action: true, taskId: true, payload: true });
export type Proposal = z.output<typeof proposal>;

/** A reply in the user's own terms: real ids, checked values and nothing masked. */
export interface Answer {
  reply: string;
  /** By task id. */
  notes: Record<string, string>;
  proposals: Proposal[];
}

interface Sent {
  origin: Suggestion['origin'];
  aliases: ReadonlyMap<string, Task>;
  mask: Mask;
}

type Suggested = Partial<z.output<typeof suggested>>;

function newTask({ title, notes, quadrant, dueDate }: Suggested, { reveal }: Mask) {
  const fitted = fitTitle(reveal(title ?? ''));
  return {
    title: fitted.title,
    notes: [fitted.overflow, reveal(notes ?? '')].filter(Boolean).join('\n\n'),
    quadrant: quadrant ?? 'LATER',
    dueDate: dueDate ?? null,
  };
}

/** Null when it would change nothing. */
function changeTo(task: Task, { action, quadrant, dueDate = null }: Suggested) {
  const known = { title: task.title, before: { quadrant: task.quadrant, dueDate: task.dueDate } };
  if (action === 'MOVE')
    return quadrant && quadrant !== task.quadrant ? { ...known, quadrant } : null;
  if (action === 'RESCHEDULE') return dueDate === task.dueDate ? null : { ...known, dueDate };
  return known;
}

function proposalOf(item: Suggested, { origin, aliases, mask }: Sent) {
  const isNew = item.action === 'CREATE';
  if (isNew && origin === 'REVIEW') return undefined;
  const task = isNew ? undefined : aliases.get(item.task ?? '');
  const change = isNew ? newTask(item, mask) : task && changeTo(task, item);
  const reason = fitTitle(mask.reveal(item.reason ?? ''), REASON_MAX).title;
  const payload = change && { ...change, reason };
  return proposal.safeParse({ action: item.action, taskId: task?.id ?? null, payload }).data;
}

function parse(text: string) {
  try {
    return lenientReply.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Null when the text is not a reply at all. */
export function readReply(text: string, sent: Sent): Answer | null {
  const parsed = parse(text);
  if (!parsed) return null;

  const notes: Answer['notes'] = {};
  for (const comment of parsed.comments) {
    const task = sent.aliases.get(comment.task);
    if (task) notes[task.id] = sent.mask.reveal(comment.text).trim();
  }

  const distinct = new Map<string, Proposal>();
  for (const item of parsed.suggestions) {
    const found = proposalOf(item, sent);
    if (!found) continue;
    const { action, taskId, payload } = found;
    distinct.set(`${action} ${taskId ?? `${payload.title} ${payload.dueDate}`}`, found);
  }

  const proposals = [...distinct.values()].slice(0, SUGGESTIONS_MAX);
  return { reply: sent.mask.reveal(parsed.reply).trim(), notes, proposals };
}
