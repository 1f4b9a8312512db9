import { range } from 'es-toolkit';

// Nothing looks further back than this before a plan's first day.
const DAYS_BEFORE = 70;

/** Seconds for each sport and day of a season. A span is `from` a day `until`, not on, another. */
export class ByDay {
  // No private fields: the phone's bundle makes a call of each use, and a season has thousands.
  constructor({ firstDay, lastDay }) {
    const none = () => new Float64Array(lastDay - firstDay + DAYS_BEFORE + 1);
    this.firstDay = firstDay - DAYS_BEFORE;
    this.seconds = { swim: none(), bike: none(), run: none(), strength: none() };
  }

  add(sport, day, seconds) {
    this.seconds[sport][day - this.firstDay] += seconds;
  }

  raise(sport, day, seconds) {
    const at = day - this.firstDay;
    if (seconds > this.seconds[sport][at]) this.seconds[sport][at] = seconds;
  }

  on(sport, day) {
    return this.seconds[sport][day - this.firstDay] ?? 0;
  }

  most(sport, from, until) {
    const days = this.seconds[sport];
    let mostS = 0;
    for (let at = from - this.firstDay, end = until - this.firstDay; at < end; at += 1) {
      if (days[at] > mostS) mostS = days[at];
    }
    return mostS;
  }

  total(sports, from, until) {
    let totalS = 0;
    for (const sport of sports) {
      const days = this.seconds[sport];
      for (let at = from - this.firstDay, end = until - this.firstDay; at < end; at += 1) {
        totalS += days[at] ?? 0;
      }
    }
    return totalS;
  }

  equals(other, from, until) {
    return this.agrees(from, until, (sport, day) => this.on(sport, day) === other.on(sport, day));
  }

  /** Whether the most since each day is the same. */
  hasSamePeaks(other, from, until) {
    const mostS = (days, sport, day) => days.most(sport, day, until);
    return this.agrees(from, until, (...at) => mostS(this, ...at) === mostS(other, ...at));
  }

  agrees(from, until, isSame) {
    const days = range(from, until);
    return Object.keys(this.seconds).every(sport => days.every(day => isSame(sport, day)));
  }
}
