import { sumBy } from 'es-toolkit';
import { addDays, daysBetween } from '../calendar/index.js';
import { ENDURANCE_SPORTS } from '../model/index.js';
import { sportSeconds } from '../workouts/index.js';
import { doneSportS } from './outcome.js';
import { countsAsTraining, sessionsBetween, tallySessions } from './tally.js';

const WINDOW_DAYS = 14;
const LEAST_PLAN_DAYS = 7;
const CUT = { below: 0.7, factor: 0.9 };
const RAISE = { above: 1.05, factor: 1.05 };

/** Unplanned training makes up for its own sport only: commuting never replaces swims. */
function madeUpS(sessions, activities) {
  const matched = new Set(sessions.flatMap(session => session.activities.map(({ id }) => id)));
  const unplanned = activities.filter(activity => !matched.has(activity.id));
  return sumBy([...ENDURANCE_SPORTS, 'strength'], sport => {
    const shortS = sumBy(sessions, each => sportSeconds(each, sport) - doneSportS(each, sport));
    const extraS = sumBy(unplanned, each => (each.sport === sport ? each.durationS : 0));
    return Math.min(extraS, Math.max(0, shortS));
  });
}

/** The time done and planned in the 14 days before a date, and the factor that they call for. */
export function complianceOn(date, { sessions, activities, followedSince }) {
  const days = Math.min(WINDOW_DAYS, daysBetween(followedSince, date));
  const [from, to] = [addDays(date, -days), addDays(date, -1)];
  const due = sessionsBetween(sessions, from, to).filter(countsAsTraining);
  if (days < LEAST_PLAN_DAYS || !due.length) return { factor: 1, doneS: 0, plannedS: 0, days };

  const { doneS: asPlannedS, plannedS } = tallySessions(due);
  const recent = activities.filter(({ localDate }) => from <= localDate && localDate <= to);
  const doneS = Math.round(asPlannedS + madeUpS(due, recent));
  const missedHard = due.some(each => each.status === 'missed' && each.intensity === 'hard');

  let factor = 1;
  if (doneS / plannedS < CUT.below) factor = CUT.factor;
  if (doneS / plannedS > RAISE.above && !missedHard) factor = RAISE.factor;
  return { factor, doneS, plannedS, days };
}
