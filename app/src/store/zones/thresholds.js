// Load, zones and formats all read these, so they depend on nothing but the records.
import { createSelector } from '@reduxjs/toolkit';
import {
  ENDURANCE_SPORTS,
  levelInSport,
  sportsOfPlan,
  thresholdsOn,
  withChanges,
  zoneSets,
} from '@tercet/core';
import { isEqual, mapValues, memoize, sortBy } from 'es-toolkit';
import { selectIsPremium } from '../premium/premiumSlice.js';
import { selectAll } from '../records/selectors.js';

const FIRST_DATE = '0001-01-01';
const LAST_DATE = '9999-12-31';

/** Each plan as it was taken up, oldest first. The newest plan stands in until one is followed. */
const selectPlansTakenUp = createSelector(
  [selectAll('following'), state => state.records.plan, selectAll('planChange')],
  (following, records, changes) => {
    const changesOf = ({ id }) => changes.filter(({ planId }) => planId === id);
    const plans = mapValues(records, plan => withChanges(plan, changesOf(plan), LAST_DATE));
    const followed = sortBy(following, ['startDate'])
      .filter(({ planId, withdrawn }) => plans[planId] && !withdrawn)
      .map(({ planId, startDate }) => ({ since: startDate, plan: plans[planId] }));
    const newest = sortBy(Object.values(plans), ['createdAt']).slice(-1);
    return followed.length ? followed : newest.map(plan => ({ since: FIRST_DATE, plan }));
  },
);

const holding = (takenUp, sport) =>
  takenUp.filter(({ plan }) => sportsOfPlan(plan).includes(sport));

/** The plan that last had the athlete swim, and so names their pool. */
export const selectPoolPlan = createSelector(
  [selectPlansTakenUp],
  takenUp => holding(takenUp, 'swim').at(-1)?.plan,
);

// A swim plan says nothing of how the athlete rides, so each sport keeps the level last stated.
function levelsAfter(takenUp) {
  const levelIn = sport =>
    levelInSport((holding(takenUp, sport).at(-1) ?? takenUp.at(-1)).plan, sport);
  const sportLevels = Object.fromEntries(ENDURANCE_SPORTS.map(sport => [sport, levelIn(sport)]));
  return { since: takenUp.at(-1).since, sportLevels };
}

const selectStatedLevels = createSelector(
  [selectPlansTakenUp],
  takenUp => takenUp.map((_each, index) => levelsAfter(takenUp.slice(0, index + 1))),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

// Equal thresholds are one object, so a new test scores again only the weeks that it bears on.
const shared = memoize(thresholds => thresholds, { getCacheKey: JSON.stringify });

// A lapse hides the athlete's own zones and keeps them, so that they return with Premium.
export const selectCustomZones = state =>
  selectIsPremium(state) ? state.records.customZones : undefined;

/** From a date to its thresholds. Without a test they go by the plan followed then. */
export const selectThresholdsAt = createSelector(
  [selectAll('test'), selectStatedLevels],
  (tests, levels) => {
    const levelOn = date => levels.findLast(({ since }) => since <= date) ?? levels[0];
    const changeDates = [
      ...tests.map(test => test.date),
      ...levels.map(level => level.since),
    ].sort();
    const from = memoize(date => shared(thresholdsOn(tests, date, levelOn(date))));
    return memoize(date => from(changeDates.findLast(each => each <= date) ?? FIRST_DATE));
  },
);

/** From a date to its zone sets. The athlete's own zones hold for every date. */
export const selectZonesAt = createSelector(
  [selectThresholdsAt, selectCustomZones],
  (thresholdsAt, customZones) => {
    const zonesOf = memoize(thresholds => zoneSets(thresholds, customZones));
    return date => zonesOf(thresholdsAt(date));
  },
);

/** The levels that would hold if a plan were taken up. */
export const selectLevelsWith = createSelector(
  [selectPlansTakenUp, (_state, plan) => plan],
  (takenUp, plan) => plan && levelsAfter([...takenUp, { plan }]),
);
