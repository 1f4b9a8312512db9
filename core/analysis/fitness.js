import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { addDays, datesBetween, daysBetween } from '../calendar/index.js';

const FITNESS_GAIN = 1 - Math.exp(-1 / 42);
const FATIGUE_GAIN = 1 - Math.exp(-1 / 7);
const DAILY_LOAD_PER_WEEKLY_HOUR = 7;
const LONGEST_GAP_DAYS = 90;

const sumByDate = (items, dateOf, loadOf) =>
  mapValues(groupBy(items, dateOf), day => sumBy(day, loadOf));

function advance({ fitness, fatigue }, dates, loadOn) {
  return dates.map(date => {
    const load = loadOn(date);
    fitness += (load - fitness) * FITNESS_GAIN;
    fatigue += (load - fatigue) * FATIGUE_GAIN;
    return { date, load, fitness, fatigue, form: fitness - fatigue };
  });
}

/** A stray recording from years before says less than the hours that the athlete gave. */
function recordStart(trainingDates, firstPlanStart) {
  let start = firstPlanStart;
  for (const date of trainingDates.filter(each => each < firstPlanStart).reverse()) {
    if (daysBetween(date, start) > LONGEST_GAP_DAYS) break;
    start = date;
  }
  return start;
}

/**
 * Load, fitness, fatigue and form at the end of each day up to today. Both averages set out from
 * the weekly hours of the athlete's first plan, so that nobody starts from nothing.
 */
export function fitnessHistory({ outings, firstPlan, today }) {
  const loads = sumByDate(
    outings,
    outing => outing.localDate,
    outing => outing.tss,
  );
  const trainingDates = Object.keys(loads).sort();
  const start = firstPlan ? recordStart(trainingDates, firstPlan.startDate) : trainingDates[0];
  const seed = (firstPlan?.weeklyHours ?? 0) * DAILY_LOAD_PER_WEEKLY_HOUR;
  const dates = datesBetween(start < today ? start : today, today);
  return advance({ fitness: seed, fatigue: seed }, dates, date => loads[date] ?? 0);
}

/**
 * The days after `current`, the history's last, if every planned session is done. Race day holds
 * what the athlete brings to the start line.
 */
export function fitnessForecast({ current, sessions, raceDate }) {
  if (raceDate <= current.date) return [];
  const loads = sumByDate(
    sessions.filter(session => session.status === 'planned'),
    session => session.date,
    session => session.plannedTss,
  );
  const loadOn = date => loads[date] ?? 0;
  const tonight = {
    fitness: current.fitness + loadOn(current.date) * FITNESS_GAIN,
    fatigue: current.fatigue + loadOn(current.date) * FATIGUE_GAIN,
  };
  const dates = datesBetween(addDays(current.date, 1), addDays(raceDate, -1));
  const days = advance(tonight, dates, loadOn);
  const { fitness, fatigue } = days.at(-1) ?? tonight;
  return [...days, { date: raceDate, load: 0, fitness, fatigue, form: fitness - fatigue }];
}

export const FORM_RANGES = { fresh: { from: 5, to: 25 }, productive: { from: -30, to: -10 } };

/** Form as the difference of the two whole numbers that are shown beside it. */
export const roundedForm = ({ fitness, fatigue }) => Math.round(fitness) - Math.round(fatigue);

export function formState(form) {
  const { fresh, productive } = FORM_RANGES;
  if (form > fresh.to) return 'rested';
  if (form >= fresh.from) return 'fresh';
  if (form > productive.to) return 'balanced';
  return form >= productive.from ? 'productive' : 'overloaded';
}
