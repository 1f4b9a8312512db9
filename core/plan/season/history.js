// The volume of the weeks planned so far, as far as it bears on the next.

/** `levelS` is how far the climb to `peakS` has come. */
export const newHistory = peakS => ({
  peakS,
  levelS: 0,
  weekBeforeS: 0,
  lastLoadingS: 0,
  biggestS: 0,
});

/** A week that is over has no `volume`. */
export function addWeek(history, { kind, age }, weekS, volume) {
  if (age <= 0 || (kind !== 'loading' && kind !== 'tuneUp')) return;
  history.weekBeforeS = weekS;
  if (kind === 'loading') {
    history.lastLoadingS = weekS;
    history.biggestS = Math.max(history.biggestS, weekS);
  }
  history.levelS = volume?.levelS ?? history.lastLoadingS;
}
