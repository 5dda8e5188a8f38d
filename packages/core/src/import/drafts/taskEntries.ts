import { deriveId } from '../../edits/deriveId';
import { creating } from '../../edits/intents';
import { NAME_MAX, NOTES_MAX } from '../../schemas/fields';
import { fitTitle } from '../../schemas/fitTitle';
import { addDays, dayOf } from '../../time/days';
import { likeness } from '../plan/likeness';
import type { Entry, Reading, Skip } from '../reading';
import type { Work } from '../work';
import { shortened } from './shortened';
import type { TaskDraft } from './taskDraft';

const URGENT_WITHIN_DAYS = 2;

/** Ids come from content. Rows that are alike are numbered, so each arrives, and only once. */
function idMaker() {
  const counts = new Map<string, number>();
  return ({ project, title, due, notes }: TaskDraft) => {
    const content = likeness(project, title, due, notes.join(' '));
    const count = (counts.get(content) ?? 0) + 1;
    counts.set(content, count);
    return deriveId('imported-task', content, count);
  };
}

/** Tasks with their projects and steps, as edits that the shared rules accept. */
export function* taskEntries(
  drafts: readonly TaskDraft[],
  leftOut: readonly Skip[],
  now: number,
): Work<Reading> {
  const urgentUntil = addDays(dayOf(now), URGENT_WITHIN_DAYS);
  const entries: Entry[] = [];
  const skipped = [...leftOut];
  const projectIds = new Map<string, string>();
  const idOf = idMaker();

  function projectIdOf({ row, project }: TaskDraft) {
    if (!project) return null;
    const key = likeness(project);
    if (!projectIds.has(key)) {
      const name = shortened(project, NAME_MAX, row, skipped);
      const intent = creating('project', deriveId('imported-project', key), { name });
      projectIds.set(key, intent.id);
      entries.push({ row, intent, isImplied: true });
    }
    return projectIds.get(key) ?? null;
  }

  for (const [index, draft] of drafts.entries()) {
    yield;
    const { row, fields, unread } = draft;
    const { status = 'OPEN', dueDate = null, delegateTo } = fields;
    const { title, overflow } = fitTitle(draft.title);
    const steps = draft.steps.map((step) => ({ ...step, ...fitTitle(step.title) }));
    const notes = [
      overflow,
      ...draft.notes,
      ...steps.map((step) => step.overflow),
      ...unread.map(({ text }) => text),
    ];
    skipped.push(...unread);

    const intent = creating('task', idOf(draft), {
      title,
      ...fields,
      notes: shortened(notes.filter(Boolean).join('\n\n'), NOTES_MAX, row, skipped) || null,
      important: fields.important ?? false,
      urgent: fields.urgent ?? (status === 'OPEN' && dueDate !== null && dueDate <= urgentUntil),
      status,
      dueDate,
      delegateTo: delegateTo ? shortened(delegateTo, NAME_MAX, row, skipped) : null,
      projectId: projectIdOf(draft),
      // Lists show the newest first, so this keeps the order of the file.
      createdAt: fields.createdAt ?? new Date(now - index).toISOString(),
    });
    entries.push({ row, intent, contactName: draft.contact });
    steps.forEach(({ title, done }, position) => {
      const id = deriveId('imported-step', intent.id, title, position);
      entries.push({
        row,
        intent: creating('step', id, { taskId: intent.id, title, done, position }),
      });
    });
  }
  return { entries, skipped };
}
