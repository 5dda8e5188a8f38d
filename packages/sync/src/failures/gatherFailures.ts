import { linksIn, unitsOf, type Edit } from '@fourmost/core';
import type { Answers, Failure } from './failure';

const idsNeededBy = ({ entity, id, fields }: Edit) => [
  id,
  ...linksIn(entity, fields).map((link) => link.targetId),
];

function withoutRow(edits: Edit[], deletedId: string) {
  const goesWithIt = ({ entity, fields }: Edit) =>
    linksIn(entity, fields).some(
      (link) => link.targetId === deletedId && link.onDelete === 'delete',
    );
  const gone = new Set([deletedId, ...edits.filter(goesWithIt).map(({ id }) => id)]);
  return unitsOf(edits)
    .filter((unit) => !unit.some(({ id }) => gone.has(id)))
    .flat();
}

const withoutFieldsOf = (edits: Edit[], later: Edit) =>
  edits.flatMap((edit) => {
    if (edit.id !== later.id || edit.op !== 'update' || edit.actionId) return [edit];
    const left = Object.entries(edit.fields).filter(([name]) => !(name in later.fields));
    return left.length > 0 ? [{ ...edit, fields: Object.fromEntries(left) }] : [];
  });

/**
 * The failures that a reply adds or changes. An edit that needed a refused create joins that
 * failure. What the user went on to delete or overwrite is taken out, or a retry would undo that.
 */
export function gatherFailures(
  earlier: readonly Failure[],
  sent: readonly Edit[],
  answers: Answers,
  failedAt: string,
) {
  const changed = new Set<Failure>();
  const creators = new Map<string, Failure>();
  const noteCreates = (failure: Failure, edits: readonly Edit[]) => {
    for (const { op, id } of edits) if (op === 'create') creators.set(id, failure);
  };
  for (const failure of earlier) noteCreates({ ...failure }, failure.edits);

  const added: Failure[] = [];
  for (const unit of unitsOf(sent)) {
    const [first] = unit;
    const error = answers.get(first.editId);
    if (error) {
      const needed = error.code === 'NOT_FOUND' ? unit.flatMap(idsNeededBy) : [];
      const cause = needed.map((id) => creators.get(id)).find(Boolean);
      const failure: Failure = cause ?? { id: first.editId, error, failedAt, edits: [] };
      failure.edits = [...failure.edits, ...unit];
      noteCreates(failure, unit);
      changed.add(failure);
      if (!cause) added.push(failure);
      continue;
    }
    if (first.op === 'update') {
      for (const failure of added) failure.edits = withoutFieldsOf(failure.edits, first);
    }
    for (const { id } of unit.filter(({ op }) => op === 'delete')) {
      const creator = creators.get(id);
      if (creator) changed.add(creator);
      for (const failure of changed) failure.edits = withoutRow(failure.edits, id);
    }
  }
  return [...changed];
}
