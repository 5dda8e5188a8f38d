import type { Intent, Save, Values } from '@fourmost/core';
import type { FailedSave } from '@fourmost/sync';
import type { TestDevice } from '../fakes/device';
import type { Auditor } from './Auditor';

/** The start of the text of a note or of a task's notes, which is unique. */
export const textIn = (fields: Values | undefined) =>
  ((fields?.notes ?? fields?.body) as string | undefined)?.split('\n')[0];

interface Saved extends Save {
  time: number;
  /** By the device's clock. */
  updatedAt: string;
}

/** Someone with a device, and a memory of what they did on it. Texts are held as "id text". */
export class Person {
  /** Saves that storage had time to take before any kill. These must not be lost. */
  readonly stored: Saved[] = [];
  /** The `updatedAt` of each save that a kill overtook. */
  readonly unstored = new Set<string>();
  readonly typed = new Set<string>();
  /** Texts that this person saw and then replaced, dismissed or discarded. */
  readonly givenUp = new Set<string>();
  /** Failures that were retried or discarded. */
  readonly decided: FailedSave[] = [];
  readonly deviceIds = new Set<string>();
  undo: Save | null = null;
  form: { record: any; seen: number } | null = null;
  private storing: Saved[] = [];

  constructor(
    readonly name: string,
    readonly device: TestDevice,
    readonly auditor: Auditor,
    readonly clockErrorMs: number,
    private readonly now: () => number,
  ) {}

  /** `shown` is the record that the person was looking at, if not the one on the screen now. */
  save(save: Save, seen?: number, shown?: Values) {
    const replaced = save.intents.flatMap((intent) => this.textsReplacedBy(intent, shown));
    const outcome = this.device.engine.save(save, seen);
    if (!outcome.ok) return;
    if (seen !== 0) for (const text of replaced) this.givenUp.add(text);
    this.undo = outcome.undo;
    this.remember(save.intents);
  }

  retry(failure: FailedSave, revised: Save) {
    if (!this.device.engine.retry(failure.id, revised).ok) return;
    this.decided.push(failure);
    this.remember([...revised.intents, ...failure.dependents]);
  }

  discard(failure: FailedSave) {
    this.device.engine.discard(failure.id);
    this.decided.push(failure);
    for (const { id, fields } of [...failure.intents, ...failure.dependents]) {
      this.givenUp.add(`${fields.conflictOf ?? id} ${textIn(fields)}`);
    }
  }

  /** Called between steps, when the engine has done all that it can. */
  async lookAtDevice() {
    const { storage, status } = this.device;
    if (storage.isKilled) await this.restart();
    else if (!storage.isBusy && !status.storageFailed) this.stored.push(...this.storing.splice(0));
  }

  async restart(writesUntilKill?: number) {
    for (const { updatedAt } of this.storing.splice(0)) this.unstored.add(updatedAt);
    this.undo = this.form = null;
    await this.device.start(writesUntilKill).catch(() => this.device.start());
  }

  private remember(intents: Intent[]) {
    const updatedAt = new Date(this.now() + this.clockErrorMs).toISOString();
    this.storing.push({ intents, time: this.now(), updatedAt });
  }

  private textsReplacedBy({ id, op, fields }: Intent, shown = this.device.get(id)) {
    if (op === 'delete') return shown?.conflictOf ? [`${shown.conflictOf} ${textIn(shown)}`] : [];
    if (op === 'create' || !('notes' in fields || 'body' in fields)) return [];
    const ownEarlier = [...this.stored, ...this.storing]
      .flatMap((save) => save.intents)
      .flatMap((intent) => (intent.id === id ? textIn(intent.fields) : []));
    return [textIn(shown), ...ownEarlier]
      .filter((text) => text !== textIn(fields))
      .map((text) => `${id} ${text}`);
  }
}
