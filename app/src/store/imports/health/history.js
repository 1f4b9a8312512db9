import { attemptAsync, unionBy } from 'es-toolkit';
import { saveSources } from '../../activities/index.js';
import { paced } from '../../pacing.js';
import { updateConnection } from '../connection.js';
import { selectConnection } from '../selectors.js';
import { readWorkouts, removeGone } from './saveWorkouts.js';

// Each write makes the app go over the whole history, so several pages share one.
const MOST_WORKOUTS = 200;
// A disconnect, or an opened activity, waits for the step.
const LONGEST_STEP_MS = 2000;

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
  (cursor, pause) =>
  async (dispatch, _getState, { health }) => {
    const page = await health.listChanges(cursor ?? undefined);
    return { ...page, items: await dispatch(readWorkouts(page.workouts, pause)) };
  };

const savePages =
  (pages, pause) =>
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
    await dispatch(updateConnection('health', { cursor, foundAt, hasHistory }));
  };

/** Imports some pages of the history or, once that is in, of later changes. True if more wait. */
export const backfillStep = () => async (dispatch, getState) => {
  const pause = paced();
  const endMs = Date.now() + LONGEST_STEP_MS;
  let pages = await dispatch(readPage(selectConnection(getState(), 'health').cursor, pause));
  const [failure] = await attemptAsync(async () => {
    while (pages.hasMore && pages.workouts.length < MOST_WORKOUTS && Date.now() < endMs) {
      pages = joined(pages, await dispatch(readPage(pages.cursor, pause)));
    }
  });
  // Also when the quota ran out on the way.
  await dispatch(savePages(pages, pause));
  if (failure) throw failure;
  return pages.hasMore;
};
