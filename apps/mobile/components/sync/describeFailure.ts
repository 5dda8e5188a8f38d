import { quadrantOf, type Intent, type Task, type Values } from '@fourmost/core';
import type { FailedSave } from '@fourmost/sync';
import type { RootState } from '../../store/rootReducer';
import { selectRecord } from '../../store/selectors/records';

const NAME_FIELDS = ['title', 'name'];
const TYPED_FIELDS = ['company', 'email', 'phone', 'delegateTo', 'notes', 'body', 'summary'];

const textsIn = (fields: Values, names: string[]) =>
  names.flatMap((name) => (fields[name] ? String(fields[name]) : []));

/** An approval is about its task, not about the suggestion. */
const subjectOf = ({ intents }: FailedSave) =>
  (intents.find(({ entity }) => entity !== 'suggestion') ?? intents[0]) as Intent;

/** What a failure was about, and everything in it that the user typed. */
export function describeFailure(failure: FailedSave, state: RootState) {
  const { entity, id, op, fields } = subjectOf(failure);
  const record = entity === 'user' ? undefined : selectRecord(state, entity, id);
  const item: Values = { ...record, ...fields };
  const { important, urgent = false, status, dueDate } = fields as Partial<Task>;
  // An editor saves at every pause, and only its last words matter.
  const later = new Map<string, Values>();
  for (const edit of failure.dependents)
    later.set(edit.id, { ...later.get(edit.id), ...edit.fields });

  return {
    entity,
    op,
    name: textsIn(item, NAME_FIELDS)[0],
    projectId: (item as Partial<Task>).projectId,
    quadrant: important === undefined ? null : quadrantOf({ important, urgent }),
    status: status === 'DONE' || status === 'ARCHIVED' ? status : null,
    dueDate,
    text: textsIn(fields, TYPED_FIELDS).join('\n'),
    laterText: [...later.values()]
      .flatMap((values) => textsIn(values, [...NAME_FIELDS, ...TYPED_FIELDS]))
      .join('\n'),
  };
}
