import type { ApiError, Change, Intent, Save, SyncReply, SyncRequest, User } from '@fourmost/core';

/** Text under keys. No write of several keys is assumed to be atomic. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly (readonly [string, string])[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** Rejects with a `Refusal` when our server refused, and with anything else when it did not answer. */
export type Transport = (request: SyncRequest) => Promise<SyncReply>;

/** Edits that the server refused, with those that depended on them, kept until the user decides. */
export interface FailedSave extends Save {
  id: string;
  error: ApiError;
  failedAt: string;
  /** Later edits that needed what this one creates. A retry sends them after it. */
  dependents: readonly Intent[];
}

export interface SyncStatus {
  /** Edits that the server has not answered yet. */
  unsent: number;
  /** How the last attempt ended. After `unauthenticated` the engine sends nothing more. */
  link: 'reachable' | 'unreachable' | 'unauthenticated';
  failures: readonly FailedSave[];
  /** A write to the device's storage failed and has not succeeded since. */
  storageFailed: boolean;
  /** Unsent edits lie in storage, damaged. Each start tries them again. */
  hasUnreadable: boolean;
  /** False on a new device until the first reply has arrived. */
  hasData: boolean;
  /** Whether finished tasks have been read from storage. */
  hasHistory: boolean;
}

/** Hears of what the user should see: cached rows with the queued edits laid on top. */
export interface SyncListener {
  /** Only what changed. A record that did not change keeps its identity. */
  onRecords(changes: readonly Change[], user: User): void;
  onStatus(status: SyncStatus): void;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels the call. */
  after(ms: number, call: () => void): () => void;
}

export interface SyncEngineOptions {
  /** The account as of sign-in. A newer copy in the cache takes its place. */
  user: User;
  /** This user's own storage: the engine may use every key in it. */
  storage: KeyValueStore;
  transport: Transport;
  listener: SyncListener;
  newId(): string;
  /** The device's own by default. */
  clock?: Clock;
}

export type SaveOutcome = { ok: true; undo: Save } | { ok: false; error: ApiError };

export interface SyncEngine {
  /** Reads the queue and all but finished tasks, tells the listener, and starts to sync. */
  start(): Promise<void>;
  /** Reads finished tasks, once. */
  loadHistory(): Promise<void>;
  /**
   * Checks a save by the shared rules, tells the listener before it returns, and queues it.
   * If one intent is refused, none applies. A form passes the `seen` of when it opened;
   * `SEEN_NOTHING` keeps whatever text the save replaces as another version.
   */
  save(save: Save, seen?: number): SaveOutcome;
  /** The account version that the user is looking at. */
  seen(): number;
  /** Syncs without waiting for a back-off, unless `version` is here already. Never rejects. */
  syncNow(version?: number): Promise<void>;
  /** Queues a failure again, as it was or as `revised`, with the `seen` that it had. */
  retry(failureId: string, revised?: Save): SaveOutcome;
  discard(failureId: string): void;
  discardUnreadable(): void;
  /** Ends syncing. Once it resolves, the engine writes nothing more to storage. */
  stop(): Promise<void>;
}
