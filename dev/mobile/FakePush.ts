import type { Reminder } from '@fourmost/core/reminders';
import type { Push, PushMessage } from '@fourmost/mobile/services/push/contract';

/** Keeps reminders in a list, and emits their events on demand. */
export class FakePush implements Push {
  /** What the user says when asked for permission. */
  answer: 'allow' | 'deny' = 'allow';
  pending: readonly Reminder[] = [];
  private listeners = new Set<(message: PushMessage) => void>();

  register = () => this.isAllowed();

  isAllowed = async () => this.answer === 'allow';

  onMessage(listener: (message: PushMessage) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  async schedule(reminders: readonly Reminder[]) {
    this.pending = reminders;
  }

  clear = () => this.schedule([]);

  emit(message: PushMessage) {
    for (const listener of this.listeners) listener(message);
  }

  /** The soonest reminder comes now, and the user taps it. */
  tapNext() {
    const [next, ...later] = this.pending;
    if (!next) throw new Error('No reminder is pending.');
    this.pending = later;
    this.emit({ kind: 'arrived' });
    this.emit({ kind: 'opened', path: next.path });
  }
}
