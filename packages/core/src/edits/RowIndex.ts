import { perQuadrant, type LimitedQuadrant } from '../matrix/quadrants';
import { valuesOf, type Entity, type ItemEntity } from '../schemas/entities';
import { linksIn } from './links';
import { placeOf, type Row, type RowSource } from './rows';

const linksOf = ({ entity, record }: Row) => (record ? linksIn(entity, valuesOf(record)) : []);

/** Rows in memory, indexed so that nothing an edit asks of them takes a scan. */
export class RowIndex implements RowSource {
  // By entity and then id: a joined key would be built and hashed anew at every read.
  private readonly byId: Partial<Record<Entity, Map<string, Row>>> = {};
  private readonly byTarget = new Map<string, Set<Row>>();
  private readonly open = perQuadrant(() => 0);

  /** Entity by entity, both in the order first put. An Undo relies on parents coming first. */
  get rows() {
    const all: Row[] = [];
    for (const rows of Object.values(this.byId)) rows.forEach((row) => all.push(row));
    return all;
  }

  get(entity: Entity, id: string) {
    return this.byId[entity]?.get(id);
  }

  put(row: Row) {
    this.unindex(this.get(row.entity, row.id));
    (this.byId[row.entity] ??= new Map()).set(row.id, row);
    const place = placeOf(row);
    if (place) this.open[place] += 1;
    for (const { targetId } of linksOf(row)) {
      this.byTarget.set(targetId, (this.byTarget.get(targetId) ?? new Set<Row>()).add(row));
    }
  }

  /** Forgets a row without leaving a tombstone. */
  remove(entity: Entity, id: string) {
    this.unindex(this.get(entity, id));
    this.byId[entity]?.delete(id);
  }

  linking(entity: ItemEntity, field: string, targetId: string) {
    return [...(this.byTarget.get(targetId) ?? [])].filter(
      (row) => row.entity === entity && row.record && valuesOf(row.record)[field] === targetId,
    );
  }

  openCount(quadrant: LimitedQuadrant) {
    return this.open[quadrant];
  }

  private unindex(row: Row | undefined) {
    if (!row) return;
    const place = placeOf(row);
    if (place) this.open[place] -= 1;
    for (const { targetId } of linksOf(row)) this.byTarget.get(targetId)?.delete(row);
  }
}
