export const VERDICT_TONES = { onTrack: 'success', behind: 'warning', atRisk: 'danger' };

/** A sport's figures against the race, and the best next step. */
export function readinessTexts(readiness, { t, format }) {
  const { sport, cause, longestS, neededS, reachS, lineS, doneS, dueS } = readiness;
  const length = seconds => format.duration(seconds).text;
  const figures = t(longestS ? 'readiness.figures' : 'readiness.nothingYet', {
    context: sport,
    longest: length(longestS),
    needed: length(neededS),
  });
  const step = t(`readiness.steps.${cause === 'none' && reachS <= longestS ? 'reached' : cause}`, {
    reach: length(reachS),
    line: length(lineS),
    done: format.hours(doneS).value,
    due: format.hours(dueS).text,
  });
  return { figures, step };
}
