import { Refusal, isRealWorkout, measured, recordingRecords, summariseSensors } from '@tercet/core';
import { chunk } from 'es-toolkit';
import { removeSources, saveSources } from '../../activities/index.js';
import { paced } from '../../pacing.js';
import { isSameRecording, renewed } from '../detailRecords.js';
import { selectSourcesFrom } from '../selectors.js';
import { healthSourceId, toSource, workoutIdOf } from './toSource.js';

// Four weeks of workouts in one write would hold up the screen.
const BATCH_SIZE = 20;

/** What a page shows to be gone: deleted workouts, and legs that an edit took away. */
function goneIds({ workouts, deletedIds = [], inventory }, sources) {
  const touched = new Set([...deletedIds, ...workouts.map(({ workoutId }) => workoutId)]);
  const listed = new Set(workouts.map(healthSourceId));
  const held = new Set(inventory?.workoutIds);
  const wasTakenAway = source => touched.has(workoutIdOf(source)) && !listed.has(source.id);
  const isMissing = source =>
    source.ownerId === inventory.storeId &&
    source.startAt >= inventory.since &&
    !held.has(workoutIdOf(source));
  return sources
    .filter(source => wasTakenAway(source) || (inventory && isMissing(source)))
    .map(({ id }) => id);
}

/** A recording that can't be read costs the workout its curve, and no more. */
const readRecordings = (workout, { health, crashReports }) =>
  health.readRecordings(workout).catch(error => {
    if (error instanceof Refusal) throw error;
    crashReports.record(error);
    return {};
  });

const isWhole = (detail, source) => detail.hasRecording && (detail.hasCurve || !source.distanceM);

async function readChanged(workout, records, services) {
  const id = healthSourceId(workout);
  const [stored, detail] = [records.source[id], records.sourceDetail[id]];
  // With no zone of its own, a workout keeps the one that the phone had when it was first read.
  const source = toSource({ ...workout, utcOffsetS: workout.utcOffsetS ?? stored?.utcOffsetS });
  if (!isRealWorkout(source)) return [];
  const calories = measured('calories', workout.calories);
  const kept = isSameRecording(stored, source) ? detail : undefined;
  if (kept && isWhole(kept, source) && stored.avgHr === source.avgHr) {
    return [{ source, detail: { ...kept, calories } }];
  }

  const sensors = await readRecordings(workout, services);
  const summary = await summariseSensors(workout.sport, sensors, paced());
  return [{ source, ...renewed(kept, recordingRecords(id, { ...summary, calories })) }];
}

export const saveWorkouts = page => async (dispatch, getState, services) => {
  const { records } = getState();
  for (const batch of chunk(page.workouts, BATCH_SIZE)) {
    const changed = [];
    for (const workout of batch) changed.push(...(await readChanged(workout, records, services)));
    await dispatch(saveSources(changed));
  }
  await dispatch(removeSources(goneIds(page, selectSourcesFrom(getState(), 'health'))));
};
