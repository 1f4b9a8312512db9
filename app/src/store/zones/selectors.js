import { createSelector } from '@reduxjs/toolkit';
import {
  newestTestsFirst,
  offerEvidenceStart,
  raceOfSession,
  racePacing,
  thresholdOffer,
  thresholdsOn,
  zoneSets,
} from '@tercet/core';
import { memoize } from 'es-toolkit';
import { describeBlock } from '../../format/blockTexts.js';
import { selectActivitiesBetween } from '../activities/index.js';
import { selectFormat, selectToday } from '../device/selectors.js';
import { selectIsPremium } from '../premium/index.js';
import { selectAll } from '../records/selectors.js';
import { selectFollowedPlan, selectPlans } from '../training/index.js';

export const selectTests = createSelector([selectAll('test')], newestTestsFirst);

/** The plan whose levels stand in for missing tests: the one named, or else the athlete's present one. */
export const selectLevelPlan = (state, planId) =>
  state.records.plan[planId] ?? selectFollowedPlan(state) ?? selectPlans(state)[0];

export const selectThresholds = createSelector(
  [selectTests, selectToday, selectLevelPlan],
  thresholdsOn,
);

// A lapse hides the athlete's own zones and keeps them, so that they return with Premium.
const selectCustomZones = state => (selectIsPremium(state) ? state.records.customZones : undefined);

export const selectZoneSets = createSelector([selectThresholds, selectCustomZones], zoneSets);

/** All that turns a session's blocks into targets. */
export const selectTargetContext = createSelector(
  [
    (state, session) => selectLevelPlan(state, session.planId),
    (state, session) => selectThresholds(state, session.planId),
    (state, session) => selectZoneSets(state, session.planId),
    (_state, session) => session.sport,
    (_state, session) => session.tuneUpId,
    (_state, session) => session.isRaceLeg,
  ],
  (plan, thresholds, zones, sport, tuneUpId, isRaceLeg) => ({
    sport,
    zones,
    pacing: racePacing(raceOfSession({ tuneUpId }, plan), thresholds),
    equipment: plan.equipment,
    pool: plan.pool,
    isRace: Boolean(isRaceLeg || tuneUpId),
  }),
);

/** The function that describes each of a session's blocks in this athlete's zones and units. */
export const selectBlockDescriber = createSelector(
  [
    selectTargetContext,
    (state, _session, i18n) => selectFormat(state, i18n),
    (_state, _session, i18n) => i18n,
  ],
  // A season's calendar describes thousands of blocks, most of them alike.
  (context, format, { t }) =>
    memoize(block => describeBlock(block, context, { t, format }), { getCacheKey: JSON.stringify }),
);

export const selectThresholdOffer = createSelector(
  [
    state =>
      selectActivitiesBetween(state, offerEvidenceStart(selectToday(state)), selectToday(state)),
    selectTests,
    selectThresholds,
    state => state.records.declinedOffer,
    selectToday,
  ],
  (activities, tests, thresholds, declined, today) =>
    thresholdOffer({ activities, tests, thresholds, declined }, today),
);
