import {
  RowIndex,
  rowKey,
  sameValue,
  type Change,
  type Edit,
  type Entity,
  type Row,
  type User,
} from '@fourmost/core';
import type { SyncListener } from '../contract';
import { drawEdits } from './drawEdits';

type RowId = Pick<Row, 'entity' | 'id'>;

/** What the user sees: cached rows with the queued edits laid on top. */
export class View {
  private readonly index = new RowIndex();
  /** Rows that queued edits have drawn over. */
  private readonly covered = new Map<string, RowId>();
  /** Rows touched since the listener last heard, as it knows them. */
  private readonly untold = new Map<string, Row>();
  /** Until then every row is new to the listener, and noting each would slow the start. */
  private hasTold = false;

  constructor(
    private readonly userId: string,
    private readonly cached: (entity: Entity, id: string) => Row | undefined,
  ) {}

  has(entity: Entity, id: string) {
    return this.index.get(entity, id) !== undefined;
  }

  /** What `edits` would do. Nothing changes until its rows are passed to `cover`. */
  preview(edits: readonly Edit[]) {
    return drawEdits(this.index, edits, { userId: this.userId });
  }

  cover(rows: readonly Row[]) {
    for (const row of rows) {
      this.covered.set(rowKey(row.entity, row.id), row);
      this.show(row, row);
    }
  }

  /** Draws edits that are queued already, and so are the server's to refuse. */
  draw(edits: readonly Edit[]) {
    const drawn = drawEdits(this.index, edits, { userId: this.userId, ignoresLimits: true });
    this.cover(drawn.rows);
    return drawn.effects;
  }

  /** Before anything is drawn. */
  open(cachedRows: readonly Row[]) {
    for (const row of cachedRows) this.index.put(row);
  }

  /** Shows these rows as the cache now has them, unless queued edits cover them. */
  refresh(ids: readonly RowId[]) {
    for (const row of ids) {
      if (this.covered.size > 0 && this.covered.has(rowKey(row.entity, row.id))) continue;
      this.show(row, this.cached(row.entity, row.id));
    }
  }

  /** Takes off everything that was drawn, and draws `edits` in its place. */
  redraw(edits: readonly Edit[]) {
    const uncovered = [...this.covered.values()];
    this.covered.clear();
    this.refresh(uncovered);
    return this.draw(edits);
  }

  tell(listener: SyncListener) {
    const changed = this.hasTold ? [] : this.index.rows.filter(({ record }) => record);
    this.hasTold = true;
    for (const known of this.untold.values()) {
      const row = this.index.get(known.entity, known.id) ?? { ...known, record: null };
      if (!sameValue(known.record, row.record)) changed.push(row);
      else if (known.record) this.index.put(known);
    }
    this.untold.clear();
    if (changed.length === 0) return;
    const user = this.index.get('user', this.userId)?.record as User;
    listener.onRecords(changed.filter((row) => row.entity !== 'user') as Change[], user);
  }

  private show({ entity, id }: RowId, row: Row | undefined) {
    const key = rowKey(entity, id);
    if (this.hasTold && !this.untold.has(key)) {
      this.untold.set(key, this.index.get(entity, id) ?? { entity, id, record: null });
    }
    if (row) this.index.put(row);
    else this.index.remove(entity, id);
  }
}
