import { ITEM_ENTITIES, type ApiError, type Change, type User } from '@fourmost/core';
import { z } from 'zod';

const ENTITY_SET = new Set<unknown>(ITEM_ENTITIES);

const isChange = (change: Partial<Change> | null) =>
  ENTITY_SET.has(change?.entity) &&
  typeof change?.id === 'string' &&
  (change.record === null || change.record?.id === change.id);

// The server validated these when it wrote them. The checks here only tell ours from damaged or
// foreign data, because a schema per record would be most of the cost of starting.
export const changesShape = z.custom<Change[]>(
  (value) => Array.isArray(value) && value.every(isChange),
);

const having = <T>(name: keyof T & string) =>
  z.custom<T>((value) => typeof (value as T | null)?.[name] === 'string');

export const userShape = having<User>('id');
export const errorShape = having<ApiError>('code');
