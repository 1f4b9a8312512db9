import { saveSources } from '../../activities/index.js';
import { updateConnection } from '../connection.js';
import { selectUnaskedWorkouts } from '../undetailed.js';
import { readWorkouts } from './saveWorkouts.js';
import { beginStep, inBatches } from './steps.js';
import { healthSourceId, workoutIdOf } from './toSource.js';

/** Reads the recordings of as many `sources` as one write may hold, and gives the `rest`. */
const readBatch =
  (sources, step) =>
  async (dispatch, getState, { health }) => {
    const items = [];
    let recordingsBefore;
    for (const [place, source] of sources.entries()) {
      // Workouts with one start share a batch, since the import goes on before that start.
      if (source.startAt < recordingsBefore && !step.hasRoom(items)) {
        return { items, recordingsBefore, goesOn: true, rest: sources.slice(place) };
      }
      recordingsBefore = source.startAt;
      if (getState().records.sourceDetail[source.id]) continue;
      const parts = await health.findWorkout(workoutIdOf(source), source.startAt);
      const own = parts.filter(part => healthSourceId(part) === source.id);
      items.push(...(await dispatch(readWorkouts(own, step))));
    }
    return { items, recordingsBefore: null, goesOn: false };
  };

/** Imports the newest of the recordings that the history left for later. True if more wait. */
export const importRecordings = () => async (dispatch, getState) => {
  const step = beginStep();
  const { goesOn } = await dispatch(
    inBatches(step, {
      readAfter: batch => readBatch(batch?.rest ?? selectUnaskedWorkouts(getState()), step),
      save: ({ items }) => saveSources(items),
      notePlace: ({ recordingsBefore }) => updateConnection('health', { recordingsBefore }),
    }),
  );
  return goesOn;
};
