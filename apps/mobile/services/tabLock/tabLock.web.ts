import type { TabLock } from './tabLock';

const NAME = 'fourmost-active-tab';
/** The lock may pass through other waiting tabs first, and each has to be asked. */
const ASK_EVERY_MS = 250;
/** A tab that the browser has suspended never answers. */
const ASKS_BEFORE_TAKING = 20;

/** One wait for the lock, and one hold of it. */
function takeTurn(onWait: () => void, onHeld: () => void) {
  const channel = new BroadcastChannel(NAME);
  const waiting = new AbortController();
  let asking: ReturnType<typeof setInterval> | undefined;
  let endHold: (() => void) | undefined;
  let markWanted = () => {};
  const wanted = new Promise<void>((resolve) => (markWanted = () => endHold && resolve()));
  channel.addEventListener('message', markWanted);

  function hold() {
    clearInterval(asking);
    onHeld();
    return new Promise<void>((resolve) => (endHold = resolve));
  }

  function wait() {
    onWait();
    request({ signal: waiting.signal });
  }

  function request(options: LockOptions) {
    // A hold rejects when another tab takes the lock.
    navigator.locks.request(NAME, options, (lock) => (lock ? hold() : wait())).catch(markWanted);
  }

  function demand() {
    if (asking || endHold) return;
    let asks = 0;
    const ask = () => {
      if (asks++ < ASKS_BEFORE_TAKING) return channel.postMessage('wanted');
      clearInterval(asking);
      waiting.abort();
      request({ steal: true });
    };
    asking = setInterval(ask, ASK_EVERY_MS);
    ask();
  }

  function release() {
    channel.close();
    endHold?.();
  }

  request({ ifAvailable: true });
  return { wanted, demand, release };
}

export function createTabLock(): TabLock {
  let turn: ReturnType<typeof takeTurn> | undefined;
  return {
    acquire: (onWait) => new Promise((resolve) => (turn = takeTurn(onWait, resolve))),
    whenWanted: (giveWay) => void turn?.wanted.then(giveWay),
    demand: () => turn?.demand(),
    release() {
      turn?.release();
      turn = undefined;
    },
  };
}
