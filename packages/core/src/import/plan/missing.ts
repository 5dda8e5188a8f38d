import type { Intent } from '../../edits/intents';
import { linksIn } from '../../edits/links';
import type { AccountData } from '../../export/backup';
import { ENTITIES, ITEM_ENTITIES, valuesOf, type Values } from '../../schemas/entities';
import type { Entry, Skip, SkipReason } from '../reading';
import { likeness, nameOf, twinFinder } from './likeness';

/** Ids in the file, and the ids that those records have, or are about to have, in the account. */
type Ids = ReadonlyMap<string, string>;

/** Null if the record cannot be without a parent that is not coming. */
function withAccountLinks({ entity, fields }: Intent, ids: Ids): Values | null {
  let linked = fields;
  for (const { field, targetId, onDelete } of linksIn(entity, fields)) {
    const ownId = ids.get(targetId) ?? null;
    if (!ownId && onDelete === 'delete') return null;
    if (ownId !== targetId) linked = { ...linked, [field]: ownId };
  }
  return linked;
}

/** A task restored without Pro lost its contact, and gets it back when the contact follows. */
const relinking = ({ entity, id, fields }: Intent, held: Values, added: ReadonlySet<string>) =>
  linksIn(entity, fields)
    .filter(({ field, targetId }) => held[field] === null && added.has(targetId))
    .map(({ field, targetId }): Intent => ({
      entity,
      id,
      op: 'update',
      fields: { [field]: targetId },
    }));

/** Null for a name that several contacts share. */
function contactsByName({ contact }: AccountData) {
  const ids = new Map<string, string | null>();
  for (const { id, name } of contact) ids.set(likeness(name), ids.has(likeness(name)) ? null : id);
  return ids;
}

/** The edits that add what the account lacks. What it holds already is never overwritten. */
export function missingFrom(account: AccountData, entries: readonly Entry[]) {
  const held = new Map(
    ITEM_ENTITIES.flatMap((entity) =>
      account[entity].map((record) => [record.id, valuesOf(record)] as const),
    ),
  );
  const twinOf = twinFinder(account, new Set(entries.map(({ intent }) => intent.id)));
  const contactIds = contactsByName(account);
  const ids = new Map([...held.keys()].map((id) => [id, id]));
  const [added, unneeded] = [new Set<string>(), new Set<unknown>()];
  const intents: Intent[] = [];
  const skipped: Skip[] = [];

  for (const { row, intent, isImplied, contactName } of entries) {
    const { entity, id } = intent;
    const skip = (reason: SkipReason, text = nameOf(intent.fields)) =>
      skipped.push({ row, reason, text });
    const fields = withAccountLinks(intent, ids);
    const ownId = ids.get(id) ?? (fields && twinOf(entity, fields));

    if (ownId) {
      ids.set(id, ownId);
      intents.push(...relinking(intent, held.get(id) ?? {}, added));
      if (!isImplied && entity !== 'step') skip('present');
    } else if (!account.user.isPro && ENTITIES[entity].needsPro?.(intent.fields)) {
      skip('needsPro');
    } else if (!fields) {
      skip('unreadable');
    } else {
      const contactId = contactName && contactIds.get(likeness(contactName));
      if (contactName && !contactId) skip('contact', contactName);
      ids.set(id, id);
      (isImplied ? unneeded : added).add(id);
      unneeded.delete(fields.projectId);
      intents.push({ ...intent, fields: contactId ? { ...fields, contactId } : fields });
    }
  }
  return { intents: intents.filter(({ id }) => !unneeded.has(id)), skipped };
}
