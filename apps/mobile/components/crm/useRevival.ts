import { recreating, type Records } from '@fourmost/core';
import { useRecord } from '../../hooks/useRecords';

/**
 * What a form saves first if another device deleted its record meanwhile. Without it the save
 * would succeed, and what was typed would vanish.
 */
export const useRevival = <E extends 'contact' | 'activity'>(entity: E, lastSeen: Records[E]) =>
  useRecord(entity, lastSeen.id) ? [] : [recreating(entity, lastSeen)];
