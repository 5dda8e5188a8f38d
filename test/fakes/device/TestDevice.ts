import { randomUUID } from 'node:crypto';
import {
  Refusal,
  type Change,
  type ItemEntity,
  type Records,
  type Save,
  type User,
} from '@fourmost/core';
import {
  createSyncEngine,
  type SyncEngine,
  type SyncEngineOptions,
  type SyncStatus,
} from '@fourmost/sync';
import { MemoryStorage } from './MemoryStorage';

type Options = Pick<SyncEngineOptions, 'user' | 'transport' | 'clock'> & { newId?: () => string };

const overTheWire = <T>(value: T): T => JSON.parse(JSON.stringify(value));

/** The real engine, and a screen that knows only what the engine has told it. */
export class TestDevice {
  storage = new MemoryStorage();
  engine!: SyncEngine;
  status!: SyncStatus;
  user: User;
  screen = new Map<string, Change>();
  changesHeard = 0;
  isOnline = true;

  constructor(private readonly options: Options) {
    this.user = options.user;
  }

  /** Kills the app if it runs, and starts it on what it had stored. */
  async start(writesUntilKill = Infinity) {
    this.storage.isKilled = true;
    void this.engine?.stop();
    const storage = (this.storage = new MemoryStorage(this.storage.data));
    storage.writesUntilKill = writesUntilKill;
    this.screen = new Map();
    this.engine = createSyncEngine({
      newId: randomUUID,
      ...this.options,
      storage,
      transport: async (request) => {
        if (!this.isOnline || storage.isKilled) throw new Error('Network Error');
        return overTheWire(await this.options.transport(overTheWire(request)));
      },
      listener: {
        onStatus: (status) => (this.status = status),
        onRecords: (changes, user) => {
          this.user = user;
          this.changesHeard += changes.length;
          for (const change of changes) {
            if (change.record) this.screen.set(change.id, change);
            else this.screen.delete(change.id);
          }
        },
      },
    });
    await this.engine.start();
    return this;
  }

  get(id: string): any {
    return this.screen.get(id)?.record;
  }

  all<E extends ItemEntity>(entity: E) {
    const rows = [...this.screen.values()].filter((row) => row.entity === entity);
    return rows.map((row) => row.record as Records[E]);
  }

  /** Returns the Undo, or throws if the device refuses. */
  save(save: Save, seen?: number) {
    const outcome = this.engine.save(save, seen);
    if (!outcome.ok) throw new Refusal(outcome.error.code, outcome.error.details);
    return outcome.undo;
  }

  sync() {
    this.isOnline = true;
    return this.engine.syncNow();
  }
}
