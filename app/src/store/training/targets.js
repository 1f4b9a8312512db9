import { selectCustomZones, selectThresholdsAt } from '../zones/thresholds.js';
import { selectPlan } from './planSelectors.js';

/** All that gives a plan's sessions their targets on a date. It is stored with what was lived. */
export function selectTargetsOn(state, planId, date) {
  const { equipment, pool } = selectPlan(state, planId);
  const thresholds = selectThresholdsAt(state)(date);
  return { thresholds, customZones: selectCustomZones(state), equipment, pool };
}

/** The fields of a mark that keep a session as it was when the athlete did it. */
export const trainedMark = (state, { id, planId, date, coached, targets }) => ({
  id,
  session: coached,
  trainedOn: date,
  targets: targets ?? selectTargetsOn(state, planId, date),
});
