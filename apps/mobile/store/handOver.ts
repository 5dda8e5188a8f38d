import {
  ENTITIES,
  ITEM_ENTITIES,
  SEEN_NOTHING,
  valuesOf,
  type AnyRecord,
  type Change,
  type Intent,
} from '@fourmost/core';
import type { SyncEngine } from '@fourmost/sync';
import type { RootState } from './rootReducer';
import { selectRecord } from './selectors/records';
import { allOf } from './table';

// A tab that gives the account up to another keeps its screens, and gets a new engine when it has
// the account back. These two close the gap between the old engine and the new.

/** An engine's first report is of all that exists, so whatever else the store holds is gone. */
export function withRemovals(first: readonly Change[], { records }: RootState) {
  const present = new Set(first.map(({ id }) => id));
  const removals = ITEM_ENTITIES.flatMap((entity) =>
    allOf<AnyRecord>(records.tables[entity])
      .filter(({ id }) => !present.has(id))
      .map(({ id }): Change => ({ entity, id, record: null })),
  );
  return [...first, ...removals];
}

function textReplacedBy({ entity, id, fields }: Intent, state: RootState) {
  const { keptText } = ENTITIES[entity];
  if (entity === 'user' || !keptText || !(keptText in fields)) return undefined;
  const record = selectRecord(state, entity, id);
  return record && valuesOf(record)[keptText];
}

/**
 * To the server both tabs are one device, whose texts never conflict. So a form that stayed open
 * meanwhile must ask to keep the text that the other tab wrote.
 */
export function keepingOtherTabsText(
  engine: SyncEngine,
  left: { state: RootState; seen: number },
  returned: RootState,
): SyncEngine {
  const kept = new Set<string>();
  const wasRewritten = (intent: Intent) =>
    !kept.has(intent.id) && textReplacedBy(intent, left.state) !== textReplacedBy(intent, returned);
  return {
    ...engine,
    save(save, seen) {
      const rewritten = seen !== undefined && seen <= left.seen && save.intents.find(wasRewritten);
      const outcome = engine.save(save, rewritten ? SEEN_NOTHING : seen);
      if (rewritten && outcome.ok) kept.add(rewritten.id);
      return outcome;
    },
  };
}
