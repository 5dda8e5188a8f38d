import type { LimitedQuadrant, Quadrant } from '../matrix/quadrants';
import type { AnyRecord, Entity, ItemEntity, Task } from '../schemas/entities';

/** Who last wrote a field: the corrected time in milliseconds, the version, and the device. */
export interface Stamp {
  time: number;
  version: number;
  device: string | null;
}

/** A record or its tombstone. */
export interface Row {
  entity: Entity;
  id: string;
  record: AnyRecord | null;
  deletedAt?: string | null;
  /**
   * By field. `row` is the stamp of the create or the delete, and stands for every field not
   * written since. A device's cache has none, so there every edit simply applies.
   */
  stamps?: Readonly<Record<string, Stamp>>;
}

/** One account's rows, as far as a batch of edits reads them. */
export interface RowSource {
  get(entity: Entity, id: string): Row | undefined;
  /** The live rows of `entity` whose `field` holds `targetId`. */
  linking(entity: ItemEntity, field: string, targetId: string): Iterable<Row>;
  openCount(quadrant: LimitedQuadrant): number;
}

export const rowKey = (entity: Entity, id: string) => `${entity}:${id}`;

/** The quadrant in which a row takes a place, if it takes one. */
export function placeOf(row: Row | undefined): Quadrant | null {
  const task = row?.entity === 'task' ? (row.record as Task | null) : null;
  return task?.status === 'OPEN' ? task.quadrant : null;
}
