import { createSelector } from '@reduxjs/toolkit';
import { addDays, mergeDoubt } from '@tercet/core';
import { selectAll } from '../records/selectors.js';
import { selectThresholdsAt } from '../zones/thresholds.js';
import { activitiesBetween, indexByWeek, latestWeeks, personalRecordsIn } from './history.js';

const DOUBTED_COUNT = 30;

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

export const selectActivitiesBetween = (state, from, to) =>
  activitiesBetween(selectFacts(state), from, to);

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

export const selectPersonalRecords = state => personalRecordsIn(selectFacts(state));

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
