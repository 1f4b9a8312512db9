import dayjs from 'dayjs';
import { getChanges, readRecords } from 'react-native-health-connect';
import { readAllRecords, since } from './records.js';
import { readStoreId } from './storeId.js';

const PAGE_SIZE = 20;
const ALL_TIME = new Date(0).toISOString();
const DAYS_WITHOUT_HISTORY_PERMISSION = 30;

async function fromEarliestAllowed(read) {
  try {
    return await read(ALL_TIME);
  } catch (error) {
    // The library never reports the history permission, so only trying tells.
    if (error.code !== 'PERMISSION_ERROR') throw error;
    return read(dayjs().subtract(DAYS_WITHOUT_HISTORY_PERMISSION, 'day').toISOString());
  }
}

async function historyPage({ changesToken, from, pageToken }) {
  const page = await readRecords('ExerciseSession', {
    ...since(from),
    pageSize: PAGE_SIZE,
    pageToken,
  });
  const cursor = { changesToken, ...(page.pageToken && { from, pageToken: page.pageToken }) };
  return { sessions: page.records, deletedIds: [], cursor, hasMore: true };
}

/** The token comes first, so that nothing written while the history is read goes missing. */
async function firstPage() {
  const { nextChangesToken: changesToken } = await getChanges({ recordTypes: ['ExerciseSession'] });
  return fromEarliestAllowed(from => historyPage({ changesToken, from }));
}

/** What lies before the oldest readable session may only be withheld, so it doesn't count as gone. */
async function readInventory() {
  const sessions = await fromEarliestAllowed(from =>
    readAllRecords('ExerciseSession', since(from)),
  );
  if (!sessions.length) return undefined;
  return {
    storeId: await readStoreId(),
    since: new Date(sessions.at(-1).startTime).toISOString(),
    workoutIds: sessions.map(({ metadata }) => metadata.id),
  };
}

/**
 * One page of sessions: first the history, newest first, and from then on what changed. Where the
 * store has forgotten its deletions, the `inventory` of what it still holds stands in for them.
 */
export async function changedSessions(cursor = {}) {
  if (!cursor.changesToken) return firstPage();
  if (cursor.pageToken) return historyPage(cursor);

  const changes = await getChanges({ changesToken: cursor.changesToken });
  if (changes.changesTokenExpired) {
    return { ...(await firstPage()), inventory: await readInventory() };
  }
  return {
    sessions: changes.upsertionChanges.map(({ record }) => record),
    deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
    cursor: { changesToken: changes.nextChangesToken },
    hasMore: changes.hasMore,
  };
}
