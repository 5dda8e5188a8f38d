import { rowKey, type Change, type Entity } from '@fourmost/core';
import type { DeviceStore } from '../storage/DeviceStore';
import { Shelf } from './Shelf';

const isFinishedTask = (row: Change) =>
  row.entity === 'task' && row.record !== null && row.record.status !== 'OPEN';

/** The server's rows and tombstones. Finished tasks lie apart, so start-up need not read them. */
export class Cache {
  private readonly current: Shelf;
  private readonly finished: Shelf;
  private writable: Promise<void> | undefined;

  constructor(store: DeviceStore, onDamage: () => void) {
    this.current = new Shelf(store, 'rows:', onDamage);
    this.finished = new Shelf(store, 'finished:', onDamage);
  }

  get hasUnreadHistory() {
    return this.finished.hasUnread;
  }

  get rows() {
    return [...this.current.rows, ...this.finished.rows];
  }

  async readCurrent(keys: readonly string[]) {
    this.current.locate(keys);
    this.finished.locate(keys);
    await this.current.read();
    return this.current.rows;
  }

  /** Reads the last bucket of finished tasks, or each run of the app would begin a new one. */
  prepareToWrite() {
    return (this.writable ??= this.finished.read(1));
  }

  async readHistory() {
    await this.prepareToWrite();
    await this.finished.read();
  }

  /** The finished tasks that have been read, less those reopened or deleted while they were not. */
  pruneHistory() {
    for (const { entity, id } of this.finished.rows) {
      const key = rowKey(entity, id);
      if (this.current.get(key)) this.finished.remove(key);
    }
    return this.finished.rows;
  }

  get(entity: Entity, id: string) {
    const key = rowKey(entity, id);
    return this.current.get(key) ?? this.finished.get(key);
  }

  put(row: Change) {
    const key = rowKey(row.entity, row.id);
    const isFinished = isFinishedTask(row);
    (isFinished ? this.current : this.finished).remove(key);
    (isFinished ? this.finished : this.current).put(key, row);
  }

  remove({ entity, id }: Change) {
    this.current.remove(rowKey(entity, id));
    this.finished.remove(rowKey(entity, id));
  }
}
