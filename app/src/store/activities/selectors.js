import { createSelector } from '@reduxjs/toolkit';
import { addDays, mergeDoubt, personalRecords, thresholdsOn } from '@tercet/core';
import { isEqual, memoize, sortBy } from 'es-toolkit';
import { selectAll } from '../records/selectors.js';
import { activitiesBetween, indexByWeek, latestWeeks } from './history.js';

const FIRST_DATE = '0001-01-01';
const DOUBTED_COUNT = 30;

const selectStatedLevels = createSelector(
  [state => state.records.plan],
  plans =>
    sortBy(Object.values(plans), ['createdAt']).map(({ createdAt, level, sportLevels }) => ({
      since: createdAt.slice(0, 10),
      level,
      sportLevels,
    })),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

// Equal thresholds are one object, so a new test scores again only the weeks that it bears on.
const shared = memoize(thresholds => thresholds, { getCacheKey: JSON.stringify });

// Without a test, a date goes by the level last stated by then, so a new plan rewrites no history.
const selectThresholdsAt = createSelector(
  [state => state.records.test, selectStatedLevels],
  (testsById, levels) => {
    const tests = Object.values(testsById);
    const levelOn = date => levels.findLast(({ since }) => since <= date) ?? levels[0];
    const changeDates = [
      ...tests.map(test => test.date),
      ...levels.map(level => level.since),
    ].sort();
    const from = memoize(date => shared(thresholdsOn(tests, date, levelOn(date))));
    return memoize(date => from(changeDates.findLast(each => each <= date) ?? FIRST_DATE));
  },
);

export const selectFacts = createSelector(
  [
    createSelector([selectAll('source')], indexByWeek),
    state => state.records.sourceDetail,
    state => state.records.sourceDecision,
    selectThresholdsAt,
  ],
  // The caches remember `version`, not the facts, which would keep old states in memory.
  (index, details, decisions, thresholdsAt) => ({
    index,
    details,
    decisions,
    thresholdsAt,
    version: Symbol(),
  }),
);

export const selectHistoryVersion = state => selectFacts(state).version;

export const selectActivitiesBetween = (state, from, to) =>
  activitiesBetween(selectFacts(state), from, to);

export const selectActivities = state => selectActivitiesBetween(state, FIRST_DATE, '9999-12-31');

/** With the days on either side, since one workout's sources can lie either side of midnight. */
export const selectActivitiesAround = (state, date) =>
  selectActivitiesBetween(state, addDays(date, -1), addDays(date, 1));

/** Finds an activity by any of its source ids, so an id stays good when a twin arrives. */
export function selectActivity(state, id) {
  const date = state.records.source[id]?.localDate;
  if (!date) return undefined;
  return selectActivitiesAround(state, date).find(activity =>
    activity.sources.some(source => source.id === id),
  );
}

export const selectPersonalRecords = createSelector([selectActivities], personalRecords);

export const selectLatestWeeks = createSelector(
  [selectFacts, (_state, sport) => sport, (_state, _sport, count) => count],
  latestWeeks,
);

export const selectMergeDoubt = createSelector(
  [
    (_state, activity) => activity,
    (state, activity) => selectActivitiesAround(state, activity.localDate),
    state => state.records.sourceDecision,
  ],
  mergeDoubt,
);

/** The newest doubt in the last few weeks' activities. An older one waits on its Activity screen. */
export const selectLatestMergeDoubt = createSelector([selectFacts], facts => {
  const recent = latestWeeks(facts, null, DOUBTED_COUNT).flat().slice(0, DOUBTED_COUNT);
  return recent.map(activity => mergeDoubt(activity, recent, facts.decisions)).find(Boolean);
});
