// Which of a week's sessions are tests, which are hard, and which steady.
import { isGentle, isSettling } from '../goal/athlete.js';
import { HARD_GAP_DAYS } from '../limits.js';
import { candidatesOf, HARD_SESSION_S, hardQuota, suitsHardWork } from './hardWork.js';
import { borrowTime } from './lengths.js';
import { isTestDue, testWorkoutFor } from './tests.js';
import { isTechniqueTurn } from './turns.js';

// Hard and steady sessions together.
const BEGINNERS_QUALITY_SESSIONS = { base: 1, build: 2, peak: 2, taper: 1 };
const MOST_TESTS = { beginner: 1, intermediate: 2, advanced: 2 };

/** Sets `effort` to test or hard, or to downgraded where only the 48 hours prevent that. */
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
