// After a change of schedule each week keeps the time that the first schedule gave it, so no
// number of changes makes it drift.
import { maxBy } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { floorToStepS, roundToStepS } from '../../workouts/limits.js';
import {
  RECOVERY_WEEK_SHARE,
  VOLUME_TOLERANCE,
  weekLimitS,
  WORTHWHILE_SESSION_S,
} from '../limits.js';
import { timeOf } from '../week/lengths.js';
import { draftWeek } from '../week/planWeek.js';
import { recoveryWeekS } from './volume.js';

const LIGHT_WEEK_MEAN_S = 16 * MINUTE_S;
const LONGEST_MEAN_MINUTES = { swim: 90, run: 120, other: 210 };
const RECENT_WEEKS = 3;

const isLoading = ({ week }) => week.kind === 'loading';

const exactly = ({ lighter }, { kind }, weekS) => ({
  wantedS: weekS,
  leastS: weekS,
  leastMeanS: kind === 'loading' ? WORTHWHILE_SESSION_S : LIGHT_WEEK_MEAN_S,
  stretch: lighter ? 'none' : 'all',
});

/**
 * After a loading week that shrank, a recovery or taper week is at most 70% of that. Where only
 * the count of sessions shrank it, the promise to keep volume comes first, within reason: the
 * week then gives up only what that promise tolerates.
 */
function lightWeekLimitS({ athlete: { plan }, lighter }, loadingS, hadS) {
  const meanS = (LONGEST_MEAN_MINUTES[plan.type] ?? LONGEST_MEAN_MINUTES.other) * MINUTE_S;
  const promisedS = plan.sessionsPerWeek * meanS;
  const onlyCountBinds = !lighter && loadingS > promisedS && !plan.dayMinutes?.some(Boolean);
  const keptS = onlyCountBinds ? Math.min(hadS, promisedS) : 0;
  return Math.max(recoveryWeekS(loadingS), keptS - floorToStepS(keptS * VOLUME_TOLERANCE));
}

const heldS = (season, week, weekS) =>
  timeOf(draftWeek(season, week, exactly(season, week, weekS), []).slots);

/** A recovery week that opens a schedule, and may shrink, goes by the loading week that it can hold. */
function trialLoadingWeek(season, week, hadS) {
  if (week.kind !== 'recovery' || week.monday < season.fromDay) return undefined;
  if (!season.lighter && heldS(season, week, hadS) >= hadS * (1 - VOLUME_TOLERANCE))
    return undefined;
  const loadingS = roundToStepS(hadS / RECOVERY_WEEK_SHARE);
  return { lineS: heldS(season, week, loadingS), volume: { hadS: loadingS } };
}

/** A schedule builds on the best of the last few weeks before it, so one short week costs nothing. */
function bestWeekBefore({ sinceDay }, planned) {
  const recent = planned.filter(({ week }) => week.monday + 7 <= sinceDay).slice(-RECENT_WEEKS);
  return maxBy(recent.filter(isLoading), ({ lineS }) => lineS);
}

/** The volume of a week that `hadS`, after the weeks `planned` so far. */
export function keptVolume(season, week, hadS, planned) {
  const loading =
    planned.findLast(each => isLoading(each) && each.week.monday >= season.sinceDay) ??
    trialLoadingWeek(season, week, hadS) ??
    bestWeekBefore(season, planned);
  let weekS = hadS;
  if (loading && loading.lineS < loading.volume.hadS) {
    const { lineS } = loading;
    const limitS =
      week.kind === 'loading' ? weekLimitS(lineS) : lightWeekLimitS(season, lineS, hadS);
    weekS = Math.min(hadS, limitS);
  }
  return { hadS, ...exactly(season, week, weekS) };
}
