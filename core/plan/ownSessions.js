// The workouts that an athlete can put into their own plan.
import { clamp, minBy, pick } from 'es-toolkit';
import { dayNumber, mondayOfDay } from '../calendar/index.js';
import { buildWorkout } from '../workouts/buildWorkout.js';
import { PLAIN_WORKOUTS, WORKOUTS } from '../workouts/library/index.js';
import { MIN_SESSION_S, roundToStepS, sessionCapS } from '../workouts/limits.js';
import { sportSeconds } from '../workouts/measures.js';

const KINDS = {
  learning: ['learn'],
  easy: ['recovery', 'easy'],
  any: ['recovery', 'easy', 'long', 'steady', 'hard'],
};

/** What a sport offers this athlete on a date of a planned season. */
export function libraryOn({ weeks, sessions, logbook }, date, sport) {
  const day = dayNumber(date);
  const {
    athlete,
    week,
    abilities,
    sessions: planned,
  } = weeks.find(each => each.week.monday === mondayOfDay(day));
  const {
    level = 'beginner',
    stage = 0,
    isLearning,
    staysEasy = true,
    capS = sessionCapS({ sport }),
  } = abilities[sport] || {};
  const nearest = minBy(
    sessions.filter(each => each.sport === sport && !each.tuneUpId),
    each => Math.abs(dayNumber(each.date) - day),
  );
  const kinds = isLearning ? KINDS.learning : KINDS[staysEasy ? 'easy' : 'any'];
  const workouts = Object.values(WORKOUTS).filter(
    workout =>
      workout.sport === sport &&
      kinds.includes(workout.kind) &&
      !workout.rehearses &&
      workout.experienced !== (level === 'beginner'),
  );

  /** A session's fields, or null where the workout doesn't fit that time. */
  function build(workout, wantedS) {
    const durationS = clamp(roundToStepS(wantedS), MIN_SESSION_S, capS);
    const step = isLearning ? (nearest?.recipe.step ?? 0) : Math.round(workout.lastStep * stage);
    const recipe = { step, level, raceZones: athlete.raceZones };
    if (sport === 'swim')
      Object.assign(recipe, pick(athlete.plan, ['pool']), pick(nearest?.recipe ?? {}, ['cssMps']));
    const fields =
      buildWorkout(workout, durationS, recipe) ?? buildWorkout(workout, durationS, recipe, true);
    return durationS < workout.minS ? null : fields;
  }

  const coached = planned.filter(({ id }) => !logbook.markOf[id]?.placed);
  return {
    workouts,
    build,
    plain: isLearning ? workouts[0] : PLAIN_WORKOUTS[sport],
    capS,
    safeS: Math.max(
      logbook.limitS(sport, day, { monday: week.monday }, isLearning),
      ...coached.map(session => sportSeconds(session, sport)),
    ),
  };
}
