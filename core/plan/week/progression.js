// How far up a workout's steps the athlete is, from 0 to 1.
import { clamp, lerp } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';

// The part of every workout's steps that each level climbs in a season.
const STAGES = {
  beginner: { first: 0, last: 0.55 },
  intermediate: { first: 0.2, last: 0.85 },
  advanced: { first: 0.45, last: 1 },
};
const REGULAR_STAGES = { steady: 0.5, hard: 1 };
const LIGHT_WEEK_STAGE = 0.5;
const LONGEST_SWIM_STEP_S = 90 * MINUTE_S;
const FULL_COURSE_WEEKS = { swim: 10, run: 8 };

export function stageOfWeek(level, week) {
  const { first, last } = STAGES[level];
  if (week.kind === 'taper') return last * LIGHT_WEEK_STAGE;
  const stage = lerp(first, last, 0.6 * week.progress + 0.4 * week.phaseProgress);
  return week.kind === 'recovery' ? stage * LIGHT_WEEK_STAGE : stage;
}

/** The week's stage, except for the kinds of workout that go by something else. */
export function stageOf({ athlete, logbook }, { sport, ability, durationS, effort }, kind) {
  if (kind === 'regular') return REGULAR_STAGES[effort] ?? 0;
  if (kind === 'learn') {
    const { courseWeeks, learningWeeks } = athlete.disciplines[sport];
    const weeksToGo = Math.max(learningWeeks - Math.max(ability.weekInSport, 1), 0);
    const haste = weeksToGo && (courseWeeks - 1) / (learningWeeks - 1);
    return 1 - (weeksToGo * haste) / (FULL_COURSE_WEEKS[sport] - 1);
  }
  if (kind === 'long' && sport === 'swim') {
    return clamp(durationS / LONGEST_SWIM_STEP_S - (ability.level === 'beginner' ? 0.2 : 0), 0, 1);
  }
  if (kind === 'hard') return Math.min(ability.stage, logbook.hardWork.mostStage[sport]);
  return kind === 'sharpener' ? 1 : ability.stage;
}
