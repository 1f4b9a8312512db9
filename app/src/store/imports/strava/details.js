import { recordingRecords, sensorsOf, summariseSensors } from '@tercet/core';
import dayjs from 'dayjs';
import { removeSources, saveSources } from '../../activities/index.js';
import { paced } from '../../pacing.js';
import { renewed } from '../detailRecords.js';
import { saveListed } from './listing.js';

const FAILED = Symbol('failed');

/** One activity that Strava can't serve must not hold up the others. */
const orFailed = request =>
  request.catch(error => {
    if (error.code !== 'stravaFailing') throw error;
    return FAILED;
  });

async function readDetails(strava, source, activity, now) {
  const later = { retryAt: dayjs(now).add(1, 'day').toISOString() };
  if (!activity) return {};
  if (activity === FAILED) return later;
  const { calories, isRecorded, laps } = activity;
  if (!isRecorded) return { calories };
  const recording = await orFailed(strava.recording(source));
  if (recording === FAILED) return { calories, ...later };
  const sensors = { ...sensorsOf({ laps, ...recording }), stated: source };
  return { calories, ...(await summariseSensors(source.sport, sensors, paced())) };
}

/** Fetches a source's calories, best efforts, curves and laps. */
export const importSourceDetails =
  (strava, source) =>
  async (dispatch, getState, { clock }) => {
    const activity = await orFailed(strava.activity(source));
    // Without access to private activities, a 404 may only mean that it was made private.
    if (!activity && strava.readsPrivate) return dispatch(removeSources([source.id]));
    const details = await readDetails(strava, source, activity, clock.now());
    const stored = getState().records.sourceDetail[source.id];
    await dispatch(saveSources([renewed(stored, recordingRecords(source.id, details))]));
  };

/** Absence from a list proves nothing: only a 404 on the activity itself is a deletion. */
export const checkUnlisted = (strava, source) => async dispatch => {
  const activity = await orFailed(strava.activity(source));
  if (activity?.source) await dispatch(saveListed([activity.source]));
  if (!activity && strava.readsPrivate) await dispatch(removeSources([source.id]));
};
