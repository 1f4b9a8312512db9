import { dayNumber } from '../../calendar/index.js';
import { sportSeconds } from '../../workouts/measures.js';
import { HARD_GAP_DAYS } from '../limits.js';

/** What has been planned so far, as the coach needs it to plan the next week. Days are numbers. */
export class Logbook {
  hardDays = new Set();
  lastHardDay = {};
  lastTestDay = {};
  lastUsedDay = new Map();
  #longestByDay = { swim: [], bike: [], run: [], strength: [] };
  #firstDay;

  constructor(firstDay) {
    this.#firstDay = firstDay;
  }

  add(session) {
    const day = dayNumber(session.date);
    const { sport } = session;
    if (session.intensity === 'hard') this.hardDays.add(day);
    // Whatever was planned before a restart says nothing of what the athlete can do now.
    if (day < this.#firstDay) return;
    if (session.intensity === 'hard') this.lastHardDay[sport] = day;
    if (session.test) this.lastTestDay[sport] = day;
    this.lastUsedDay.set(session.title, day);
    if (sport === 'brick') {
      this.#addTime('bike', day, sportSeconds(session, 'bike'));
      this.#addTime('run', day, sportSeconds(session, 'run'));
    } else {
      this.#addTime(sport, day, session.plannedDurationS);
    }
  }

  #addTime(sport, day, seconds) {
    const byDay = this.#longestByDay[sport];
    byDay[day - this.#firstDay] = Math.max(byDay[day - this.#firstDay] ?? 0, seconds);
  }

  /** The longest session of a sport from one day up to, but not on, another. */
  longestS(sport, from, until) {
    const byDay = this.#longestByDay[sport];
    let longestS = 0;
    for (let at = Math.max(from - this.#firstDay, 0); at < until - this.#firstDay; at += 1) {
      if (byDay[at] > longestS) longestS = byDay[at];
    }
    return longestS;
  }

  isRestedOn(day) {
    for (let gap = 0; gap < HARD_GAP_DAYS; gap += 1) {
      if (this.hardDays.has(day - gap) || this.hardDays.has(day + gap)) return false;
    }
    return true;
  }
}
