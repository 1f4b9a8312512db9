import { dateOfDay, dayNumber, mondayOfDay } from '../../calendar/index.js';
import { PHASES } from '../../model/vocabulary.js';
import { hasLongTaper } from '../goal/demands.js';

const SHORTEST_TAPER_DAYS = { short: 6, long: 11 };
const BUILD_STARTS_AT = 40 / 90;
const PEAK_STARTS_AT = 75 / 90;
const FEWEST_DAYS_FOR_WHOLE_WEEKS = 28;

/** A week's number, counting from 1 at the first whole week since `startDay`. */
export const weekNumber = (monday, startDay) => (monday - mondayOfDay(startDay + 6)) / 7 + 1;

export const isRecoveryNumber = number => number > 0 && number % 4 === 0;

export const isLightWeek = ({ kind }) => kind === 'recovery' || kind === 'taper';

/** The first day of Base, Build, Peak and Taper. With no race, it is Base to the end. */
export function phaseStartDays(plan) {
  const start = dayNumber(plan.startDate);
  if (plan.noRace) return [start, ...Array(3).fill(dayNumber(plan.raceDate) + 1)];
  const taperDays = SHORTEST_TAPER_DAYS[hasLongTaper(plan) ? 'long' : 'short'];
  const taper = mondayOfDay(dayNumber(plan.raceDate) - taperDays + 1);
  const days = taper - start;
  const build = start + Math.round(days * BUILD_STARTS_AT);
  const peak = start + Math.round(days * PEAK_STARTS_AT);
  if (days < FEWEST_DAYS_FOR_WHOLE_WEEKS) return [start, build, peak, taper];

  // Peak needs a loading week, so it can't be a lone recovery week.
  const latestPeak = taper - (isRecoveryNumber(weekNumber(taper - 7, start)) ? 14 : 7);
  const peakMonday = Math.min(mondayOfDay(peak + 3), latestPeak);
  return [start, Math.min(mondayOfDay(build + 3), peakMonday - 7), peakMonday, taper];
}

export function phasesOf(plan) {
  const starts = phaseStartDays(plan);
  return PHASES.slice(0, plan.noRace ? 1 : undefined).map((name, index) => ({
    id: `${plan.id}.${name}`,
    planId: plan.id,
    name,
    startDate: dateOfDay(starts[index]),
    endDate: name === 'taper' ? plan.raceDate : dateOfDay(starts[index + 1] - 1),
  }));
}
