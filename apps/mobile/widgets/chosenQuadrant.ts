import { QUADRANTS } from '@fourmost/core';
import type { KeyValueStore } from '@fourmost/sync';
import { z } from 'zod';
import { storedValue } from '../services/storage/storedValue';

export const NEXT_QUADRANT = 'NEXT_QUADRANT';

const [FIRST] = QUADRANTS;

/** Which quadrant's tasks one placed widget lists. */
export function chosenQuadrant(storage: KeyValueStore, widgetId: number) {
  const stored = storedValue(storage, `widgets.quadrant.${widgetId}`, z.enum(QUADRANTS));
  const read = async () => (await stored.read()) ?? FIRST;
  return {
    read,
    advance: async () => stored.write(QUADRANTS[QUADRANTS.indexOf(await read()) + 1] ?? FIRST),
    forget: stored.remove,
  };
}
