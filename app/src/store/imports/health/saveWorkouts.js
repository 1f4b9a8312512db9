import { Refusal, isRealWorkout, measured } from '@tercet/core';
import { chunk, difference, isEqual } from 'es-toolkit';
import { removeSources, saveSources } from '../../activities/index.js';
import { detailRecords } from '../detailRecords.js';
import { healthSourceId, summariseRecordings, toSource } from './toSource.js';

// Four weeks of workouts in one write would hold up the screen.
const BATCH_SIZE = 20;

function storedIdsOf(workoutId, sources) {
  const idOf = leg => healthSourceId({ workoutId, leg });
  const ids = sources[idOf()] ? [idOf()] : [];
  for (let leg = 0; sources[idOf(leg)]; leg++) ids.push(idOf(leg));
  return ids;
}

/** A recording that can't be read costs the workout its curve, and no more. */
const readRecordings = (workout, { health, crashReports }) =>
  health.readRecordings(workout).catch(error => {
    if (error instanceof Refusal) throw error;
    crashReports.record(error);
    return {};
  });

async function readChanged(workout, records, services) {
  const id = healthSourceId(workout);
  const [stored, detail] = [records.source[id], records.sourceDetail[id]];
  // With no zone of its own, a workout keeps the one that the phone had when it was first read.
  const source = toSource({ ...workout, utcOffsetS: workout.utcOffsetS ?? stored?.utcOffsetS });
  if (!isRealWorkout(source)) return [];
  const calories = measured('calories', workout.calories);
  if (isEqual(source, stored) && detail?.calories === calories && detail.hasCurve) return [];

  const summary = summariseRecordings(workout.sport, await readRecordings(workout, services));
  return [{ source, ...detailRecords(id, { ...summary, calories }) }];
}

export const saveWorkouts =
  ({ workouts, deletedIds = [] }) =>
  async (dispatch, getState, services) => {
    const { records } = getState();
    for (const batch of chunk(workouts, BATCH_SIZE)) {
      const changed = [];
      for (const workout of batch) changed.push(...(await readChanged(workout, records, services)));
      await dispatch(saveSources(changed));
    }

    // An edit can also take legs away.
    const touched = [...deletedIds, ...workouts.map(({ workoutId }) => workoutId)];
    const storedIds = touched.flatMap(workoutId => storedIdsOf(workoutId, records.source));
    await dispatch(removeSources(difference(storedIds, workouts.map(healthSourceId))));
  };
