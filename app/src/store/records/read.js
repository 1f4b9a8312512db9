// A launch reads what Today shows first, and the years before it once Today is on screen.
import { LOOKBACK_DAYS, addDays, choicesOfPlan, localDateOf, withChanges } from '@tercet/core';
import { difference, groupBy } from 'es-toolkit';
import { DATED_KINDS } from '../../db/records.js';
import { LOADED_KINDS, allRecordsRead, olderRecordsRead } from './recordsSlice.js';
import { listOf, tableOf } from './table.js';

// Today's figures look back four weeks.
const RECENT_DAYS = 35;
// Twins can lie either side of midnight.
const MARGIN_DAYS = 2;

/** Early enough to take in the whole of the last plan followed, and of any that ran lately. */
function recentStart({ plan, planChange, following }, today) {
  const lately = addDays(today, -RECENT_DAYS);
  const choices = choicesOfPlan(listOf(following), today);
  const changesOf = groupBy(listOf(planChange), change => change.planId);
  const raceDateOf = id => withChanges(plan[id], changesOf[id] ?? [], today).raceDate;
  const isRecent = id => plan[id] && (id === choices.at(-1)?.planId || raceDateOf(id) >= lately);
  const starts = [
    ...choices.filter(({ planId }) => isRecent(planId)),
    ...listOf(plan).filter(({ id }) => isRecent(id)),
  ].map(({ startDate }) => addDays(startDate, -LOOKBACK_DAYS));
  return addDays([lately, ...starts].sort()[0], -MARGIN_DAYS);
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
