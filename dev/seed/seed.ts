import { DAY_MS, addDays, dayOf, deriveId, type Intent, type ItemEntity } from '@fourmost/core';

/** One feature's sample data. The free login cannot hold what needs Pro. */
export type Seed = (login: 'pro' | 'free') => Intent[];

/** Lets seeds link to each other's items, and tests find them, by title or name. */
export const seedId = (entity: ItemEntity, name: string) => deriveId('seed', entity, name);

export const daysAgo = (count: number) => new Date(Date.now() - count * DAY_MS).toISOString();

export const inDays = (count: number) => addDays(dayOf(Date.now()), count);
