import {
  MAX_EDITS_PER_REQUEST,
  type Change,
  type Edit,
  type SyncReply,
  type User,
} from '@fourmost/core';
import { Bookmark, SEEN_AT_FIRST } from './cache/Bookmark';
import { Cache } from './cache/Cache';
import { failingApprovals } from './failures/failingApprovals';
import type { Answers } from './failures/failure';
import { Failures } from './failures/Failures';
import { gatherFailures } from './failures/gatherFailures';
import { Queue, type QueuedSave } from './queue/Queue';
import { toEdits } from './queue/toEdits';
import type { DeviceStore } from './storage/DeviceStore';
import type { Effect } from './view/drawEdits';
import { namesUnseenTask } from './view/reachesHistory';
import { View } from './view/View';

/** What the engine's parts ask of the device. */
export interface Surroundings {
  newId(): string;
  /** The device's clock, as an instant. */
  now(): string;
  /** Tells the listener what has changed, and starts to store it. */
  publish(): void;
}

/**
 * This device's copy of the account. Every change to it is made in one synchronous step, so the
 * store commits it whole.
 */
export class Replica {
  readonly bookmark: Bookmark;
  readonly cache: Cache;
  readonly queue: Queue;
  readonly failures: Failures;
  readonly view: View;
  hasHistory = false;
  /** Rises when part of the cache is found damaged. A request made before that asks too little. */
  damageCount = 0;
  private history: Promise<Effect[]> | undefined;

  constructor(
    private readonly store: DeviceStore,
    user: User,
    private readonly device: Surroundings,
  ) {
    this.bookmark = new Bookmark(store, user, device.newId());
    this.cache = new Cache(store, () => this.fetchAgain());
    this.queue = new Queue(store);
    this.failures = new Failures(store);
    this.view = new View(user.id, (entity, id) =>
      entity === 'user'
        ? { entity, id, record: this.bookmark.place.user }
        : this.cache.get(entity, id),
    );
  }

  async open() {
    const { keys, isDamaged } = await this.store.open();
    const [rows] = await Promise.all([
      this.cache.readCurrent(keys),
      this.bookmark.read(),
      this.queue.read(keys),
      this.failures.read(keys),
    ]);
    if (isDamaged || this.damageCount > 0) this.fetchAgain();
    this.hasHistory = !this.cache.hasUnreadHistory;
    this.view.open(rows);
    this.refreshUser();
    const { edits } = this.queue;
    if (!this.hasHistory && namesUnseenTask(edits, this.view)) await this.loadHistory();
    else this.view.draw(edits);
  }

  /** Resolves to what the queued edits do, now that finished tasks are in sight. */
  loadHistory() {
    return (this.history ??= this.cache.readHistory().then(() => {
      this.view.refresh(this.cache.pruneHistory());
      const effects = this.view.redraw(this.queue.edits);
      this.hasHistory = true;
      this.device.publish();
      return effects;
    }));
  }

  /** If storage has failed the edits go all the same: the server is then their only safe place. */
  async prepareToSend() {
    await Promise.all([this.cache.prepareToWrite(), this.history]);
    await this.store.flush();
  }

  /** Takes answered saves off the queue, and keeps what was refused. */
  settle(saves: readonly QueuedSave[], answers: Answers) {
    const sent = saves.flatMap((save) => save.edits);
    const now = this.device.now();
    for (const failure of gatherFailures(this.failures.all, sent, answers, now)) {
      this.failures.put(failure);
    }
    this.queue.drop(saves);
    const origin = { updatedAt: now, seen: this.bookmark.place.seen };
    this.queue.add(toEdits(failingApprovals(sent, answers), origin, this.device.newId));
  }

  receive({ changes, user, cursor, version, more }: SyncReply) {
    for (const change of changes) this.cache.put(change);
    const whole = more ? (this.bookmark.place.version ?? 0) : version;
    this.bookmark.move({ user, cursor, version: whole });
    if (!more && this.queue.editCount === 0) {
      this.bookmark.move({ seen: Math.max(version, SEEN_AT_FIRST) });
    }
    this.refresh(changes);
    this.redraw();
  }

  /** Takes the rows of a restored server, and queues what it lacks ahead of the user's edits. */
  startOver({ changes, user, cursor, version }: SyncReply, unknown: Change[], handedBack: Edit[]) {
    for (const row of unknown) this.cache.remove(row);
    for (const change of changes) this.cache.put(change);
    this.queue.addAhead(handedBack);
    this.bookmark.move({ user, cursor, version });
    this.refresh([...unknown, ...changes]);
    this.view.redraw(this.queue.edits);
    this.device.publish();
  }

  /** A long queue is not redrawn for each reply: its rows stay as drawn until it is nearly sent. */
  redraw() {
    if (this.queue.editCount <= MAX_EDITS_PER_REQUEST) this.view.redraw(this.queue.edits);
    this.device.publish();
  }

  private refreshUser() {
    this.view.refresh([{ entity: 'user', id: this.bookmark.place.user.id }]);
  }

  private refresh(rows: readonly Change[]) {
    this.refreshUser();
    this.view.refresh(rows);
  }

  private fetchAgain() {
    this.damageCount += 1;
    this.bookmark.move({ cursor: null });
  }
}
