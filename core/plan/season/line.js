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

  add({ week: { kind, monday }, lengths, lineS, volume }) {
    for (const { sport, index, fullS } of lengths) this.longest.raise(sport, monday + index, fullS);
    if (kind === 'loading') {
      this.lastLoadingS = lineS;
      this.biggestS = Math.max(this.biggestS, lineS);
    }
    if (kind === 'loading' || kind === 'tuneUp') this.levelS = volume.levelS ?? this.lastLoadingS;
  }
}
