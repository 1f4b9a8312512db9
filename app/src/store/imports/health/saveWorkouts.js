import { Refusal, isRealWorkout, measured, recordingRecords, summariseSensors } from '@tercet/core';
import { chunk } from 'es-toolkit';
import { removeSources, saveSources } from '../../activities/index.js';
import { paced } from '../../pacing.js';
import { isSameRecording, renewed } from '../detailRecords.js';
import { selectSourcesFrom } from '../selectors.js';
import { healthSourceId, toSource, workoutIdOf } from './toSource.js';

// Eight weeks of workouts in one write would hold up the screen.
const BATCH_SIZE = 40;

/** What a page shows to be gone: deleted workouts, and legs that an edit took away. */
function goneIds({ workouts, deletedIds = [], inventory }, sources) {
  const touched = new Set([...deletedIds, ...workouts.map(({ workoutId }) => workoutId)]);
  if (!touched.size && !inventory) return [];
  const listed = new Set(workouts.map(healthSourceId));
  const held = new Set(inventory?.workoutIds);
  const wasTakenAway = source => touched.has(workoutIdOf(source));
  const isMissing = source =>
    source.ownerId === inventory.storeId &&
    source.startAt >= inventory.since &&
    !held.has(workoutIdOf(source));
  return sources
    .filter(source => wasTakenAway(source) || (inventory && isMissing(source)))
    .map(({ id }) => id)
    .filter(id => !listed.has(id));
}

/** A recording that can't be read costs the workout its curve, and no more. */
const readRecordings = (workout, { health, crashReports }) =>
  health.readRecordings(workout).catch(error => {
    if (error instanceof Refusal) throw error;
    crashReports.record(error);
    return {};
  });

const isWhole = (detail, source) => detail.hasRecording && (detail.hasCurve || !source.distanceM);

async function readChanged(workout, records, services, { pause, listsOnly }) {
  const id = healthSourceId(workout);
  const [stored, detail] = [records.source[id], records.sourceDetail[id]];
  // With no zone of its own, a workout keeps the one that the phone had when it was first read.
  const source = toSource({ ...workout, utcOffsetS: workout.utcOffsetS ?? stored?.utcOffsetS });
  if (!isRealWorkout(source)) return [];
  if (listsOnly && !detail) return [{ source }];
  const calories = measured('calories', workout.calories);
  const kept = isSameRecording(stored, source) ? detail : undefined;
  if (kept && isWhole(kept, source) && stored.avgHr === source.avgHr) {
    return [{ source, detail: { ...kept, calories } }];
  }

  const sensors = { ...(await readRecordings(workout, services)), stated: source };
  const summary = await summariseSensors(workout.sport, sensors, pause);
  return [{ source, ...renewed(kept, recordingRecords(id, { ...summary, calories })) }];
}

/**
 * The workouts' `{source, detail?, curve?}`, as `saveSources` takes them.
 * @param reading `{pause, listsOnly?}`, which leaves a new workout's recording for later
 */
export const readWorkouts = (workouts, reading) => async (_dispatch, getState, services) => {
  const { records } = getState();
  const items = [];
  for (const workout of workouts) {
    items.push(...(await readChanged(workout, records, services, reading)));
    await reading.pause();
  }
  return items;
};

export const removeGone = page => (dispatch, getState) =>
  dispatch(removeSources(goneIds(page, selectSourcesFrom(getState(), 'health'))));

export const saveWorkouts = page => async dispatch => {
  for (const batch of chunk(page.workouts, BATCH_SIZE)) {
    await dispatch(saveSources(await dispatch(readWorkouts(batch, { pause: paced() }))));
  }
  await dispatch(removeGone(page));
};
