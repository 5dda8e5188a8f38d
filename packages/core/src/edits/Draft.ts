import { perQuadrant, type LimitedQuadrant } from '../matrix/quadrants';
import type { Entity, ItemEntity } from '../schemas/entities';
import { RowIndex } from './RowIndex';
import { placeOf, type Row, type RowSource } from './rows';

/** Changed rows laid over a source that stays untouched, so that a refusal just drops them. */
export class Draft implements RowSource {
  private readonly changed = new RowIndex();
  private readonly growth = perQuadrant(() => 0);

  constructor(private readonly base: RowSource) {}

  get rows() {
    return this.changed.rows;
  }

  get(entity: Entity, id: string) {
    return this.changed.get(entity, id) ?? this.base.get(entity, id);
  }

  put(row: Row) {
    const left = placeOf(this.get(row.entity, row.id));
    const entered = placeOf(row);
    if (left) this.growth[left] -= 1;
    if (entered) this.growth[entered] += 1;
    this.changed.put(row);
  }

  linking(entity: ItemEntity, field: string, targetId: string) {
    const untouched = [...this.base.linking(entity, field, targetId)].filter(
      (row) => !this.changed.get(entity, row.id),
    );
    return [...untouched, ...this.changed.linking(entity, field, targetId)];
  }

  openCount(quadrant: LimitedQuadrant) {
    return this.base.openCount(quadrant) + this.growth[quadrant];
  }
}
