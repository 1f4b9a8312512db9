import { uniq } from 'es-toolkit';
import { addDays, daysBetween } from '../calendar/index.js';
import { ENDURANCE_SPORTS, sportsOfSession } from '../model/index.js';
import { hasLongTaper } from '../plan/index.js';
import { absenceOf, blocksSport, timeOffCovers } from './timeOff.js';

export const LONG_ABSENCE_DAYS = 7;
const MEDIUM_ABSENCE_DAYS = 4;

/** Shares of the planned time: by calendar week after a long absence, else by day of training. */
const RAMPS = [
  { name: 'weeks', fromDays: LONG_ABSENCE_DAYS, withinDays: 14, shares: [0.5, 0.75] },
  {
    name: 'days',
    fromDays: MEDIUM_ABSENCE_DAYS,
    withinDays: 7,
    shares: [1 / 3, 1 / 3, 2 / 3, 2 / 3],
  },
  { name: 'day', fromDays: 2, withinDays: 4, shares: [0.5] },
  { name: 'none', fromDays: 0, withinDays: 1, shares: [] },
];

export const comebackRamp = days => RAMPS.find(ramp => days >= ramp.fromDays);

/** The last day that an absence can still touch; null while it is open-ended. */
export const comebackEnd = ({ endDate, days }) =>
  endDate && addDays(endDate, comebackRamp(days).withinDays);

const afterRace = race => ({
  reason: 'race',
  startDate: race.raceDate,
  endDate: race.raceDate,
  days: hasLongTaper(race) ? LONG_ABSENCE_DAYS : MEDIUM_ABSENCE_DAYS,
  blockedSports: ENDURANCE_SPORTS,
});

/** All that an athlete comes back from: time off, and the races of earlier plans. */
export const absencesOf = ({ timeOff, earlierRaces }) => [
  ...timeOff.map(record => absenceOf(record, timeOff)),
  ...earlierRaces.map(afterRace),
];

function rampSteps(absence, slots) {
  const ramp = comebackRamp(absence.days);
  const isLong = ramp.name === 'weeks';
  const mustRecover = ['illness', 'injury', 'race'].includes(absence.reason);
  const touched = slots.filter(({ prescribed }) =>
    sportsOfSession(prescribed).some(sport => blocksSport(absence, sport)),
  );
  const lostTraining = touched.some(slot => timeOffCovers(absence, slot.date));
  if (!isLong && !mustRecover && !lostTraining) return [];

  const lastDate = comebackEnd(absence);
  const coming = touched.filter(slot => slot.date > absence.endDate && slot.date <= lastDate);
  const trainingDates = uniq(coming.map(slot => slot.date));
  return coming.flatMap(({ prescribed, date }) => {
    const daysBack = daysBetween(absence.endDate, date);
    const step = isLong ? Math.floor((daysBack - 1) / 7) : trainingDates.indexOf(date);
    // One easy day for each day unwell, even once the sessions are back at their full length.
    const share = ramp.shares[step] ?? (mustRecover && daysBack <= absence.days ? 1 : undefined);
    return share ? [{ id: prescribed.id, share }] : [];
  });
}

/** For each session that follows an absence and so turns easy, the share of it that remains. */
export function comebackShares(absences, slots) {
  const steps = absences.filter(each => each.endDate).flatMap(each => rampSteps(each, slots));
  // Where two comebacks overlap, the gentler is set last and wins.
  return new Map(steps.sort((a, b) => b.share - a.share).map(step => [step.id, step.share]));
}
