/** Tabs share one storage, so only the tab that holds this may run the sync engine. */
export interface TabLock {
  /** Resolves once this tab holds the lock. Calls `onWait` first if another tab has it. */
  acquire(onWait: () => void): Promise<void>;
  /** Calls `giveWay` once, when another tab asks for the lock or has taken it. */
  whenWanted(giveWay: () => void): void;
  /** Ends this tab's wait by having the others give way. */
  demand(): void;
  release(): void;
}

/** A phone runs one copy of the app. */
export const createTabLock = (): TabLock => ({
  acquire: async () => {},
  whenWanted() {},
  demand() {},
  release() {},
});
