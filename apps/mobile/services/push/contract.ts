import type { Reminder } from '@fourmost/core/reminders';

/** A notification came while the app was open, or the user tapped one. */
export type PushMessage = { kind: 'arrived' } | { kind: 'opened'; path: string };

export interface Push {
  /** Asks for permission to notify, if the system still lets the app ask. True if it is given. */
  register(): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  /** Reports until the returned function is called, starting with a tap that nobody has heard. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Makes these the only pending reminders. */
  schedule(reminders: readonly Reminder[]): Promise<void>;
  /** Removes every reminder, pending or already shown. */
  clear(): Promise<void>;
}
