import dayjs from 'dayjs';
import { getChanges, readRecords } from 'react-native-health-connect';
import { since } from './records.js';

const PAGE_SIZE = 20;
const ALL_TIME = new Date(0).toISOString();
const DAYS_WITHOUT_HISTORY_PERMISSION = 30;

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
  try {
    return await historyPage({ changesToken, from: ALL_TIME });
  } catch (error) {
    // The library never reports the history permission, so only trying tells.
    if (error.code !== 'PERMISSION_ERROR') throw error;
    const from = dayjs().subtract(DAYS_WITHOUT_HISTORY_PERMISSION, 'day').toISOString();
    return historyPage({ changesToken, from });
  }
}

/** One page of sessions: first the history, newest first, and from then on what changed. */
export async function changedSessions(cursor) {
  if (!cursor) return firstPage();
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
