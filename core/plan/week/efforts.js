// Which of a week's sessions are tests, which are hard, and which steady.
import { sumBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { levelInSport } from '../../zones/thresholds.js';
import { isGentle, isSettling } from '../goal/athlete.js';
import { HARD_GAP_DAYS } from '../limits.js';
import { shareTime } from './lengths.js';
import { isTestDue, testWorkoutFor } from './tests.js';
import { isTechniqueTurn } from './turns.js';

const HARD_SESSIONS = {
  beginner: { base: 0, build: 1, peak: 2, taper: 1, recovery: 0 },
  intermediate: { base: 1, build: 2, peak: 2, taper: 1, recovery: 1 },
  advanced: { base: 2, build: 3, peak: 3, taper: 2, recovery: 1 },
};
// Hard and steady sessions together.
const BEGINNERS_QUALITY_SESSIONS = { base: 1, build: 2, peak: 2, taper: 1 };
const MOST_TESTS = { beginner: 1, intermediate: 2, advanced: 2 };
const HARD_SESSION_S = { min: 30 * MINUTE_S, max: 90 * MINUTE_S };
const LONGEST_HARD_BRICK_RIDE_S = 200 * MINUTE_S;
const BIG_DAY_S = 150 * MINUTE_S;
// A sport's only session of the week is hard every other week at most.
const DAYS_BETWEEN_HARD_LONG = 10;
const MOST_BORROWED_SHARE = 0.12;

function hardQuota({ plan, sports }, week, sessionCount) {
  const quota = HARD_SESSIONS[plan.level][week.kind === 'recovery' ? 'recovery' : week.phase];
  const share = sports.length > 1 || plan.level === 'beginner' ? 0.45 : 0.7;
  return Math.min(quota, Math.max(1, Math.floor(sessionCount * share)));
}

/**
 * The slots that could take hard work, the sport that has waited longest first. Before a short
 * triathlon, the brick comes first of all and is the week's hard ride.
 */
function candidatesOf({ athlete, logbook }, week, { slots, days }) {
  const racesOffTheBike =
    week.phase === 'peak' &&
    athlete.raceZones.run >= 'Z4' &&
    slots.some(slot => slot.runOff && slot.durationS <= LONGEST_HARD_BRICK_RIDE_S);
  const lastHardWeek = slot => {
    if (racesOffTheBike && slot.sport === 'bike') return slot.runOff ? -Infinity : 0;
    return Math.floor(((logbook.lastHardDay[slot.sport] ?? 0) - week.monday) / 7);
  };
  return slots
    .filter(
      slot =>
        (slot.runOff ? racesOffTheBike : slot.isQuality || slot.isAlone) &&
        !days[slot.index].isQuiet &&
        !isSettling(athlete, slot.sport, week) &&
        !(slot.runOff && isSettling(athlete, 'run', week)),
    )
    .sort((a, b) => lastHardWeek(a) - lastHardWeek(b) || b.tires - a.tires);
}

/** Lengthens a slot with time from the others, if that is safe and they can spare it. */
function borrowTime(slot, neededS, { slots, days, growthS }) {
  if (slot.durationS >= neededS) return true;
  const totalS = sumBy(slots, each => each.durationS);
  const others = slots.filter(other => other !== slot);
  const mates = others.filter(other => other.index === slot.index);
  const freeS = days[slot.index].limitS - sumBy(mates, mate => mate.durationS);
  const canSpare =
    neededS - slot.durationS <= Math.max(totalS * MOST_BORROWED_SHARE, 10 * MINUTE_S) &&
    neededS + sumBy(others, other => other.leastS) <= totalS;
  if (!canSpare || neededS > Math.min(freeS, growthS[slot.sport])) return false;
  for (const mate of mates) mate.mostS = mate.durationS;
  slot.leastS = neededS;
  slot.mostS = neededS;
  shareTime(slots, totalS);
  return true;
}

function suitsHardWork({ athlete, logbook }, week, slot, slots) {
  if (!HARD_SESSIONS[levelInSport(athlete.plan, slot.sport)][week.phase]) return false;
  if (slot.runOff) return true;
  const followsBigDay = slots.some(
    other => other.index === slot.index - 1 && other.durationS >= BIG_DAY_S,
  );
  if (slot.tires && followsBigDay) return false;
  const daysSince = week.monday + slot.index - (logbook.lastHardDay[slot.sport] ?? 0);
  return (
    slot.durationS <= HARD_SESSION_S.max && (slot.isQuality || daysSince >= DAYS_BETWEEN_HARD_LONG)
  );
}

/** Sets `effort` to test, hard, or downgraded where only the 48 hours keep a slot from being hard. */
function setHardEfforts(season, week, draft) {
  const { athlete, logbook } = season;
  const candidates = candidatesOf(season, week, draft);
  const standing = draft.standing.filter(session => session.intensity === 'hard').length;
  const chosen = [];
  const isRested = slot =>
    logbook.isRestedOn(week.monday + slot.index) &&
    chosen.every(other => Math.abs(other.index - slot.index) >= HARD_GAP_DAYS);
  const choose = (slot, effort, neededS) => {
    if (!isRested(slot) || !borrowTime(slot, neededS, draft)) return;
    slot.effort = effort;
    slot.leastS = neededS;
    chosen.push(slot);
  };

  for (const slot of candidates) {
    const hasRoom =
      standing + chosen.length < MOST_TESTS[athlete.plan.level] &&
      chosen.every(test => test.sport !== slot.sport);
    if (hasRoom && !slot.runOff && isTestDue(season, week, slot.sport, week.monday + slot.index)) {
      choose(slot, 'test', testWorkoutFor(athlete.plan, slot.sport).minS);
    }
  }

  const quota = hardQuota(athlete, week, draft.rhythm.length) - standing;
  const suited = candidates.filter(
    slot => !slot.effort && suitsHardWork(season, week, slot, draft.slots),
  );
  for (const slot of suited) if (chosen.length < quota) choose(slot, 'hard', HARD_SESSION_S.min);
  const crowdedOut = suited.filter(slot => !slot.effort && slot.isQuality && !isRested(slot));
  for (const slot of crowdedOut.slice(0, Math.max(quota - chosen.length, 0))) {
    slot.effort = 'downgraded';
  }
}

export function setEfforts(season, week, draft) {
  const { athlete } = season;
  if (week.age === 0 || isGentle(athlete, week)) return;
  setHardEfforts(season, week, draft);
  if (week.kind === 'recovery') return;

  const free = draft.slots.filter(
    slot =>
      slot.isQuality &&
      !slot.effort &&
      !isTechniqueTurn(slot, week) &&
      !isSettling(athlete, slot.sport, week),
  );
  const taken = draft.slots.filter(slot => slot.effort).length;
  const most =
    athlete.plan.level === 'beginner' ? BEGINNERS_QUALITY_SESSIONS[week.phase] : Infinity;
  const count = Math.min(most - taken, free.length);
  for (let turn = 0; turn < count; turn += 1) {
    free[(week.number + turn) % free.length].effort = 'steady';
  }
}
