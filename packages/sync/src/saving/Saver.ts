import { apiError, type Edit, type ErrorCode, type Save } from '@fourmost/core';
import type { SaveOutcome } from '../contract';
import { retryOf } from '../failures/retryOf';
import { fitsOneRequest } from '../queue/Queue';
import { toEdits } from '../queue/toEdits';
import type { Replica, Surroundings } from '../Replica';
import { cascadesToTasks, namesUnseenTask } from '../view/reachesHistory';
import { inverseOf } from './inverseOf';

export const refused = (code: ErrorCode): SaveOutcome => ({ ok: false, error: apiError(code) });

/** The Undo of a save that reached finished tasks before they were read. */
interface LateUndo {
  whole?: Save;
  isWanted?: boolean;
}

/** Checks what the user asks for, draws it and queues it. */
export class Saver {
  private readonly lateUndos = new Map<string, LateUndo>();

  constructor(
    private readonly replica: Replica,
    private readonly device: Surroundings,
    private readonly onQueued: () => void,
  ) {}

  save(save: Save, seen = this.replica.bookmark.place.seen): SaveOutcome {
    const late = save.undoes ? this.lateUndos.get(save.undoes) : undefined;
    if (late && !late.whole) {
      late.isWanted = true;
      return { ok: true, undo: { intents: [] } };
    }
    const origin = { seen, updatedAt: this.device.now() };
    const outcome = this.accept(toEdits(late?.whole ?? save, origin, this.device.newId));
    if (outcome.ok) this.onQueued();
    return outcome;
  }

  retry(failureId: string, revised?: Save): SaveOutcome {
    const { failures, queue, view } = this.replica;
    const failure = failures.get(failureId);
    if (!failure) return refused('NOT_FOUND');
    const { now, newId } = this.device;
    const [first = [], ...dependents] = retryOf(failure, revised, now(), newId);
    const outcome = this.accept(first);
    if (!outcome.ok) return outcome;
    for (const edits of dependents) queue.add(edits);
    view.draw(dependents.flat());
    failures.remove(failureId);
    this.onQueued();
    return outcome;
  }

  private accept(edits: Edit[]): SaveOutcome {
    const { view, queue, hasHistory } = this.replica;
    const isAction = edits[0]?.actionId !== undefined;
    if (isAction && !fitsOneRequest(edits)) return refused('TOO_LARGE');

    const mayBeFinished = !hasHistory && namesUnseenTask(edits, view);
    const { effects, rows } = view.preview(edits);
    for (const { error } of effects) {
      if (error && !(mayBeFinished && error.code === 'NOT_FOUND')) return { ok: false, error };
    }
    view.cover(rows);
    queue.add(edits);

    const undo = { intents: inverseOf(effects), isAction };
    const isPartial = mayBeFinished || (!hasHistory && edits.some(cascadesToTasks));
    return { ok: true, undo: isPartial ? this.completeLater(undo, edits) : undo };
  }

  private completeLater(undo: Save, edits: Edit[]): Save {
    const undoes = this.device.newId();
    const late: LateUndo = {};
    this.lateUndos.set(undoes, late);
    const editIds = new Set(edits.map(({ editId }) => editId));
    void this.replica.loadHistory().then((effects) => {
      const intents = inverseOf(effects.filter(({ editId }) => editIds.has(editId)));
      late.whole = { ...undo, intents };
      if (late.isWanted) this.save(late.whole);
    });
    return { ...undo, undoes };
  }
}
