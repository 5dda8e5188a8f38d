import {
  ERRORS,
  Refusal,
  RowIndex,
  type Change,
  type Edit,
  type Row,
  type SyncReply,
} from '@fourmost/core';
import { z } from 'zod';
import type { Transport } from '../contract';
import type { QueuedSave } from '../queue/Queue';
import type { Replica, Surroundings } from '../Replica';
import { changesShape, errorShape, userShape } from '../shapes';
import { handBack } from './handBack';

const replySchema = z.object({
  results: z.array(z.object({ editId: z.string(), error: errorShape.optional() })),
  changes: changesShape,
  user: userShape,
  cursor: z.string(),
  version: z.number(),
  more: z.boolean(),
});

const PASSING_STATUSES = [401, 408, 429];

function isFinal({ error }: Refusal) {
  const { status } = ERRORS[error.code];
  return status < 500 && !PASSING_STATUSES.includes(status);
}

/** Carries the queue to the server and its changes back. */
export class Courier {
  private maxSaves = Infinity;

  constructor(
    private readonly replica: Replica,
    private readonly device: Surroundings,
    private readonly transport: Transport,
  ) {}

  /** Sends one request's worth. Resolves to whether more is left; rejects if it should wait. */
  async exchange() {
    const saves = this.replica.queue.head(this.maxSaves);
    await this.replica.prepareToSend();
    try {
      if (!(await this.deliver(saves))) return true;
      this.maxSaves *= 2;
    } catch (thrown) {
      if (!(thrown instanceof Refusal) || !isFinal(thrown)) throw thrown;
      if (thrown.error.code === 'CURSOR_UNKNOWN') await this.recoverFromRestore();
      else if (saves.length > 0) this.narrowDown(saves, thrown);
      else throw thrown;
      return true;
    }
    return this.replica.queue.editCount > 0;
  }

  private async deliver(saves: QueuedSave[]) {
    const { replica } = this;
    const { damageCount } = replica;
    const edits = saves.flatMap((save) => save.edits);
    let reply = await this.ask(replica.bookmark.place.cursor, edits);
    const answers = new Map(reply.results.map(({ editId, error }) => [editId, error]));
    if (!edits.every(({ editId }) => answers.has(editId)))
      throw new Error('Edits went unanswered.');

    while (damageCount === replica.damageCount) {
      // The rows that the edits made come on the last page. Until then the queue draws them.
      if (!reply.more) replica.settle(saves, answers);
      replica.receive(reply);
      if (!reply.more) return true;
      reply = await this.ask(reply.cursor);
    }
    return false;
  }

  /** A request was refused whole. Halving it finds the save at fault, and only that one fails. */
  private narrowDown(saves: QueuedSave[], { error }: Refusal) {
    this.maxSaves = Math.ceil(saves.length / 2);
    if (saves.length > 1) return;
    const edits = saves.flatMap((save) => save.edits);
    this.replica.settle(saves, new Map(edits.map(({ editId }) => [editId, error])));
    this.replica.redraw();
  }

  /** Nothing changes here until everything is fetched, so a kill only starts this again. */
  private async recoverFromRestore() {
    const { replica } = this;
    await replica.loadHistory();
    const server = new RowIndex();
    let page: SyncReply | undefined;
    do {
      page = await this.ask(page?.cursor ?? null);
      for (const change of page.changes) server.put(change);
    } while (page.more);

    const { user } = replica.bookmark.place;
    const account: Row = { entity: 'user', id: user.id, record: user };
    const changes = server.rows as Change[];
    server.put({ ...account, record: page.user });
    const cached = replica.cache.rows;
    replica.startOver(
      { ...page, changes },
      cached.filter(({ entity, id }) => !server.get(entity, id)),
      handBack([account, ...cached], server, this.device.newId),
    );
  }

  private async ask(cursor: string | null, edits: Edit[] = []): Promise<SyncReply> {
    const { user, deviceId } = this.replica.bookmark.place;
    const request = { userId: user.id, deviceId, sentAt: this.device.now(), cursor, edits };
    return replySchema.parse(await this.transport(request));
  }
}
