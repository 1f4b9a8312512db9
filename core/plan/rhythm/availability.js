import { clamp, sumBy } from 'es-toolkit';
import { MINUTE_S, WEEKDAYS } from '../../calendar/index.js';
import { sportsOfPlan } from '../../model/vocabulary.js';
import { floorToStepS, MIN_SESSION_S } from '../../workouts/limits.js';
import { MAX_SESSIONS_PER_DAY, weekdayLimitS } from '../limits.js';

const LEAST_OF_A_DOUBLE_S = 20 * MINUTE_S;
const FULL_SESSION_S = 45 * MINUTE_S;

/** How many sessions fit in a day's time. */
export const sessionsWithin = limitS =>
  limitS < MIN_SESSION_S
    ? 0
    : clamp(Math.floor(limitS / LEAST_OF_A_DOUBLE_S), 1, MAX_SESSIONS_PER_DAY);

/**
 * An empty day: the sports possible, the time, and the `room` in sessions. `firstOrder` follows the
 * sessions that stand there. Near a race it has `capsS`. A quiet day has nothing hard or long.
 */
export const newDay = ({ index, weekday, sports, limitS, regulars, room }) => ({
  index,
  weekday,
  sports,
  limitS,
  regulars,
  room,
  slots: [],
  firstOrder: 0,
  capsS: null,
  isEve: false,
  isQuiet: false,
  inRaceWeek: false,
});

const regularsOn = ({ fixedSessions }, weekday) =>
  (fixedSessions ?? []).filter(each => each.weekday === weekday);

/** Monday to Sunday. A regular session has its place and its time, whatever else its day allows. */
export const usualDays = goal =>
  WEEKDAYS.map((weekday, index) => {
    const sports = sportsOfPlan(goal).filter(
      sport => weekday !== goal.restDay && goal.sportDays[sport]?.includes(weekday) !== false,
    );
    const regulars = regularsOn(goal, weekday);
    const takenS = sumBy(regulars, each => each.durationS);
    const limitS = Math.max(floorToStepS(weekdayLimitS(goal, weekday)), takenS);
    const spareRoom = sports.length ? sessionsWithin(limitS - takenS) : 0;
    return newDay({
      index,
      weekday,
      sports,
      limitS,
      regulars,
      room: Math.min(regulars.length + spareRoom, MAX_SESSIONS_PER_DAY),
    });
  });

/** A day as its regular sessions leave it. With `isStrict`, none of their sports comes again. */
export const besideRegulars = (day, isStrict) => ({
  ...day,
  regulars: [],
  room: day.room - day.regulars.length,
  limitS: day.limitS - sumBy(day.regulars, each => each.durationS),
  sports: day.sports.filter(sport => !isStrict || day.regulars.every(each => each.sport !== sport)),
});

export const isWeekend = weekday => weekday === 6 || weekday === 0;
export const allows = (day, sport) => sport === 'strength' || day.sports.includes(sport);
export const roomOf = days => sumBy(days, day => day.room);
function fullRoomOn(day) {
  const { room, sports, limitS } = besideRegulars(day, true);
  const fitting = Math.max(Math.floor(limitS / FULL_SESSION_S), day.regulars.length ? 0 : 1);
  return day.regulars.length + Math.min(room, sports.length, fitting);
}

/** The sessions that the days hold at a useful length, and with no sport twice in a day. */
export const fullRoomOf = days => sumBy(days, fullRoomOn);
export const openDayCount = days => days.filter(day => day.room).length;

export function countSports(sports) {
  const counts = { swim: 0, bike: 0, run: 0, strength: 0 };
  for (const sport of sports) counts[sport] += 1;
  return counts;
}

/** How many sessions the days can take of each sport, of each two sports, and of all. */
export function placesOf(days, mostOfOneSportADay = MAX_SESSIONS_PER_DAY) {
  const places = { swim: 0, bike: 0, run: 0, swimBike: 0, swimRun: 0, bikeRun: 0, all: 0 };
  for (const { room, sports } of days) {
    if (!room) continue;
    const each = Math.min(room, mostOfOneSportADay);
    const swim = sports.includes('swim') ? each : 0;
    const bike = sports.includes('bike') ? each : 0;
    const run = sports.includes('run') ? each : 0;
    places.swim += swim;
    places.bike += bike;
    places.run += run;
    places.swimBike += Math.min(room, swim + bike);
    places.swimRun += Math.min(room, swim + run);
    places.bikeRun += Math.min(room, bike + run);
    places.all += room;
  }
  return places;
}

/** By Hall's theorem, sessions fit unless some group of sports needs more places than it has. */
export const fitWithin = (places, { swim, bike, run, strength }) =>
  swim <= places.swim &&
  bike <= places.bike &&
  run <= places.run &&
  swim + bike <= places.swimBike &&
  swim + run <= places.swimRun &&
  bike + run <= places.bikeRun &&
  swim + bike + run + strength <= places.all;

/** Whether the days have a place for each of so many sessions, counted by sport. */
export const canHold = (days, counts) => fitWithin(placesOf(days), counts);
