import { Refusal } from '../api/errors';
import type { Edit } from '../api/sync';
import { ENTITIES, type Suggestion } from '../schemas/entities';
import type { User } from '../schemas/user';
import { newRow } from './buildRecord';
import type { Draft } from './Draft';
import { deleteWithCascade, requireSoundCopy, resolveLinks } from './links';
import { merge } from './merge';
import { parseCreate, parseUpdate } from './parseFields';
import type { Row } from './rows';
import { conflicts, wins, type Writer } from './writer';

/** Applies one edit to `draft`, or throws a `Refusal`. Quadrant limits are the caller's to check. */
export function applyEdit(draft: Draft, edit: Edit, writer: Writer, user: User) {
  if (edit.entity === 'user' && edit.op !== 'update') throw new Refusal('INVALID');
  if (edit.op === 'create') create(draft, edit, writer, user);
  else if (edit.op === 'update') update(draft, edit, writer);
  else remove(draft, edit, writer);
}

const restoresCache = (edit: Edit) => edit.seen === null;

function revives(edit: Edit, writer: Writer, tombstone: Row) {
  const deletion = tombstone.stamps?.row;
  if (restoresCache(edit)) return wins(writer, deletion);
  return edit.actionId !== undefined || !conflicts(writer, deletion);
}

function create(draft: Draft, edit: Edit, writer: Writer, user: User) {
  const { entity, id } = edit;
  const parsed = parseCreate(entity, edit.fields);
  const row = draft.get(entity, id);
  if (row && !(row.record ? restoresCache(edit) : revives(edit, writer, row))) return;
  if (!row?.record && !user.isPro && ENTITIES[entity].needsPro?.(parsed)) {
    throw new Refusal('PRO_REQUIRED');
  }

  requireSoundCopy(draft, id, parsed);
  const fields = resolveLinks(draft, entity, parsed);
  if (!fields) deleteWithCascade(draft, entity, id, writer);
  else if (row?.record) merge(draft, row, fields, writer);
  else draft.put(newRow(entity, id, fields, writer));
}

/** An approval has taken effect, so only its Undo, or someone who saw it, takes it back. */
function missedApproval(row: Row, edit: Edit, writer: Writer) {
  if (row.entity !== 'suggestion' || edit.actionId) return false;
  const isApproved = (row.record as Suggestion).state === 'APPROVED';
  return isApproved && conflicts(writer, row.stamps?.state);
}

function update(draft: Draft, edit: Edit, writer: Writer) {
  const parsed = parseUpdate(edit.entity, edit.fields);
  const row = draft.get(edit.entity, edit.id);
  if (!row) throw new Refusal('NOT_FOUND');
  if (!row.record || missedApproval(row, edit, writer)) return;

  requireSoundCopy(draft, edit.id, parsed);
  const fields = resolveLinks(draft, edit.entity, parsed);
  if (fields) merge(draft, row, fields, writer);
  else deleteWithCascade(draft, edit.entity, edit.id, writer);
}

function remove(draft: Draft, edit: Edit, writer: Writer) {
  const row = draft.get(edit.entity, edit.id);
  if (row && !row.record) return;
  if (restoresCache(edit) && !wins(writer, row?.stamps?.row)) return;
  deleteWithCascade(draft, edit.entity, edit.id, writer);
}
