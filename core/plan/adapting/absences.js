// All that an athlete comes back from: time off, a fortnight without training, an earlier race.
import { groupBy, range, sortBy, uniq } from 'es-toolkit';
import { dayNumber } from '../../calendar/index.js';
import { ENDURANCE_SPORTS, sportsOfSession } from '../../model/vocabulary.js';
import { hasLongTaper } from '../goal/demands.js';

export const LONG_ABSENCE_DAYS = 7;
const MEDIUM_ABSENCE_DAYS = 4;
export const SILENT_BREAK_DAYS = 14;
const GRAVEST_FIRST = ['injury', 'illness', 'break', 'travel', 'silence'];

/** `shares` are of the usual week, for each seven days back; or of each of the first days' time. */
const RAMPS = [
  { name: 'weeks', fromDays: LONG_ABSENCE_DAYS, easyDays: 14, shares: [0.5, 0.75, 0.9, 1] },
  {
    name: 'days',
    fromDays: MEDIUM_ABSENCE_DAYS,
    easyDays: 7,
    shares: [1 / 3, 1 / 3, 2 / 3, 2 / 3],
  },
  { name: 'day', fromDays: 2, easyDays: 4, shares: [0.5] },
  { name: 'none', fromDays: 0, easyDays: 1, shares: [] },
];

export const comebackRamp = days => RAMPS.find(ramp => days >= ramp.fromDays);

/** Strength work goes on for as long as any sport is possible. */
export const blocksSport = ({ blockedSports }, sport) =>
  (sport === 'strength' ? ENDURANCE_SPORTS : [sport]).every(each => blockedSports.includes(each));

const comeback = (athlete, absence, days = absence.to - absence.from + 1) => ({
  ...absence,
  days,
  ramp: comebackRamp(days),
  isFullStop: athlete.sports.every(sport => absence.sports.includes(sport)),
  mustRecover: ['illness', 'injury', 'race'].includes(absence.reason),
});

/**
 * Days of time off from every sport are explained, and so don't count toward a silent break. A week
 * with the plan put away is one already, since Today never asked about it.
 */
function silentBreaks({ firstDay, sports }, timeOff, logbook) {
  const isExplained = day =>
    sports.every(sport =>
      timeOff.some(off => off.from <= day && day <= off.to && blocksSport(off, sport)),
    );
  const trainedDays = uniq(logbook.facts.outings.map(({ day }) => day))
    .filter(day => day >= firstDay && day < logbook.readUntil)
    .sort((a, b) => a - b);
  return [...trainedDays, logbook.readUntil].flatMap((until, index) => {
    const from = index ? trainedDays[index - 1] + 1 : firstDay;
    if (until - from < LONG_ABSENCE_DAYS) return [];
    const silent = range(from, until).filter(day => !isExplained(day));
    const planless = silent.filter(day => !logbook.isFollowedOn(day));
    if (silent.length < SILENT_BREAK_DAYS && planless.length < LONG_ABSENCE_DAYS) return [];
    return { reason: 'silence', from, to: until - 1, blockedSports: ENDURANCE_SPORTS };
  });
}

/** Absences that adjoin are one: a cold straight after a trip. */
function stretchesOf(sport, absences) {
  const stretches = [];
  for (const { from, to, reason } of absences.filter(each => blocksSport(each, sport))) {
    const last = stretches.at(-1);
    if (last && from <= last.to + 1) {
      last.to = Math.max(last.to, to);
      last.reason = GRAVEST_FIRST.find(name => name === last.reason || name === reason);
    } else stretches.push({ sport, from, to, reason });
  }
  return stretches;
}

/** Each has the `sports` that stopped, `from` and `to` which day, and its `ramp`. Oldest first. */
export function comebacksOf(athlete, { timeOff, earlierRaces }, logbook) {
  const sports = [...athlete.sports, 'strength'];
  const entered = timeOff.map(record => ({
    ...record,
    from: dayNumber(record.startDate),
    to: record.endDate ? dayNumber(record.endDate) : Infinity,
  }));
  const absences = sortBy([...entered, ...silentBreaks(athlete, entered, logbook)], ['from']);
  const stretches = sports.flatMap(sport => stretchesOf(sport, absences));
  const shared = Object.values(groupBy(stretches, ({ from, to }) => `${from}/${to}`)).map(alike => {
    const [{ from, to, reason }] = alike;
    return comeback(athlete, { from, to, reason, sports: alike.map(({ sport }) => sport) });
  });
  const raced = earlierRaces.map(race => {
    const to = dayNumber(race.raceDate);
    const days = hasLongTaper(race) ? LONG_ABSENCE_DAYS : MEDIUM_ABSENCE_DAYS;
    return comeback(athlete, { from: to, to, reason: 'race', sports }, days);
  });
  return sortBy([...shared, ...raced], ['from']);
}

/**
 * Whether an absence that the week began with rules out hard work in a slot. A later one gives the
 * work to no other day, or falling ill on Thursday would rearrange the days before it.
 */
export const isOffHardWork = (comebacks, { monday }, { sport, index }) =>
  comebacks.some(
    ({ sports, from, to, ramp }) =>
      from <= monday &&
      monday + index <= to + (ramp.name === 'weeks' ? ramp.easyDays : 0) &&
      sports.includes(sport),
  );

const inSportsOf = (session, comebacks) =>
  comebacks.filter(({ sports }) => sportsOfSession(session).some(sport => sports.includes(sport)));

/** Whether a session's day lies in an absence from any of its sports. */
export const isAway = (comebacks, session, day) =>
  inSportsOf(session, comebacks).some(({ from, to }) => from <= day && day <= to);

/** Whether it lies on the way back from one. */
export const isComingBack = (comebacks, session, day) =>
  inSportsOf(session, comebacks).some(
    ({ to, ramp }) =>
      day > to && day - to <= (ramp.name === 'weeks' ? 7 * ramp.shares.length : ramp.easyDays),
  );
