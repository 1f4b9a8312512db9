import { WORKOUTS, WORKOUTS_BY_KIND } from '../../workouts/library/index.js';

/** The test for workouts that suit an athlete, their race, a period and a highest zone. */
function suiting({ disciplines, raceZones }, period, sport, topZone) {
  const judged = sport === 'brick' ? 'run' : sport;
  const otherPace = raceZones[judged] >= 'Z4' ? 'steady' : 'fast';
  const isBeginner = disciplines[judged]?.level === 'beginner';
  const phase = period === 'rehearsal' ? 'peak' : period;
  // Open water costs the legs nothing, so it need not wait for a key week.
  const alwaysRehearses = period === 'rehearsal' && sport === 'swim';
  return workout => {
    if (!workout.phases.includes(phase)) return false;
    if (workout.racePace === otherPace || workout.experienced === isBeginner) return false;
    if (!workout.rehearses) return workout.topZone <= topZone;
    return alwaysRehearses || (workout.topZone <= topZone && topZone !== 'Z2');
  };
}

const noMenus = () => ({ swim: {}, bike: {}, run: {}, brick: {}, strength: {} });

/**
 * The library as one athlete's season uses it. Its entry for a `workout` has the `lastDay` on which
 * that was planned.
 */
export class Repertoire {
  #athlete;
  #entries = {};
  #picks = {};
  #menus = { base: noMenus(), build: noMenus(), peak: noMenus(), rehearsal: noMenus() };

  constructor(athlete) {
    this.#athlete = athlete;
  }

  entryOf(workout) {
    return (this.#entries[workout.title] ??= { workout, lastDay: 0 });
  }

  pick(workout, day) {
    this.entryOf(workout).lastDay = this.#picks[workout.title] = day;
  }

  /** The day of each workout that was picked since the last week closed. */
  closeWeek() {
    const picks = this.#picks;
    this.#picks = {};
    return picks;
  }

  repeat(picks) {
    for (const title in picks) this.entryOf(WORKOUTS[title]).lastDay = picks[title];
  }

  /** For a period: the function that gives the entries of a sport and kind, up to a zone. */
  menusOf(period) {
    const menus = this.#menus[period];
    return (sport, kind, topZone) => {
      const byZone = (menus[sport][kind] ??= {});
      return (byZone[topZone] ??= this.#menu(period, sport, kind, topZone));
    };
  }

  #menu(period, sport, kind, topZone) {
    return (WORKOUTS_BY_KIND[sport][kind] ?? [])
      .filter(suiting(this.#athlete, period, sport, topZone))
      .map(workout => this.entryOf(workout));
  }
}
