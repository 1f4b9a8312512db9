// Three other ways to do a session's job: indoors, in another sport, and easier.
import { clamp, compact, pick } from 'es-toolkit';
import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { sportsOfSession } from '../model/vocabulary.js';
import { WORKOUTS } from '../workouts/library/index.js';
import { easeWorkout, resizeWorkout } from '../workouts/reshape.js';
import { libraryOn } from './ownSessions.js';

const STAPLES = {
  swim: {
    recovery: 'swimRecovery',
    easy: 'swimEndurance',
    moderate: 'swimTempo',
    hard: 'swimHundreds',
  },
  bike: {
    recovery: 'bikeRecovery',
    long: 'bikeLong',
    moderate: 'bikeTempo',
    hard: 'bikeThreshold',
  },
  run: { recovery: 'runRecovery', long: 'runLong', moderate: 'runTempoBlocks', hard: 'runCruise' },
};
const OTHER_SPORTS = {
  swim: ['bike', 'run'],
  bike: ['run', 'swim'],
  run: ['bike', 'swim'],
  brick: ['bike', 'run'],
  strength: ['bike', 'swim', 'run'],
};
// The minutes that tire as much as one of riding.
const LIKE_A_RIDE = { swim: 0.8, bike: 1, run: 0.65, brick: 1, strength: 1 };
const OUTDOOR_LABELS = ['hill', 'climb', 'cornering', 'bottle'];
// Nobody coasts on a trainer, so a long ride takes less time there.
const TRAINER = { share: 0.75, leastS: HOUR_S, mostS: 2.5 * HOUR_S };
const ON_LAND_S = 30 * MINUTE_S;
const EASIER_SHARE = 0.7;

const jobOf = ({ long, sport, intensity }) =>
  long && sport !== 'swim' && intensity !== 'hard' ? 'long' : intensity;

function staple(library, sport, job, durationS) {
  const workout = WORKOUTS[STAPLES[sport]?.[job]];
  return (
    (library.workouts.includes(workout) && library.build(workout, durationS)) ||
    library.build(library.plain, durationS)
  );
}

function indoors(session, libraryOf) {
  const { sport, title, blocks, plannedDurationS } = session;
  if (sport === 'strength') return null;
  if (sport === 'swim' && title !== WORKOUTS.swimOpenWater.title) {
    return libraryOf('strength').build(
      WORKOUTS.strengthShoulders,
      Math.min(plannedDurationS, ON_LAND_S),
    );
  }
  const isRide = sportsOfSession(session).includes('bike');
  const trainerS = clamp(plannedDurationS * TRAINER.share, TRAINER.leastS, TRAINER.mostS);
  const durationS = Math.min(plannedDurationS, isRide ? trainerS : Infinity);
  const needsOutdoors =
    sport === 'swim' || blocks.some(({ label }) => OUTDOOR_LABELS.includes(label));
  return needsOutdoors
    ? staple(libraryOf(sport), sport, jobOf(session), durationS)
    : resizeWorkout(session, durationS);
}

function otherSport(session, libraryOf, isPossible) {
  const { sport: own, plannedDurationS } = session;
  const sport = OTHER_SPORTS[own].find(isPossible);
  if (!sport) return null;
  const library = libraryOf(sport);
  const alikeS = (plannedDurationS * LIKE_A_RIDE[sport]) / LIKE_A_RIDE[own];
  return staple(library, sport, jobOf(session), Math.min(alikeS, library.safeS));
}

function easier(session, libraryOf) {
  const { sport, intensity, plannedDurationS } = session;
  if (intensity !== 'easy') return easeWorkout(session, intensity === 'hard' ? 'moderate' : 'easy');
  const durationS = plannedDurationS * EASIER_SHARE;
  const keepsItsJob = session.long || !STAPLES[sport];
  return keepsItsJob
    ? resizeWorkout(session, durationS)
    : staple(libraryOf(sport), sport, 'recovery', durationS);
}

/** `[{way, workout}]` for a session that is due on a date, in the sports that are possible then. */
export function swapsFor(season, session, date, isPossible) {
  const libraryOf = sport => libraryOn(season, date, sport);
  const place = pick(session, ['id', 'planId', 'revision', 'date', 'order', 'added']);
  return compact(
    Object.entries({ indoors, otherSport, easier }).map(([way, swap]) => {
      const fields = swap(session, libraryOf, isPossible);
      const long = session.long && fields?.sport === session.sport;
      return fields && { way, workout: { ...place, ...fields, ...(long && { long }) } };
    }),
  );
}
