import { idsOf } from '@tercet/core';
import { groupBy, mapValues } from 'es-toolkit';
import { inTransaction } from '../db/pool.js';
import { giveReceipt, takeTurn } from '../db/syncLog.js';
import { applyEntries, isEntrysFault } from './applyEntries.js';
import { checkPosition } from './checkPosition.js';

const stampsOf = changes =>
  mapValues(
    groupBy(changes, change => change.kind),
    ofKind => ofKind.map(({ id, stamps }) => ({ id, stamps })),
  );

async function pushInTurn(db, userId, request, { quotaMb, withSavepoints }) {
  const before = await takeTurn(db, userId, request, idsOf(request.entries));
  await checkPosition(db, userId, request, before);

  const isFull = before.usedBytes >= quotaMb * 1024 * 1024;
  const turn = { ...before, isFull, withSavepoints };
  const { appliedIds, refused, needsEcho } = await applyEntries(db, userId, request, turn);

  const { lastEntryId, changes = [] } = appliedIds.length
    ? await giveReceipt(db, userId, appliedIds, before.latest)
    : before;
  const latest = changes.at(-1)?.version ?? before.latest;

  // A phone that was up to date has no use for an echo of its own entries, only for their stamps.
  const holdsAll = request.cursor === before.latest && !needsEcho;
  const [cursor, stamps] = holdsAll ? [latest, stampsOf(changes)] : [request.cursor, {}];
  return { latest, lastEntryId, cursor, refused, put: {}, remove: {}, stamps };
}

/** Stores a request's entries in one transaction, and gives a reply that holds no records. */
export function push(pool, userId, request, quotaMb) {
  const attempt = withSavepoints =>
    inTransaction(pool, db => pushInTurn(db, userId, request, { quotaMb, withSavepoints }));
  // Savepoints are dear, and only of use in the rare request with an entry that fails on the way.
  return attempt(false).catch(error => {
    if (!isEntrysFault(error)) throw error;
    return attempt(true);
  });
}
