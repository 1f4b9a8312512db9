import { getChanges, readRecords } from 'react-native-health-connect';
import { fromEarliestAllowed, readSessions, since } from './records.js';
import { readStoreId } from './storeId.js';

const PAGE_SIZE = 20;

async function historyPage({ changesToken, from, pageToken }) {
  const page = await readRecords('ExerciseSession', {
    ...since(from),
    pageSize: PAGE_SIZE,
    pageToken,
  });
  const cursor = { changesToken, ...(page.pageToken && { from, pageToken: page.pageToken }) };
  return { sessions: page.records, deletedIds: [], cursor, hasMore: true };
}

/** What lies before the oldest readable session may only be withheld, so it doesn't count as gone. */
async function readInventory() {
  const sessions = await readSessions();
  if (!sessions.length) return undefined;
  return {
    storeId: await readStoreId(),
    since: new Date(sessions.at(-1).startTime).toISOString(),
    workoutIds: sessions.map(({ metadata }) => metadata.id),
  };
}

/** The token comes first, so that nothing written while the history is read goes missing. */
async function firstPage() {
  const { nextChangesToken: changesToken } = await getChanges({ recordTypes: ['ExerciseSession'] });
  const page = await fromEarliestAllowed(from => historyPage({ changesToken, from }));
  return { ...page, inventory: await readInventory() };
}

/**
 * One page of sessions: first the history, newest first, and from then on what changed. A new token
 * knows of no earlier deletion, so the `inventory` of what the store still holds stands in for them.
 */
export async function changedSessions(cursor = {}) {
  if (!cursor.changesToken) return firstPage();
  if (cursor.pageToken) return historyPage(cursor);

  const changes = await getChanges({ changesToken: cursor.changesToken });
  if (changes.changesTokenExpired) return firstPage();
  return {
    sessions: changes.upsertionChanges.map(({ record }) => record),
    deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
    cursor: { changesToken: changes.nextChangesToken },
    hasMore: changes.hasMore,
  };
}
