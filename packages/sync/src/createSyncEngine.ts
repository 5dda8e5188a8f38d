import type { Clock, SyncEngine, SyncEngineOptions, SyncStatus, Transport } from './contract';
import { Courier } from './loop/Courier';
import { SyncLoop } from './loop/SyncLoop';
import { Replica, type Surroundings } from './Replica';
import { Saver, refused } from './saving/Saver';
import { DeviceStore } from './storage/DeviceStore';

const deviceClock: Clock = {
  now: () => Date.now(),
  after(ms, call) {
    const timer = setTimeout(call, ms);
    return () => clearTimeout(timer);
  },
};

const differs = (a: SyncStatus, b: SyncStatus) =>
  (Object.keys(a) as (keyof SyncStatus)[]).some((name) => a[name] !== b[name]);

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { listener, clock = deviceClock } = options;
  let phase: 'opening' | 'open' | 'stopped' = 'opening';
  let opening: Promise<void> | undefined;
  let told: SyncStatus | undefined;

  const device: Surroundings = {
    newId: () => options.newId(),
    now: () => new Date(clock.now()).toISOString(),
    publish() {
      if (phase !== 'open') return;
      void store.flush();
      replica.view.tell(listener);
      tellStatus();
    },
  };

  const transport: Transport = async (request) => {
    const reply = phase === 'open' && (await options.transport(request));
    if (!reply || phase !== 'open') throw new Error('No reply came while the engine ran.');
    return reply;
  };

  const store = new DeviceStore(options.storage, tellStatus);
  const replica = new Replica(store, options.user, device);
  const courier = new Courier(replica, device, transport);
  const loop = new SyncLoop(
    {
      exchange: () => courier.exchange(),
      hasVersion: (version) => version <= (replica.bookmark.place.version ?? -1),
      onLinkChange: tellStatus,
    },
    clock,
  );
  const saver = new Saver(replica, device, () => {
    loop.soon();
    device.publish();
  });

  function tellStatus() {
    if (phase !== 'open') return;
    const status: SyncStatus = {
      unsent: replica.queue.editCount,
      link: loop.link,
      failures: replica.failures.list,
      storageFailed: store.hasFailed,
      hasUnreadable: replica.queue.hasUnreadable,
      hasData: replica.bookmark.place.version !== null,
      hasHistory: replica.hasHistory,
    };
    if (told && !differs(told, status)) return;
    told = status;
    listener.onStatus(status);
  }

  const start = () =>
    (opening ??= replica.open().then(() => {
      if (phase === 'stopped') return;
      phase = 'open';
      device.publish();
      void loop.now();
    }));

  return {
    start,
    async loadHistory() {
      if (phase === 'stopped') return;
      await start();
      if (replica.hasHistory) return;
      const { damageCount } = replica;
      await replica.loadHistory();
      if (replica.damageCount > damageCount) void loop.now();
    },
    save: (save, seen) => (phase === 'open' ? saver.save(save, seen) : refused('UNAVAILABLE')),
    seen: () => replica.bookmark.place.seen,
    async syncNow(version) {
      if (phase !== 'open') return;
      await loop.now(version);
      await store.flush();
    },
    retry: (id, revised) => (phase === 'open' ? saver.retry(id, revised) : refused('UNAVAILABLE')),
    discard(failureId) {
      replica.failures.remove(failureId);
      device.publish();
    },
    discardUnreadable() {
      replica.queue.discardUnreadable();
      device.publish();
    },
    async stop() {
      phase = 'stopped';
      loop.stop();
      await Promise.allSettled([opening]);
      await store.close();
    },
  };
}
