// A launch reads what Today shows first, and the years before it once Today is on screen.
import { addDays, localDateOf } from '@tercet/core';
import { difference, sortBy } from 'es-toolkit';
import { DATED_KINDS } from '../../db/records.js';
import { LOADED_KINDS, allRecordsRead, olderRecordsRead } from './recordsSlice.js';
import { listOf, tableOf } from './table.js';

// Today's figures look back four weeks.
const RECENT_DAYS = 35;
// Twins can lie either side of midnight, and `createdAt` is in UTC.
const MARGIN_DAYS = 2;

/** Early enough to take in the whole of the last plan followed, and of any that ran lately. */
function recentStart({ plan, following }, today) {
  const lately = addDays(today, -RECENT_DAYS);
  const lastPlanId = sortBy(listOf(following), ['startDate']).at(-1)?.planId;
  const isRecent = id => plan[id] && (id === lastPlanId || plan[id].raceDate >= lately);
  const [earliest] = [
    lately,
    ...listOf(following).flatMap(({ planId, startDate }) => (isRecent(planId) ? startDate : [])),
    ...listOf(plan).flatMap(({ id, startDate, createdAt }) =>
      isRecent(id) ? [startDate, createdAt.slice(0, 10)] : [],
    ),
  ].sort();
  return addDays(earliest, -MARGIN_DAYS);
}

const readTables = async (kinds, read) =>
  Object.fromEntries(await Promise.all(kinds.map(async kind => [kind, tableOf(await read(kind))])));

export async function readRecentState({ db, clock }) {
  const [undated, local] = await Promise.all([
    readTables(difference(LOADED_KINDS, DATED_KINDS), db.readRecords),
    db.readLocalValues(),
  ]);
  const since = recentStart(undated, localDateOf(clock.now()));
  const recent = await readTables(DATED_KINDS, kind => db.readRecent(kind, since));
  return { records: { ...undated, ...recent }, local, since };
}

export const readOlderRecords =
  since =>
  async (dispatch, _getState, { db }) => {
    for (const kind of DATED_KINDS) {
      dispatch(olderRecordsRead({ put: { [kind]: await db.readOlder(kind, since) } }));
    }
    dispatch(allRecordsRead());
  };
