import { attemptAsync, unionBy } from 'es-toolkit';
import { saveSources } from '../../activities/index.js';
import { updateConnection } from '../connection.js';
import { selectConnection } from '../selectors.js';
import { importRecordings } from './recordings.js';
import { readWorkouts, removeGone } from './saveWorkouts.js';
import { beginStep, inBatches } from './steps.js';

const END_OF_TIME = '9999-12-31';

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

/** As many pages as one write may hold, or as were read before a `failure` such as a spent quota. */
const readPages = (earlier, step) => async dispatch => {
  let pages = await dispatch(readPage(earlier.cursor, step));
  const [failure] = await attemptAsync(async () => {
    while (pages.hasMore && step.hasRoom(pages.items)) {
      pages = joined(pages, await dispatch(readPage(pages.cursor, step)));
    }
  });
  // A later change is read against what is stored, so it waits until those before it are.
  const goesOn = step.listsOnly && pages.hasMore && !failure;
  return { ...pages, failure, goesOn, hasFound: earlier.hasFound || pages.workouts.length > 0 };
};

const savePages = (pages, step) => async dispatch => {
  await dispatch(saveSources(pages.items));
  await step.pause();
  await dispatch(removeGone(pages));
};

const notePlace =
  (pages, step) =>
  (dispatch, getState, { clock }) => {
    const connection = selectConnection(getState(), 'health');
    const foundAt = connection.foundAt ?? (pages.hasFound ? clock.now().toISOString() : null);
    // A store that looks empty may be hiding everything, so its cursor is not worth keeping.
    const cursor = foundAt || pages.hasMore ? pages.cursor : null;
    const hasHistory = connection.hasHistory || !pages.hasMore;
    const leftOver = step.listsOnly && hasHistory && { recordingsBefore: END_OF_TIME };
    return dispatch(updateConnection('health', { cursor, foundAt, hasHistory, ...leftOver }));
  };

/** Imports some pages of the history or, once that is in, of later changes. Resolves to the last. */
export const importChanges =
  () =>
  async (dispatch, getState, { health }) => {
    const { cursor, hasHistory } = selectConnection(getState(), 'health');
    // Recordings are most of the work, and can wait, unless finding a workout again costs quota.
    const step = beginStep({ listsOnly: !hasHistory && !health.hasQuota });
    const last = await dispatch(
      inBatches(step, {
        readAfter: (earlier = { cursor }) => readPages(earlier, step),
        save: pages => savePages(pages, step),
        notePlace: pages => notePlace(pages, step),
      }),
    );
    if (last.failure) throw last.failure;
    return last;
  };

/** For a store with a quota, whose history comes newest first. */
export const importHistoryBackTo = instant => async dispatch => {
  const { workouts, hasMore } = await dispatch(importChanges());
  if (hasMore && workouts.every(({ startAt }) => startAt >= instant)) {
    await dispatch(importHistoryBackTo(instant));
  }
};

export const backfillStep = () => async (dispatch, getState) => {
  const { hasHistory, recordingsBefore } = selectConnection(getState(), 'health');
  const isAtRecordings = hasHistory && recordingsBefore;
  const hasMore = !isAtRecordings && (await dispatch(importChanges())).hasMore;
  return hasMore || dispatch(importRecordings());
};
