import type { Clock } from '@fourmost/sync';

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** True time, which passes only when told to. */
export class VirtualTime {
  private time = Date.parse('2027-01-07T09:00:00Z');
  private readonly timers = new Set<{ at: number; call: () => void }>();

  readonly now = () => this.time;

  /** A device's clock, `errorMs` ahead of true time. */
  clock(errorMs = 0): Clock {
    return {
      now: () => this.time + errorMs,
      after: (ms, call) => {
        const timer = { at: this.time + ms, call };
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
      },
    };
  }

  pass(ms: number) {
    this.time += ms;
    for (const timer of [...this.timers]) {
      if (timer.at <= this.time && this.timers.delete(timer)) timer.call();
    }
    return settle();
  }
}
