import { addDays } from '@tercet/core';
import { delay } from 'es-toolkit';
import { selectActivitiesBetween } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import { selectAll } from '../records/selectors.js';

const SLICE_DAYS = 56;
const TURN_MS = 16;

/** Merges all activities a slice at a time, since ten years in one go would freeze the screen. */
export const prepareHistory = () => async (_dispatch, getState) => {
  const today = selectToday(getState());
  const earlier = (date, { localDate }) => (localDate < date ? localDate : date);
  const first = selectAll('source')(getState()).reduce(earlier, today);
  let turnStart = Date.now();
  for (let from = first; from < today; from = addDays(from, SLICE_DAYS)) {
    selectActivitiesBetween(getState(), from, addDays(from, SLICE_DAYS));
    if (Date.now() - turnStart < TURN_MS) continue;
    await delay(0);
    turnStart = Date.now();
  }
};
