import { DAY_MS } from '@fourmost/core';
import type { Database } from '../config/database';

const KEPT_MS = 30 * DAY_MS;

/**
 * A receipt goes only once its device has shown, by the `seen` of a later edit, that it dropped
 * the edit from its queue, and a month has passed for stray copies of the request to arrive.
 * A version is also the time at which it was written.
 */
export function pruneReceipts(db: Database) {
  const confirmation = db({ own: 'versions' })
    .join(
      { later: 'versions' },
      { 'later.user_id': 'own.user_id', 'later.device_id': 'own.device_id' },
    )
    .where('own.user_id', db.ref('receipts.user_id'))
    .where('own.version', db.ref('receipts.version'))
    .where('later.version', '>', db.ref('own.version'))
    .where('later.device_seen', '>=', db.ref('own.version'));
  return db('receipts')
    .where('version', '<', Date.now() - KEPT_MS)
    .whereExists(confirmation)
    .delete();
}
