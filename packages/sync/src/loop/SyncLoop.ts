import { Refusal } from '@fourmost/core';
import type { Clock, SyncStatus } from '../contract';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** Hints from the socket can be lost, so a quiet device still asks now and then. */
const POLL_MS = 60_000;

interface Work {
  /** Resolves to whether more is left. */
  exchange(): Promise<boolean>;
  hasVersion(version: number): boolean;
  onLinkChange(): void;
}

/** Decides when to sync: one exchange at a time, and less often while they fail. */
export class SyncLoop {
  link: SyncStatus['link'] = 'reachable';
  private isStopped = false;
  private running: Promise<void> | null = null;
  /** The newest version asked for since the running exchange began. */
  private wanted: number | null = null;
  private failedTries = 0;
  private mayHurry = false;
  private cancelTimer = () => {};

  constructor(
    private readonly work: Work,
    private readonly clock: Clock,
  ) {}

  now(version = Infinity) {
    if (this.isStopped || this.work.hasVersion(version)) return Promise.resolve();
    this.wanted = Math.max(this.wanted ?? 0, version);
    return (this.running ??= this.run());
  }

  /** After an edit. While the server does not answer, a burst of edits costs one more try. */
  soon() {
    if (this.failedTries === 0) void this.now();
    else if (this.mayHurry && !this.running) this.wait(FIRST_RETRY_MS);
    this.mayHurry = false;
  }

  stop() {
    this.isStopped = true;
    this.cancelTimer();
  }

  private async run() {
    // Lets the saves of one gesture share a request.
    await Promise.resolve();
    let goesOn;
    do {
      this.cancelTimer();
      this.wanted = null;
      try {
        const hasMore = await this.work.exchange();
        this.rest();
        goesOn = hasMore || this.isBehind();
      } catch (thrown) {
        const refusal = thrown instanceof Refusal ? thrown : null;
        this.backOff(refusal);
        // The network may have come back while this try was failing.
        goesOn = !refusal && this.isBehind();
      }
    } while (goesOn && !this.isStopped);
    this.running = null;
  }

  private isBehind() {
    return this.wanted !== null && !this.work.hasVersion(this.wanted);
  }

  private rest() {
    this.failedTries = 0;
    this.wait(POLL_MS);
    this.setLink('reachable');
  }

  private backOff(refusal: Refusal | null) {
    if (refusal?.error.code === 'UNAUTHENTICATED') {
      this.setLink('unauthenticated');
      return this.stop();
    }
    const delay = Math.min(FIRST_RETRY_MS * 2 ** this.failedTries, LONGEST_RETRY_MS);
    this.failedTries += 1;
    this.mayHurry = !refusal && delay > FIRST_RETRY_MS;
    this.wait(Math.max(delay, 1000 * (refusal?.error.details?.retryAfterSeconds ?? 0)));
    this.setLink('unreachable');
  }

  private wait(ms: number) {
    this.cancelTimer();
    if (!this.isStopped) this.cancelTimer = this.clock.after(ms, () => void this.now());
  }

  private setLink(link: SyncStatus['link']) {
    if (this.isStopped || link === this.link) return;
    this.link = link;
    this.work.onLinkChange();
  }
}
