import { perQuadrant, type LimitedQuadrant } from '../matrix/quadrants';
import { valuesOf, type Entity, type ItemEntity } from '../schemas/entities';
import { placeOf, rowKey, type Row, type RowSource } from './rows';

/** Changed rows laid over a source that stays untouched, so that a refusal just drops them. */
export class Draft implements RowSource {
  private readonly changed = new Map<string, Row>();
  private readonly growth = perQuadrant(() => 0);

  constructor(private readonly base: RowSource) {}

  get rows() {
    return [...this.changed.values()];
  }

  get(entity: Entity, id: string) {
    return this.changed.get(rowKey(entity, id)) ?? this.base.get(entity, id);
  }

  put(row: Row) {
    const left = placeOf(this.get(row.entity, row.id));
    const entered = placeOf(row);
    if (left) this.growth[left] -= 1;
    if (entered) this.growth[entered] += 1;
    this.changed.set(rowKey(row.entity, row.id), row);
  }

  linking(entity: ItemEntity, field: string, targetId: string) {
    const untouched = [...this.base.linking(entity, field, targetId)].filter(
      (row) => !this.changed.has(rowKey(entity, row.id)),
    );
    const touched = this.rows.filter(
      (row) => row.entity === entity && row.record && valuesOf(row.record)[field] === targetId,
    );
    return [...untouched, ...touched];
  }

  openCount(quadrant: LimitedQuadrant) {
    return this.base.openCount(quadrant) + this.growth[quadrant];
  }
}
