import { dayNumber, MINUTE_S } from '../../calendar/index.js';
import { WORTHWHILE_SESSION_S } from '../limits.js';
import { byWeek, totalS } from '../season/totals.js';
import { growthLimitS, recoveryWeekS } from '../season/volume.js';

const LIGHT_WEEK_MEAN_S = 16 * MINUTE_S;
const LONGEST_MEAN_MINUTES = { swim: 90, run: 120, other: 210 };

/**
 * After a loading week that shrank, a recovery or taper week is at most 70% of that. Where only
 * the count of sessions shrank it, the promise to keep volume comes first, within reason.
 */
function lightWeekLimitS(plan, loadingS, lighter) {
  const meanS = (LONGEST_MEAN_MINUTES[plan.type] ?? LONGEST_MEAN_MINUTES.other) * MINUTE_S;
  const promisedS = plan.sessionsPerWeek * meanS;
  const onlyCountBinds = !lighter && loadingS > promisedS && !plan.dayMinutes?.some(Boolean);
  return Math.max(recoveryWeekS(loadingS), onlyCountBinds ? promisedS : 0);
}

/**
 * Stands in for `growingVolume` through one season. It gives each week exactly the time that it
 * had, so that no number of changes makes it drift, unless the loading week before it shrank.
 */
export function sameVolume(before, { kept, replaced }, today, lighter) {
  const replacedByWeek = byWeek(replaced);
  const keptByWeek = byWeek(kept);
  let loadingHadS = 0;
  return ({ plan, firstDay }, { monday, kind }, { lastLoadingS }) => {
    const gone = replacedByWeek[monday] ?? [];
    const staying = (keptByWeek[monday] ?? []).filter(({ date }) => dayNumber(date) >= firstDay);
    const hadS = totalS(gone) + totalS(staying);
    const limitS =
      kind === 'loading'
        ? growthLimitS(lastLoadingS)
        : lightWeekLimitS(plan, lastLoadingS, lighter);
    const weekS = lastLoadingS < loadingHadS ? Math.min(hadS, limitS) : hadS;
    if (kind === 'loading' && monday >= dayNumber(today)) loadingHadS = hadS;
    return {
      hadS,
      wantedS: weekS,
      leastS: weekS,
      leastMeanS: kind === 'loading' ? WORTHWHILE_SESSION_S : LIGHT_WEEK_MEAN_S,
      shareOfSessions: gone.length / before.sessionsPerWeek,
      stretch: lighter ? 'none' : 'all',
    };
  };
}
