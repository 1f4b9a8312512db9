import dayjs from 'dayjs';
import { omit } from 'es-toolkit';
import { getChanges, readRecords } from 'react-native-health-connect';
import { readAllRecords, since } from './records.js';

const PAGE_SIZE = 20;
const ALL_TIME = new Date(0).toISOString();
const DAYS_WITHOUT_HISTORY_PERMISSION = 30;

const startsById = sessions =>
  Object.fromEntries(
    sessions.map(({ metadata, startTime }) => [metadata.id, Date.parse(startTime)]),
  );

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
async function goneIds(seenStarts) {
  const sessions = await fromEarliestAllowed(from =>
    readAllRecords('ExerciseSession', since(from)),
  );
  const readableFrom = Date.parse(sessions.at(-1)?.startTime);
  const starts = startsById(sessions);
  return Object.keys(seenStarts).filter(id => !(id in starts) && seenStarts[id] >= readableFrom);
}

async function nextPage(place, seenStarts) {
  if (!place.changesToken) return firstPage();
  if (place.pageToken) return historyPage(place);

  const changes = await getChanges({ changesToken: place.changesToken });
  if (changes.changesTokenExpired) {
    return { ...(await firstPage()), deletedIds: await goneIds(seenStarts) };
  }
  return {
    sessions: changes.upsertionChanges.map(({ record }) => record),
    deletedIds: changes.deletionChanges.map(({ recordId }) => recordId),
    cursor: { changesToken: changes.nextChangesToken },
    hasMore: changes.hasMore,
  };
}

/**
 * One page of sessions: first the history, newest first, and from then on what changed.
 * The cursor lists what this store has shown, since the account also holds other phones' workouts.
 */
export async function changedSessions({ seenStarts = {}, ...place } = {}) {
  const page = await nextPage(place, seenStarts);
  const seenNow = omit({ ...seenStarts, ...startsById(page.sessions) }, page.deletedIds);
  return { ...page, cursor: { ...page.cursor, seenStarts: seenNow } };
}
