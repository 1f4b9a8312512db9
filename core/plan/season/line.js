import { ByDay } from './byDay.js';

/**
 * The season's line toward the race: the weeks so far as they would be with nothing missed.
 * `levelS` is how far its climb has come.
 */
export class Line {
  levelS = 0;
  lastLoadingS = 0;
  biggestS = 0;

  constructor(athlete) {
    this.longest = new ByDay(athlete);
  }

  /** Takes a week's slots at their full lengths, and returns their total. */
  add({ kind, monday }, slots, volume) {
    let weekS = 0;
    for (const { sport, index, fullS } of slots) {
      this.longest.raise(sport, monday + index, fullS);
      weekS += fullS;
    }
    if (kind === 'loading') {
      this.lastLoadingS = weekS;
      this.biggestS = Math.max(this.biggestS, weekS);
    }
    if (kind === 'loading' || kind === 'tuneUp') this.levelS = volume.levelS ?? this.lastLoadingS;
    return weekS;
  }
}
