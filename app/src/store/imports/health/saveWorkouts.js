import { Refusal, isRealWorkout, measured } from '@tercet/core';
import { chunk, difference, isEqual, omit } from 'es-toolkit';
import { removeSources, saveSources } from '../../activities/index.js';
import { detailRecords } from '../detailRecords.js';
import { selectSourcesFrom } from '../selectors.js';
import { healthSourceId, summariseRecordings, toSource } from './toSource.js';

// Four weeks of workouts in one write would hold up the screen.
const BATCH_SIZE = 20;

function storedIdsOf(workoutId, sources) {
  const idOf = leg => healthSourceId({ workoutId, leg });
  const ids = sources[idOf()] ? [idOf()] : [];
  for (let leg = 0; sources[idOf(leg)]; leg++) ids.push(idOf(leg));
  return ids;
}

/** Of the sources that came from one store, those that it no longer holds. */
function idsMissingFrom({ storeId, since, workoutIds }, state) {
  const ownIds = selectSourcesFrom(state, 'health')
    .filter(({ ownerId, startAt }) => ownerId === storeId && startAt >= since)
    .map(({ id }) => id);
  const heldIds = workoutIds.flatMap(workoutId => storedIdsOf(workoutId, state.records.source));
  return difference(ownIds, heldIds);
}

const figuresOf = source => source && omit(source, ['ownerId']);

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
  const isSame = isEqual(figuresOf(source), figuresOf(stored)) && detail?.calories === calories;
  // It may still have changed owner, after a reinstall or on a new phone.
  if (isSame && detail.hasCurve) return [{ source }];

  const summary = summariseRecordings(workout.sport, await readRecordings(workout, services));
  return [{ source, ...detailRecords(id, { ...summary, calories }) }];
}

export const saveWorkouts =
  ({ workouts, deletedIds = [], inventory }) =>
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
    if (inventory) await dispatch(removeSources(idsMissingFrom(inventory, getState())));
  };
