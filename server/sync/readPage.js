import { idsOf } from '@tercet/core';
import { difference, groupBy, mapValues } from 'es-toolkit';
import { readRecords } from '../db/records.js';
import { readVersionsAfter } from '../db/syncLog.js';

const PAGE = { maxRecords: 1000, maxBytes: 1_000_000 };

const byKind = versions => groupBy(versions, version => version.kind);

const stampsOf = versions =>
  mapValues(byKind(versions), changed => changed.map(({ id, stamps }) => ({ id, stamps })));

/** The oldest changes above a cursor, each record as JSON text, and the cursor after them. */
export async function readPage(db, userId, cursor) {
  const versions = await readVersionsAfter(db, userId, cursor, PAGE);
  const page = { put: {}, remove: {}, cursor: versions.at(-1)?.version ?? cursor };

  for (const [kind, changed] of Object.entries(byKind(versions))) {
    const records = await readRecords(db, userId, kind, idsOf(changed));
    const removedIds = difference(idsOf(changed), idsOf(records));
    if (records.length) page.put[kind] = records.map(record => record.json);
    if (removedIds.length) page.remove[kind] = removedIds;
  }
  return { ...page, stamps: stampsOf(versions) };
}

/** The stamps of all changes above a cursor, for the phone that has just made them. */
export const readStamps = async (db, userId, cursor) =>
  stampsOf(await readVersionsAfter(db, userId, cursor, {}));
