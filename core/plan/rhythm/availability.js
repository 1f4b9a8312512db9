import { clamp, sumBy } from 'es-toolkit';
import { MINUTE_S, WEEKDAYS } from '../../calendar/index.js';
import { sportsOfPlan } from '../../model/vocabulary.js';
import { floorToStepS, MIN_SESSION_S } from '../../workouts/limits.js';
import { MAX_SESSIONS_PER_DAY, weekdayLimitS } from '../limits.js';

const LEAST_OF_A_DOUBLE_S = 20 * MINUTE_S;

const SPORT_GROUPS = [
  ['swim'],
  ['bike'],
  ['run'],
  ['swim', 'bike'],
  ['swim', 'run'],
  ['bike', 'run'],
  ['swim', 'bike', 'run', 'strength'],
];

/** How many sessions fit in a day's time. */
export const sessionsWithin = limitS =>
  limitS < MIN_SESSION_S
    ? 0
    : clamp(Math.floor(limitS / LEAST_OF_A_DOUBLE_S), 1, MAX_SESSIONS_PER_DAY);

/** Monday to Sunday: the sports possible, the time, and the `room` in sessions. */
export const usualDays = goal =>
  WEEKDAYS.map((weekday, index) => {
    const sports = sportsOfPlan(goal).filter(
      sport => weekday !== goal.restDay && goal.sportDays[sport]?.includes(weekday) !== false,
    );
    const limitS = floorToStepS(weekdayLimitS(goal, weekday));
    return { index, weekday, sports, limitS, room: sports.length ? sessionsWithin(limitS) : 0 };
  });

export const allows = (day, sport) => sport === 'strength' || day.sports.includes(sport);
export const roomOf = days => sumBy(days, day => day.room);
export const openDayCount = days => days.filter(day => day.room).length;

/**
 * Whether the days have a place for each of these sessions, given by their sports. By Hall's
 * theorem they do unless some group of sports needs more places than its days have.
 */
export const canHold = (days, sports, mostOfOneSportADay = MAX_SESSIONS_PER_DAY) =>
  SPORT_GROUPS.every(group => {
    let places = 0;
    for (const sport of sports) if (group.includes(sport)) places -= 1;
    for (let at = 0; at < days.length && places < 0; at += 1) {
      let possible = 0;
      for (const sport of group) if (allows(days[at], sport)) possible += mostOfOneSportADay;
      places += Math.min(days[at].room, possible);
    }
    return places >= 0;
  });
