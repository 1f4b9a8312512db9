// How much hard work a week takes, and which of its sessions could carry it.
import { partition } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { WORKOUTS_BY_KIND } from '../../workouts/library/index.js';
import { isOffHardWork } from '../adapting/absences.js';
import { WORTHWHILE_SESSION_S } from '../limits.js';
import { isLong } from '../rhythm/slot.js';
import { racesOffTheBike } from './bricks.js';
import { testWorkoutFor } from './tests.js';

const HARD_SESSIONS = {
  beginner: { base: 0, build: 1, peak: 2, taper: 1, recovery: 0 },
  intermediate: { base: 1, build: 2, peak: 2, taper: 1, recovery: 0 },
  advanced: { base: 2, build: 3, peak: 3, taper: 2, recovery: 1 },
};
export const HARD_SESSION_S = { min: 30 * MINUTE_S, max: 90 * MINUTE_S };
const BIG_DAY_S = 150 * MINUTE_S;
// A sport's only session of the week is hard every other week at most.
const DAYS_BETWEEN_HARD_LONG = 10;
const DAYS_FROM_RUN_WALK = 21;

/** Only experienced legs that never run can take more than easy work in most of their sessions. */
export const demandingShare = ({ level, sports }) =>
  sports.includes('run') || level === 'beginner' ? 0.45 : 0.7;

/** Race pace in zone 3, or a beginner's longest weeks, replace one hard session from Peak on. */
function peakIsFull({ level, sports, raceZones }) {
  const zones = sports.length > 1 ? [raceZones.bike, raceZones.run] : Object.values(raceZones);
  const topZone = zones.sort().at(-1);
  return topZone === 'Z3' || (topZone === 'Z2' && level === 'beginner');
}

/** In a single sport, race pace and hard work compete for the same few sessions. */
const placesIn = ({ sports }, rhythm) =>
  sports.length > 1 ? Infinity : rhythm.filter(slot => slot.isQuality).length;

export function hardQuota(athlete, { kind, phase }, rhythm) {
  const quota = HARD_SESSIONS[athlete.level][kind === 'recovery' ? kind : phase];
  const givesWay = (phase === 'peak' || phase === 'taper') && peakIsFull(athlete);
  const most = Math.min(
    Math.floor(rhythm.length * demandingShare(athlete)),
    givesWay ? Math.min(quota, placesIn(athlete, rhythm)) - 1 : quota,
  );
  return Math.min(quota, Math.max(1, most));
}

const RUN_WALKS = [...WORKOUTS_BY_KIND.run.learn, ...WORKOUTS_BY_KIND.brick.learn];

function isNewToRunning({ athlete, repertoire }, day) {
  if (!athlete.disciplines.run.learningWeeks) return false;
  return RUN_WALKS.some(workout => day - repertoire.entryOf(workout).lastDay <= DAYS_FROM_RUN_WALK);
}

const mayGoHard = (season, week, slot) =>
  !slot.regular &&
  !slot.day.isQuiet &&
  !isOffHardWork(season.comebacks, week, slot) &&
  !slot.ability.isSettling &&
  !((slot.sport === 'run' || slot.runOff) && isNewToRunning(season, week.monday + slot.index));

/** Hard work on a day that is missed week after week goes to one of its sport that gets done. */
function whereItGetsDone(season, week, slots, slot) {
  const timesMissed = ({ sport, index }) =>
    season.logbook.timesMissed({ sport, dueDay: week.monday + index });
  if (timesMissed(slot) < 3) return slot;
  const canStandIn = other =>
    other.sport === slot.sport &&
    ['easy', 'medium'].includes(other.role) &&
    !other.regular &&
    !other.runOff;
  return (
    slots.find(
      other => canStandIn(other) && !timesMissed(other) && mayGoHard(season, week, other),
    ) ?? slot
  );
}

/**
 * The slots that could take hard work, the sport that has waited longest first. Before a short
 * triathlon, the brick comes first of all and is the week's hard ride, and a beginner's hard run.
 */
export function candidatesOf(season, week, { slots }) {
  const { athlete, logbook } = season;
  const isBrickHard =
    racesOffTheBike(athlete, week) &&
    slots.some(slot => slot.runOff && slot.durationS <= HARD_SESSION_S.max);
  const lastHardWeek = slot => {
    if (isBrickHard && slot.sport === 'bike') return slot.runOff ? -Infinity : 0;
    return Math.floor((logbook.hardWork.lastDay[slot.sport] - week.monday) / 7);
  };
  return slots
    .filter(
      slot =>
        (slot.runOff ? isBrickHard : slot.isQuality || slot.isAlone) &&
        !(isBrickHard && slot.sport === 'run' && slot.ability.level === 'beginner') &&
        mayGoHard(season, week, slot) &&
        !slot.runOff?.ability.isSettling,
    )
    .map(slot => whereItGetsDone(season, week, slots, slot))
    .sort((a, b) => lastHardWeek(a) - lastHardWeek(b) || b.tires - a.tires);
}

/** Where a sport's usual place for hard work has no time for its test, any other session stands in. */
export function standInsForTests(season, week, { slots }) {
  const { athlete } = season;
  const holdsTest = ({ sport, day }) =>
    testWorkoutFor(athlete.plan, sport)?.minS + (day.slots.length - 1) * WORTHWHILE_SESSION_S <=
    day.limitS;
  const tiredDays = tiredDaysOf(slots);
  return athlete.sports.flatMap(sport => {
    const fitting = slots.filter(
      slot => slot.sport === sport && !slot.regular && slot.role !== 'runOff' && holdsTest(slot),
    );
    if (fitting.some(slot => slot.isQuality || slot.isAlone)) return [];
    // The long session serves only where no other can, and in a week where it is short.
    const [long, others] = partition(fitting, isLong);
    const standIns = others.length || !(week.kind === 'recovery' || week.opens) ? others : long;
    return standIns.filter(
      slot => mayGoHard(season, week, slot) && !(slot.tires && tiredDays.includes(slot.index)),
    );
  });
}

/** The indexes of the days that follow a very long session. */
export const tiredDaysOf = slots =>
  slots.filter(slot => slot.durationS >= BIG_DAY_S).map(slot => slot.index + 1);

/** A beginner needs their one run a week for the distance, and in Peak their one swim too. */
const isKeptForDistance = ({ sport, isAlone, ability }, { phase }) =>
  isAlone &&
  ability.level === 'beginner' &&
  (sport === 'run' || (sport === 'swim' && phase === 'peak'));

export function suitsHardWork({ logbook }, week, slot, tiredDays) {
  if (!HARD_SESSIONS[slot.ability.level][week.phase]) return false;
  if (isKeptForDistance(slot, week)) return false;
  if (slot.runOff) return true;
  if (slot.tires && tiredDays.includes(slot.index)) return false;
  const daysSince = week.monday + slot.index - logbook.hardWork.lastDay[slot.sport];
  return (
    slot.durationS <= HARD_SESSION_S.max && (slot.isQuality || daysSince >= DAYS_BETWEEN_HARD_LONG)
  );
}
