// What an athlete may do to their own week, chosen at random for the season and sync simulations.
import { WEEKDAYS, addDays, mondayOf, resizeWorkout } from '@tercet/core';
import { range } from 'es-toolkit';
import {
  addedSession,
  selectFollowedPlan,
  selectLibrary,
  selectSessionsBetween,
  selectSwaps,
} from '../../app/src/store/training/index.js';

const MINUTES = [0, 30, 60, 90, null, null, null];

/** The argument of `changeWeeks`. */
export function anyOwnWeeks(state, random) {
  const monday = mondayOf(addDays(state.device.today, random.oneOf([0, 0, 7, 14])));
  const restDay = random.oneOf(WEEKDAYS);
  const days = {
    minutes: range(7).map(weekday => (weekday === restDay ? 0 : random.oneOf(MINUTES))),
    poolDays: WEEKDAYS.filter(() => random.chance(0.6)),
  };
  return {
    planId: selectFollowedPlan(state).id,
    mondays: random.oneOf([[0], [0], [0, 7], [0, 14, 28]]).map(later => addDays(monday, later)),
    days: random.chance(0.85) ? days : null,
  };
}

/** The argument of `placeSession`, unless no session is left. */
export function anyPlacing(state, random) {
  const { today } = state.device;
  const near = selectSessionsBetween(state, today, addDays(today, 9));
  const session = random.oneOf(near.filter(each => each.status === 'planned' && !each.tuneUpId));
  if (!session) return undefined;
  const { planId, date, coached } = session;

  function add() {
    const sport = random.oneOf(['swim', 'bike', 'run', 'strength']);
    const { workouts, plain, build } = selectLibrary(state, planId, date, sport);
    const fields = build(random.oneOf(workouts), 2400) ?? build(plain, 2400);
    return addedSession({ planId, date, key: random.between(0, 1) }, fields);
  }
  const swap = () => random.oneOf(selectSwaps(state, session));
  const lengthen = () => ({
    date,
    way: 'lengthened',
    workout: resizeWorkout(coached, coached.plannedDurationS + 600),
  });
  return random.oneOf([add, swap, swap, lengthen])();
}
