// Which of a week's sessions are tests, which are hard, and which steady.
import { isGentle } from '../goal/athlete.js';
import { isRested } from '../rhythm/slot.js';
import {
  candidatesOf,
  demandingShare,
  HARD_SESSION_S,
  hardQuota,
  standInsForTests,
  suitsHardWork,
  tiredDaysOf,
} from './hardWork.js';
import { borrowTime } from './lengths.js';
import { setRegularEfforts } from './regularSessions.js';
import { isTestDue, testWorkoutFor } from './tests.js';
import { isTechniqueTurn } from './alternation.js';

// Hard and steady sessions together.
const QUALITY_SESSIONS = {
  beginner: { base: 1, build: 2, peak: 2, taper: 1 },
  intermediate: { base: 2, build: 3, peak: 3, taper: 2 },
  advanced: { base: 3, build: 3, peak: 3, taper: 3 },
};
const MOST_TESTS = { beginner: 1, intermediate: 2, advanced: 2 };

/** Gives a slot a hard effort if it is rested and can get the time. Says whether it did. */
function harden(week, draft, slot, effort, neededS) {
  if (neededS > slot.limitS || !isRested(draft.hardDays, week, slot)) return false;
  if (!borrowTime(slot, neededS, draft.slots)) return false;
  slot.effort = effort;
  slot.leastS = neededS;
  slot.effortS = neededS;
  draft.hardDays.push(week.monday + slot.index);
  return true;
}

/** Sets the tests that are due, one for a sport at most, and returns how many. */
function setTests(season, week, draft, candidates, most) {
  const tested = [];
  for (const slot of candidates) {
    if (tested.length >= most) break;
    if (slot.runOff || !isTestDue(season, week, slot) || tested.includes(slot.sport)) continue;
    if (draft.booked.some(({ test, sport }) => test && sport === slot.sport)) continue;
    const { minS } = testWorkoutFor(season.athlete.plan, slot.sport);
    if (harden(week, draft, slot, 'test', minS)) tested.push(slot.sport);
  }
  return tested.length;
}

/** Makes slots hard, or downgraded where only the 48 hours prevent that, and returns how many. */
function setHardWork(season, week, draft, candidates, most) {
  if (most <= 0) return 0;
  const tiredDays = tiredDaysOf(draft.slots);
  const passedOver = [];
  let count = 0;
  for (const slot of candidates) {
    if (slot.effort || !suitsHardWork(season, week, slot, tiredDays)) continue;
    if (harden(week, draft, slot, 'hard', HARD_SESSION_S.min)) count += 1;
    else passedOver.push(slot);
    if (count === most) return count;
  }
  const crowdedOut = passedOver
    .filter(slot => slot.isQuality && !isRested(draft.hardDays, week, slot))
    .slice(0, most - count);
  for (const slot of crowdedOut) slot.effort = 'downgraded';
  return count + crowdedOut.length;
}

const isKeyLong = slot => slot.isBig && slot.ability.isKeyLong;
const isHard = session => session.intensity === 'hard';

/** Hard and steady sessions share the places that a key long one has left. */
function qualityQuota(athlete, week, { rhythm, slots }) {
  const places =
    Math.ceil(rhythm.length * demandingShare(athlete)) - (slots.some(isKeyLong) ? 1 : 0);
  if (athlete.racesFast) return rhythm.filter(slot => slot.isQuality).length;
  const fewest = athlete.sports.length > 1 ? 2 : 1;
  return Math.min(QUALITY_SESSIONS[athlete.level][week.phase], Math.max(places, fewest));
}

function setSteadyWork(week, { slots }, most) {
  if (most <= 0) return;
  const free = slots.filter(
    slot =>
      slot.isQuality &&
      !slot.regular &&
      !slot.effort &&
      !isTechniqueTurn(slot, week) &&
      !slot.ability.isSettling,
  );
  for (let turn = 0; turn < Math.min(most, free.length); turn += 1) {
    free[(week.number + turn) % free.length].effort = 'steady';
  }
}

export function setEfforts(season, week, draft) {
  const { athlete } = season;
  const regular = athlete.regulars.length && setRegularEfforts(season, week, draft);
  if (week.number === 0 || isGentle(athlete, week)) return;
  const candidates = candidatesOf(season, week, draft);
  const booked = draft.booked.filter(isHard).length;
  const testable = [...candidates, ...standInsForTests(season, week, draft)];
  const tests = setTests(season, week, draft, testable, MOST_TESTS[athlete.level] - booked);
  const quota = hardQuota(athlete, week, draft.rhythm) - booked - regular;
  const hard = setHardWork(season, week, draft, candidates, quota - tests);
  if (week.kind === 'recovery') return;
  setSteadyWork(week, draft, qualityQuota(athlete, week, draft) - tests - hard - regular);
}
