import { SEEN_NOTHING, sameValue, type User } from '@fourmost/core';
import { z } from 'zod';
import { userShape } from '../shapes';
import type { DeviceStore } from '../storage/DeviceStore';

const KEY = 'bookmark';

/** Below every write, yet not `SEEN_NOTHING`, with which a device conflicts with itself. */
export const SEEN_AT_FIRST = SEEN_NOTHING + 1;

const schema = z.object({
  deviceId: z.string(),
  user: userShape,
  cursor: z.string().nullable(),
  /** The account version that the cache holds whole. Null until a first reply. */
  version: z.number().nullable(),
  /** The version at which a sync last ended with an empty queue. */
  seen: z.number(),
});
type Place = z.output<typeof schema>;

/** Who this device is, and how far it has read the account. */
export class Bookmark {
  place: Readonly<Place>;

  constructor(
    private readonly store: DeviceStore,
    user: User,
    deviceId: string,
  ) {
    this.place = { deviceId, user, cursor: null, version: null, seen: SEEN_AT_FIRST };
  }

  async read() {
    const [stored] = await this.store.read([KEY], schema);
    if (!stored) return this.store.set(KEY, () => this.place);
    const { user } = this.place;
    this.place = user.updatedAt > stored.user.updatedAt ? { ...stored, user } : stored;
  }

  move(to: Partial<Place>) {
    const place = { ...this.place, ...to };
    if (sameValue(place, this.place)) return;
    this.place = place;
    this.store.set(KEY, () => place);
  }
}
