import { idsOf } from '@tercet/core';
import { difference } from 'es-toolkit';
import { readChanges } from '../db/syncLog.js';
import { checkPosition } from './checkPosition.js';

/**
 * The oldest changes above the phone's cursor, each kind's records as JSON text, and the cursor
 * after them. `receipt` is the latest that the phone holds, or is about to.
 */
export async function pull(pool, userId, request, receipt = request.lastEntryId) {
  const kinds = await readChanges(pool, userId, { cursor: request.cursor, lastEntryId: receipt });
  await checkPosition(pool, userId, request, kinds[0]);

  const { latest, lastEntryId } = kinds[0];
  const page = { latest, lastEntryId, cursor: request.cursor, put: {}, remove: {}, stamps: {} };
  for (const { kind, cursor, stamps, storedIds, records } of kinds.filter(row => row.kind)) {
    const removedIds = difference(idsOf(stamps), storedIds ?? []);
    if (records) page.put[kind] = records;
    if (removedIds.length) page.remove[kind] = removedIds;
    page.stamps[kind] = stamps;
    page.cursor = Math.max(page.cursor, cursor);
  }
  return page;
}
