import { createSelector } from '@reduxjs/toolkit';
import {
  missingResults,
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
import { selectToday, selectWording } from '../device/selectors.js';
import { selectFinishedRaces } from '../race/results.js';
import { selectAll } from '../records/selectors.js';
import { selectFollowedPlan, selectPlan, selectPlans } from '../training/index.js';
import { selectCustomZones, selectLevelsWith, selectThresholdsAt } from './thresholds.js';

export const selectTests = createSelector([selectAll('test')], newestTestsFirst);

/** The plan that gives the pool and equipment: the one named, or else the athlete's present one. */
export const selectLevelPlan = (state, planId) =>
  selectPlan(state, planId) ?? selectFollowedPlan(state) ?? selectPlans(state)[0];

/** Today's thresholds. A plan that isn't followed goes by its own levels where tests are missing. */
export const selectThresholds = createSelector(
  [
    selectThresholdsAt,
    selectTests,
    selectToday,
    (state, planId) =>
      planId !== selectFollowedPlan(state)?.id &&
      selectLevelsWith(state, selectPlan(state, planId)),
  ],
  (thresholdsAt, tests, today, otherLevels) =>
    otherLevels ? thresholdsOn(tests, today, otherLevels) : thresholdsAt(today),
);

export const selectZoneSets = createSelector([selectThresholds, selectCustomZones], zoneSets);

/** All that turns a session's blocks into targets. One that was lived keeps those it had. */
export const selectTargetContext = createSelector(
  [
    (state, session) => selectLevelPlan(state, session.planId),
    (state, session) => session.targets?.thresholds ?? selectThresholds(state, session.planId),
    (state, session) => (session.targets ? session.targets.customZones : selectCustomZones(state)),
    (_state, session) => session.targets,
    (_state, session) => session.sport,
    (_state, session) => session.tuneUpId,
  ],
  (plan, thresholds, customZones, lived, sport, tuneUpId) => ({
    sport,
    zones: zoneSets(thresholds, customZones),
    pacing: racePacing(raceOfSession({ tuneUpId }, plan), thresholds),
    equipment: (lived ?? plan).equipment,
    pool: (lived ?? plan).pool,
  }),
);

/** The function that describes each of a session's blocks in this athlete's zones and units. */
export const selectBlockDescriber = createSelector(
  [selectTargetContext, (state, _session, i18n) => selectWording(state, i18n)],
  // A season's calendar describes thousands of blocks, most of them alike.
  (context, wording) =>
    memoize(block => describeBlock(block, context, wording), { getCacheKey: JSON.stringify }),
);

export const selectMissingResults = createSelector(
  [
    (_state, session) => session,
    selectTests,
    (state, session) => selectLevelPlan(state, session.planId).equipment,
  ],
  missingResults,
);

export const selectThresholdOffer = createSelector(
  [
    state =>
      selectActivitiesBetween(state, offerEvidenceStart(selectToday(state)), selectToday(state)),
    state => selectFinishedRaces(state, offerEvidenceStart(selectToday(state))),
    selectTests,
    selectThresholds,
    state => state.records.declinedOffer,
    selectToday,
  ],
  (activities, races, tests, thresholds, declined, today) =>
    thresholdOffer({ activities, races, tests, thresholds, declined }, today),
);
