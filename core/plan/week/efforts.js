// Which of a week's sessions are tests, which are hard, and which steady.
import { isGentle, isSettling } from '../goal/athlete.js';
import {
  candidatesOf,
  demandingShare,
  HARD_SESSION_S,
  hardQuota,
  suitsHardWork,
} from './hardWork.js';
import { borrowTime } from './lengths.js';
import { isTestDue, testWorkoutFor } from './tests.js';
import { isKeyLongTurn, isTechniqueTurn } from './turns.js';

// Hard and steady sessions together.
const QUALITY_SESSIONS = {
  beginner: { base: 1, build: 2, peak: 2, taper: 1 },
  intermediate: { base: 2, build: 3, peak: 3, taper: 2 },
  advanced: { base: 3, build: 3, peak: 3, taper: 3 },
};
const MOST_TESTS = { beginner: 1, intermediate: 2, advanced: 2 };

/** Sets `effort` to test or hard, or to downgraded where only the 48 hours prevent that. */
function setHardEfforts(season, week, draft) {
  const { athlete, logbook } = season;
  const candidates = candidatesOf(season, week, draft);
  const standing = draft.standing.filter(session => session.intensity === 'hard').length;
  const chosen = [];
  const isRested = slot => logbook.isRestedOn(week.monday + slot.index);
  const choose = (slot, effort, neededS) => {
    if (!isRested(slot) || !borrowTime(slot, neededS, draft)) return;
    slot.effort = effort;
    slot.leastS = neededS;
    chosen.push(slot);
    logbook.hardDays.add(week.monday + slot.index);
  };

  for (const slot of candidates) {
    const hasRoom =
      standing + chosen.length < MOST_TESTS[athlete.plan.level] &&
      chosen.every(test => test.sport !== slot.sport);
    if (hasRoom && !slot.runOff && isTestDue(season, week, slot)) {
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

/** Steady sessions take the places that hard ones and a key long one have left. */
function steadyQuota(athlete, week, { rhythm, slots }) {
  const hasKeyLong = slots.some(slot => slot.isBig && isKeyLongTurn(athlete, slot.sport, week));
  const places = Math.ceil(rhythm.length * demandingShare(athlete)) - (hasKeyLong ? 1 : 0);
  const fewest = athlete.sports.length > 1 ? 2 : 1;
  const most = Math.min(QUALITY_SESSIONS[athlete.plan.level][week.phase], Math.max(places, fewest));
  return most - slots.filter(slot => slot.effort).length;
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
  const count = Math.min(steadyQuota(athlete, week, draft), free.length);
  for (let turn = 0; turn < count; turn += 1) {
    free[(week.number + turn) % free.length].effort = 'steady';
  }
}
