import { randomUUID } from 'node:crypto';
import {
  creating,
  flagsOf,
  type FieldsOf,
  type Intent,
  type Quadrant,
  type Save,
  type SyncRequest,
} from '@fourmost/core';
import { FakeAccount } from '../../../test/fakes/api';
import { TestDevice, VirtualTime } from '../../../test/fakes/device';
import type { Transport } from '../src';

export const MINUTE = 60_000;

export const saveOf = (...intents: Intent[]): Save => ({ intents });

export const newTask = (
  title: string,
  quadrant: Quadrant = 'LATER',
  fields: Partial<FieldsOf<'task'>> = {},
) => creating('task', randomUUID(), { title, ...flagsOf(quadrant), ...fields });

export const newTasks = (count: number, quadrant?: Quadrant, fields?: Partial<FieldsOf<'task'>>) =>
  Array.from({ length: count }, (_, index) => newTask(`Task ${index + 1}`, quadrant, fields));

/** One Pro account on the API fake, and devices that sync with it. */
export class World {
  readonly time = new VirtualTime();
  readonly server: FakeAccount;
  readonly requests: SyncRequest[] = [];
  /** Stands between every device and the server. */
  network: Transport = async (request) => this.server.sync(request);

  constructor(pageBytes?: number) {
    const proUntil = '2030-01-01T00:00:00.000Z';
    this.server = new FakeAccount({ proUntil }, { now: this.time.now, pageBytes });
  }

  /** A device that has synced, and has saved and sent `intents`. */
  async device(intents: Intent[] = [], clockErrorMs = 0) {
    const device = await new TestDevice({
      user: this.server.user,
      clock: this.time.clock(clockErrorMs),
      transport: (request) => {
        this.requests.push(request);
        return this.network(request);
      },
    }).start();
    device.save({ intents });
    await device.sync();
    return device;
  }

  /** Two devices that both hold `intents`, and have gone offline. */
  async offlinePair(...intents: Intent[]) {
    const pair = [await this.device(intents), await this.device()] as const;
    for (const device of pair) device.isOnline = false;
    return pair;
  }

  /** Puts `fault` in the network's place until the returned function is called. */
  breakNetwork(fault: (request: SyncRequest) => unknown) {
    const { network } = this;
    this.network = async (request) => fault(request) as never;
    return () => void (this.network = network);
  }
}

/** In turn, and twice over, so that each has heard of all the others. */
export async function syncAll(...devices: TestDevice[]) {
  for (const device of [...devices, ...devices]) await device.sync();
}
