// The days of one calendar week: the usual ones, less what races and booked sessions take.
import { mapValues } from 'es-toolkit';
import { dayNumber, MINUTE_S, weekdayOfDay } from '../../calendar/index.js';
import { floorToStepS } from '../../workouts/limits.js';
import { hasQuietDays } from '../goal/athlete.js';
import { newDay, sessionsWithin } from '../rhythm/availability.js';

const RACE_WEEK_DAYS = 6;

const minutes = caps => mapValues(caps, count => count * MINUTE_S);
const OPENER_CAPS_S = minutes({ swim: 20, bike: 30, run: 20, strength: 15 });

// The longest session of each sport within so many days of the race.
const EASING = [
  { days: 3, capsS: minutes({ swim: 40, bike: 60, run: 40, strength: 20 }) },
  { days: 4, capsS: minutes({ swim: 45, bike: 70, run: 45, strength: 20 }) },
  { days: 6, capsS: minutes({ swim: 55, bike: 85, run: 50, strength: 20 }) },
  { days: 8, capsS: minutes({ swim: 75, bike: 210, run: 90, strength: 25 }) },
  { days: 13, capsS: minutes({ swim: 100, bike: 240, run: 120, strength: 30 }) },
  { days: 19, capsS: minutes({ swim: 120, bike: 300, run: 145, strength: 45 }) },
];
const EASED_DAYS = EASING.at(-1).days;

function makeOpenerDay(day) {
  Object.assign(day, { isEve: true, room: Math.min(day.room, 1), capsS: OPENER_CAPS_S });
}

function easeForTuneUp(day, number, tuneUp) {
  if (number < tuneUp.quietFrom || number > tuneUp.quietTo) return;
  const daysToGo = tuneUp.day - number;
  day.isQuiet = true;
  if (daysToGo === 0) day.room = 0;
  else if (daysToGo === 1) makeOpenerDay(day);
  else if (!day.isEve) day.capsS = EASING[Math.abs(daysToGo) < 3 ? 0 : 1].capsS;
}

/** Of the last two days, one is rest and the other, the eve if possible, has an opener. */
function easeForRace(day, daysToGo, { athlete, days }) {
  if (daysToGo > EASED_DAYS) return;
  day.capsS = EASING.find(row => daysToGo <= row.days).capsS;
  day.inRaceWeek = daysToGo <= RACE_WEEK_DAYS;
  day.isQuiet = day.inRaceWeek;
  const eve = days.find(({ weekday }) => weekday === weekdayOfDay(athlete.raceDay - 1));
  if (daysToGo === (eve.room ? 1 : 2)) makeOpenerDay(day);
  else if (daysToGo <= 2) day.room = 0;
}

/** Whether a race, or a tune-up, is near enough to change any day of a week. */
export const isNearRace = (athlete, week) =>
  athlete.raceDay - (week.monday + 6) <= EASED_DAYS || hasQuietDays(athlete, week);

export function daysOfWeek(season, { monday }, booked) {
  const { athlete, fromDay } = season;
  const days = season.days.map(newDay);
  for (const day of days) {
    if (monday + day.index < fromDay) day.room = 0;
    easeForRace(day, athlete.raceDay - monday - day.index, season);
  }
  for (const tuneUp of athlete.tuneUps) {
    for (const day of days) easeForTuneUp(day, monday + day.index, tuneUp);
  }
  for (const session of booked) {
    const day = days[dayNumber(session.date) - monday];
    if (!day) continue;
    day.firstOrder = Math.max(day.firstOrder, session.order + 1);
    day.limitS = floorToStepS(day.limitS - session.plannedDurationS);
    day.room = Math.max(0, Math.min(day.room - 1, sessionsWithin(day.limitS)));
  }
  return days;
}
