import { clamp, inRange, range } from 'es-toolkit';
import { dateOfDay, dayNumber, mondayOfDay } from '../../calendar/index.js';
import { PHASES } from '../../model/vocabulary.js';
import { hasLongTaper } from '../goal/demands.js';
import { QUIET_DAYS_BEFORE_TUNE_UP } from '../limits.js';
import { isRecoveryNumber, phaseStartDays, weekNumber } from './phases.js';

// Nearer to a long race, the days' own caps shorten the long sessions.
const DAYS_FROM_LONGEST = 20;
const BASE_OF_CLIMB = 0.45;

function kindOf(number, phase) {
  if (phase === 'taper') return 'taper';
  if (number === 0) return 'leadIn';
  return isRecoveryNumber(number) ? 'recovery' : 'loading';
}

/** Whether a week holds a tune-up race, or the quiet days before one. */
const easesForTuneUp = ({ tuneUps }, { monday }) =>
  tuneUps?.some(({ date }) => inRange(dayNumber(date) - monday, 7 + QUIET_DAYS_BEFORE_TUNE_UP));

/**
 * Every week from the plan's start to its race. `rises` counts the loading weeks from this one to
 * the biggest; `progress` runs from
 * 0 to 1 over that climb, `longProgress` up to the longest sessions,
 * and `phaseProgress` over the week's phase. Between the biggest week and a
 * short taper, a week `easesOff`. The biggest week `leads`, as does every other loading week
 * counted from it. A `tuneUp` week keeps a loading week's place in all this, but is none. The
 * first week `opens` the season, as does any that only such weeks have come before.
 */
export function seasonWeeks(plan) {
  const starts = [...phaseStartDays(plan), dayNumber(plan.raceDate) + 1];
  const weeks = range(mondayOfDay(starts[0]), starts[4], 7).map(monday => {
    // A short plan changes phase in midweek; its week goes by the weekend.
    const index = Math.max(
      0,
      PHASES.findLastIndex((_name, at) => starts[at] <= monday + 5),
    );
    const number = weekNumber(monday, starts[0]);
    const phaseDays = Math.max(starts[index + 1] - starts[index] - 7, 7);
    return {
      monday,
      number,
      phase: PHASES[index],
      kind: kindOf(number, PHASES[index]),
      phaseProgress: clamp((monday - starts[index]) / phaseDays, 0, 1),
      progress: 0,
      longProgress: 0,
      rises: 0,
      easesOff: false,
      leads: false,
      opens: false,
    };
  });

  const loading = weeks.filter(week => week.kind === 'loading');
  // Where Peak has room for it, the biggest week is its last but one.
  const top = loading.length - (loading.at(-2)?.phase === 'peak' ? 1 : 0);
  const summit = plan.noRace ? Math.round(top / BASE_OF_CLIMB) : top;
  const isEarly = ({ monday }) => dayNumber(plan.raceDate) - (monday + 6) >= DAYS_FROM_LONGEST;
  const longSummit =
    hasLongTaper(plan) && !plan.noRace ? Math.min(summit, loading.filter(isEarly).length) : summit;
  let climbed = 0;
  let isOpeningDue = false;
  for (const week of weeks) {
    if (week.kind === 'loading') climbed += 1;
    week.progress = clamp((climbed - 1) / Math.max(summit - 1, 1), 0, 1);
    week.longProgress = clamp((climbed - 1) / Math.max(longSummit - 1, 1), 0, 1);
    week.rises = Math.max(summit - climbed + 1, 1);
    week.easesOff = climbed > summit && !hasLongTaper(plan);
    week.leads = week.kind === 'taper' || (summit - climbed) % 2 === 0;
    if (week.kind === 'loading' && easesForTuneUp(plan, week)) week.kind = 'tuneUp';
    week.opens = week.number <= 1 || isOpeningDue;
    isOpeningDue = week.opens && week.kind === 'tuneUp';
  }
  return weeks;
}

/** A plan's calendar weeks. Week 0 is the lead-in: the days before the first Monday. */
export const planWeeks = plan =>
  seasonWeeks(plan).map(({ monday, number, phase, kind }) => ({
    monday: dateOfDay(monday),
    number,
    phase,
    kind,
  }));
