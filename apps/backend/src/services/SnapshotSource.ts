import {
  RowIndex,
  compareText,
  field as fieldSchemas,
  linksIn,
  type Edit,
  type Entity,
  type ItemEntity,
  type LimitedQuadrant,
  type RowSource,
} from '@fourmost/core';
import type { Lookup, Snapshot } from '../models/snapshot.model';

/**
 * Lets the rules, which cannot wait for the database, read from it. The rows that the edits name
 * are looked up first. If the rules ask for more, as a cascade does, the source notes what and
 * turns incomplete: the caller then loads again and runs the rules again.
 */
export class SnapshotSource implements RowSource {
  isComplete = false;
  private readonly wanted = new Map<string, Lookup>();
  private rows = new RowIndex();
  private openCounts: Snapshot['openCounts'] = null;

  constructor(edits: readonly Edit[]) {
    for (const { entity, id, fields } of edits) {
      this.want(entity, 'id', id);
      for (const link of linksIn(entity, fields)) {
        const targetId = fieldSchemas.id.safeParse(link.targetId).data;
        if (targetId) for (const target of link.to) this.want(target, 'id', targetId);
      }
    }
  }

  /** In a fixed order, so that like requests share a prepared statement. */
  get lookups() {
    return [...this.wanted].sort(([a], [b]) => compareText(a, b)).map(([, lookup]) => lookup);
  }

  load({ user, userStamps, rows, openCounts }: Snapshot) {
    this.rows = new RowIndex();
    this.rows.put({ entity: 'user', id: user.id, record: user, stamps: userStamps });
    for (const row of rows) this.rows.put(row);
    this.openCounts = openCounts;
    this.isComplete = true;
  }

  get(entity: Entity, id: string) {
    const row = this.rows.get(entity, id);
    if (!row) this.want(entity, 'id', id);
    return row;
  }

  linking(entity: ItemEntity, field: string, targetId: string) {
    this.want(entity, field, targetId);
    return this.rows.linking(entity, field, targetId);
  }

  openCount(quadrant: LimitedQuadrant) {
    return this.openCounts?.[quadrant] ?? 0;
  }

  private want(entity: Entity, field: string, id: string) {
    if (entity === 'user') return;
    const key = `${entity}.${field}`;
    const lookup = this.wanted.get(key) ?? { entity, field, ids: new Set() };
    if (lookup.ids.has(id)) return;
    lookup.ids.add(id);
    this.wanted.set(key, lookup);
    this.isComplete = false;
  }
}
