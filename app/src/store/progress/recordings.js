// These analyses read many curves, so they are worked out when shown, and never kept in the store.
import { createSelector } from '@reduxjs/toolkit';
import {
  ENDURANCE_SPORTS,
  PEAK_DAYS,
  activityPeaks,
  addDays,
  bestsByDuration,
  intensityMondays,
  timeByIntensity,
  weeklyIntensity,
} from '@tercet/core';
import { chunk } from 'es-toolkit';
import { readCurves, readRecording, selectActivitiesBetween } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { paced } from '../pacing.js';
import { selectZonesAt } from '../zones/index.js';
import { selectOutingsSince } from './volume.js';

const READ_AT_ONCE = 10;

async function mapPaced(items, read) {
  const pause = paced();
  const results = [];
  for (const some of chunk(items, READ_AT_ONCE)) {
    results.push(...(await Promise.all(some.map(read))));
    await pause();
  }
  return results;
}

// Each selector gives a thunk, and a new one when its answer may have changed. A curve is written
// with its source's detail.
const selectDetails = state => state.records.sourceDetail;

export const selectIntensityReader = createSelector(
  [
    state => selectOutingsSince(state, intensityMondays(selectToday(state))[0]),
    selectZonesAt,
    selectToday,
    selectDetails,
  ],
  (outings, zonesAt, today) => async dispatch => {
    const counted = outings.filter(({ sport }) => ENDURANCE_SPORTS.includes(sport));
    const shares = await mapPaced(counted, async outing => {
      const { localDate, session } = outing;
      const recording = session ? null : await dispatch(readRecording(outing));
      return { localDate, ...timeByIntensity(outing, recording, zonesAt(localDate)) };
    });
    return weeklyIntensity(shares, today);
  },
);

const selectYear = state =>
  selectActivitiesBetween(
    state,
    addDays(selectToday(state), 1 - PEAK_DAYS.year),
    selectToday(state),
  );

/** Its thunk gives `{[sport]: bests}`, for the sports that have any. */
export const selectPeaksReader = createSelector(
  [selectYear, selectToday, selectDetails],
  (activities, today) => async dispatch => {
    const bySport = {};
    for (const sport of ENDURANCE_SPORTS) {
      const own = activities.filter(activity => activity.sport === sport);
      const held = await mapPaced(own, async activity => ({
        activity,
        peaks: activityPeaks(activity, await dispatch(readCurves(activity))),
      }));
      const bests = bestsByDuration(sport, held, today);
      if (bests.length) bySport[sport] = bests;
    }
    return bySport;
  },
);
