import { dayNumber } from '../../calendar/index.js';
import { sportSeconds } from '../../workouts/measures.js';
import { HARD_GAP_DAYS } from '../limits.js';

function raise(byDay, at, seconds) {
  if (seconds > byDay[at]) byDay[at] = seconds;
}

/** What has been planned so far, as the coach needs it to plan the next week. Days are numbers. */
export class Logbook {
  hardDays = new Set();
  lastHardDay = { swim: 0, bike: 0, run: 0, brick: 0 };
  lastTestDay = { swim: 0, bike: 0, run: 0 };
  #longestByDay;
  #firstDay;

  constructor({ firstDay, raceDay }, standing) {
    const noTime = () => Array(raceDay - firstDay + 1).fill(0);
    this.#firstDay = firstDay;
    this.#longestByDay = { swim: noTime(), bike: noTime(), run: noTime(), strength: noTime() };
    for (const session of standing) this.add(session, dayNumber(session.date));
  }

  add(workout, day) {
    const { sport } = workout;
    const isHard = workout.intensity === 'hard';
    if (isHard) this.hardDays.add(day);
    // Whatever was planned before a restart says nothing of what the athlete can do now.
    const at = day - this.#firstDay;
    if (at < 0) return;
    if (isHard) this.lastHardDay[sport] = day;
    if (workout.test) this.lastTestDay[sport] = day;
    if (sport === 'brick') {
      raise(this.#longestByDay.bike, at, sportSeconds(workout, 'bike'));
      raise(this.#longestByDay.run, at, sportSeconds(workout, 'run'));
    } else {
      raise(this.#longestByDay[sport], at, workout.plannedDurationS);
    }
  }

  /** The longest session of a sport from one day up to, but not on, another. */
  longestS(sport, from, until) {
    const start = Math.max(from - this.#firstDay, 0);
    const end = Math.max(until - this.#firstDay, 0);
    return Math.max(0, ...this.#longestByDay[sport].slice(start, end));
  }

  isRestedOn(day) {
    for (let near = day - HARD_GAP_DAYS + 1; near < day + HARD_GAP_DAYS; near += 1) {
      if (this.hardDays.has(near)) return false;
    }
    return true;
  }
}
