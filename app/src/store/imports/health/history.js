import { attemptAsync, unionBy } from 'es-toolkit';
import { saveSources } from '../../activities/index.js';
import { paced } from '../../pacing.js';
import { updateConnection } from '../connection.js';
import { selectConnection } from '../selectors.js';
import { selectUndetailed } from '../undetailed.js';
import { readWorkouts, removeGone } from './saveWorkouts.js';
import { healthSourceId, workoutIdOf } from './toSource.js';

// Each write makes the app go over the whole history, so several pages share one.
const MOST_LISTED = 200;
// More would hold up the screen while they are stored, and again while they are sent.
const MOST_WITH_CURVES = 100;
// A disconnect, or an opened activity, waits for the step.
const LONGEST_STEP_MS = 2000;
const END_OF_TIME = '9999-12-31';

function beginStep({ listsOnly }) {
  const most = listsOnly ? MOST_LISTED : MOST_WITH_CURVES;
  const endMs = Date.now() + LONGEST_STEP_MS;
  return { listsOnly, pause: paced(), hasRoom: taken => taken.length < most && Date.now() < endMs };
}

/** Of two pages that name the same workout, the later one is right. */
function joined(earlier, later) {
  const named = new Set([...later.deletedIds, ...later.workouts.map(each => each.workoutId)]);
  return {
    ...earlier,
    ...later,
    workouts: earlier.workouts.filter(each => !named.has(each.workoutId)).concat(later.workouts),
    deletedIds: earlier.deletedIds.concat(later.deletedIds),
    items: unionBy(later.items, earlier.items, ({ source }) => source.id),
  };
}

const readPage =
  (cursor, step) =>
  async (dispatch, _getState, { health }) => {
    const page = await health.listChanges(cursor ?? undefined);
    return { ...page, items: await dispatch(readWorkouts(page.workouts, step)) };
  };

const savePages =
  (pages, { pause, listsOnly }) =>
  async (dispatch, getState, { clock }) => {
    await pause();
    await dispatch(saveSources(pages.items));
    await pause();
    await dispatch(removeGone(pages));

    const connection = selectConnection(getState(), 'health');
    const foundAt =
      connection.foundAt ?? (pages.workouts.length ? clock.now().toISOString() : null);
    // A store that looks empty may be hiding everything, so its cursor is not worth keeping.
    const cursor = foundAt || pages.hasMore ? pages.cursor : null;
    const hasHistory = connection.hasHistory || !pages.hasMore;
    const leftOver = listsOnly && hasHistory && { recordingsBefore: END_OF_TIME };
    await dispatch(updateConnection('health', { cursor, foundAt, hasHistory, ...leftOver }));
  };

/** Imports some pages of the history or, once that is in, of later changes. True if more wait. */
export const importChanges =
  () =>
  async (dispatch, getState, { health }) => {
    const { cursor, hasHistory } = selectConnection(getState(), 'health');
    // Recordings are most of the work, and can wait, unless finding a workout again costs quota.
    const step = beginStep({ listsOnly: !hasHistory && !health.hasQuota });
    let pages = await dispatch(readPage(cursor, step));
    const [failure] = await attemptAsync(async () => {
      while (pages.hasMore && step.hasRoom(pages.workouts)) {
        pages = joined(pages, await dispatch(readPage(pages.cursor, step)));
      }
    });
    // Also when the quota ran out on the way.
    await dispatch(savePages(pages, step));
    if (failure) throw failure;
    return pages.hasMore;
  };

const newestFirst = (one, other) => (one.startAt < other.startAt) - (one.startAt > other.startAt);

/** Imports the newest of the recordings that the history left for later. True if there were any. */
const importRecordings =
  () =>
  async (dispatch, getState, { health }) => {
    const step = beginStep({ listsOnly: false });
    const items = [];
    let recordingsBefore;
    for (const source of [...selectUndetailed(getState(), 'health')].sort(newestFirst)) {
      // Workouts with one start share a step, since the next goes on before that start.
      if (source.startAt < recordingsBefore && !step.hasRoom(items)) break;
      const parts = await health.findWorkout(workoutIdOf(source), source.startAt);
      const own = parts.filter(part => healthSourceId(part) === source.id);
      items.push(...(await dispatch(readWorkouts(own, step))));
      recordingsBefore = source.startAt;
    }
    await step.pause();
    await dispatch(saveSources(items));
    await step.pause();
    await dispatch(updateConnection('health', { recordingsBefore: recordingsBefore ?? null }));
    return Boolean(recordingsBefore);
  };

export const backfillStep = () => async (dispatch, getState) => {
  const { hasHistory, recordingsBefore } = selectConnection(getState(), 'health');
  const isAtRecordings = hasHistory && recordingsBefore;
  return (!isAtRecordings && (await dispatch(importChanges()))) || dispatch(importRecordings());
};
