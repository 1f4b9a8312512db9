import { memoize } from 'es-toolkit';
import { dayNumber, MINUTE_S } from '../../calendar/index.js';
import { floorToStepS } from '../../workouts/limits.js';
import { VOLUME_TOLERANCE, WORTHWHILE_SESSION_S } from '../limits.js';
import { byWeek, totalS } from '../season/totals.js';
import { growthLimitS, recoveryWeekS } from '../season/volume.js';

const LIGHT_WEEK_MEAN_S = 16 * MINUTE_S;
const LONGEST_MEAN_MINUTES = { swim: 90, run: 120, other: 210 };

/**
 * After a loading week that shrank, a recovery or taper week is at most 70% of that. Where only
 * the count of sessions shrank it, the promise to keep volume comes first, within reason: the
 * week then gives up only what that promise tolerates.
 */
function lightWeekLimitS(plan, loadingS, hadS, lighter) {
  const meanS = (LONGEST_MEAN_MINUTES[plan.type] ?? LONGEST_MEAN_MINUTES.other) * MINUTE_S;
  const promisedS = plan.sessionsPerWeek * meanS;
  const onlyCountBinds = !lighter && loadingS > promisedS && !plan.dayMinutes?.some(Boolean);
  const keptS = onlyCountBinds ? Math.min(hadS, promisedS) : 0;
  return Math.max(recoveryWeekS(loadingS), keptS - floorToStepS(keptS * VOLUME_TOLERANCE));
}

/** The function that gives the time that a week had, and how many of its sessions are replaced. */
export function weeksBefore(plan, { kept, replaced }) {
  const since = plan.restartDate ?? plan.startDate;
  const replacedIn = byWeek(replaced);
  const keptIn = byWeek(kept.filter(({ date }) => date >= since));
  return memoize(monday => ({
    hadS: totalS(replacedIn(monday)) + totalS(keptIn(monday)),
    shareOfSessions: replacedIn(monday).length / plan.sessionsPerWeek,
  }));
}

/**
 * Stands in for `growingVolume` through one season. It gives each week exactly the time that it
 * had, so that no number of changes makes it drift, unless the loading week before it shrank.
 * A recovery week that comes first goes by the shrunken week after it, if given as `nextLoadingS`.
 */
export function sameVolume(weekBefore, today, lighter, nextLoadingS) {
  let loadingHadS = 0;
  return ({ plan }, { monday, kind }, { lastLoadingS }) => {
    const { hadS, shareOfSessions } = weekBefore(monday);
    const isWhole = monday >= dayNumber(today);
    const goesByNext = nextLoadingS > 0 && isWhole && kind === 'recovery' && !loadingHadS;
    const limitS =
      kind === 'loading'
        ? growthLimitS(lastLoadingS)
        : lightWeekLimitS(plan, goesByNext ? nextLoadingS : lastLoadingS, hadS, lighter);
    const weekS = goesByNext || lastLoadingS < loadingHadS ? Math.min(hadS, limitS) : hadS;
    if (kind === 'loading' && isWhole) loadingHadS = hadS;
    return {
      hadS,
      wantedS: weekS,
      leastS: weekS,
      leastMeanS: kind === 'loading' ? WORTHWHILE_SESSION_S : LIGHT_WEEK_MEAN_S,
      shareOfSessions,
      stretch: lighter ? 'none' : 'all',
    };
  };
}
