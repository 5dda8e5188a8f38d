import { quadrantOf } from '../matrix/quadrants';
import type { AnyRecord, Entity, Task, Values } from '../schemas/entities';
import type { Row } from './rows';
import type { Writer } from './writer';

/** Makes validated values a record by filling in what follows from them. */
export function buildRecord(entity: Entity, values: Values, at: string): AnyRecord {
  const record = values as unknown as AnyRecord;
  if (entity !== 'task') return record;
  const task = record as Task;
  const quadrant = quadrantOf(task);
  return {
    ...task,
    quadrant,
    completedAt: task.status === 'OPEN' ? null : (task.completedAt ?? at),
    waitingFor: quadrant === 'LATER' ? task.waitingFor : null,
  };
}

export function newRow(entity: Entity, id: string, fields: Values, writer: Writer): Row {
  const { userId, at, stamp } = writer;
  const values = { id, userId, ...fields, createdAt: fields.createdAt ?? at, updatedAt: at };
  return { entity, id, record: buildRecord(entity, values, at), stamps: { row: stamp } };
}
