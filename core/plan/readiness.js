// "Ready for the race?" The preview, Race, Progress and Today all take it from here.
import { dateOfDay } from '../calendar/index.js';
import { MAX_SESSION_S, roundToStepS } from '../workouts/limits.js';
import { thresholdsOn } from '../zones/thresholds.js';
import { longestNeeded } from './goal/longestNeeded.js';
import { ByDay } from './season/byDay.js';
import { planSeason } from './season/planSeason.js';

const BEHIND_SHARE = 0.8;
const RECENT_DAYS = 42;
const VOLUME = { days: 28, leastShare: 0.5 };
// A first missed session is no reason to be called behind.
const FEWEST_DAYS_TO_JUDGE = 14;

function readinessIn(sport, { athlete, logbook, line, weeks }, longestDone, thresholds) {
  const { plan, firstDay, raceDay } = athlete;
  const { today, openDay } = logbook;
  const { wantedS, enoughS } = longestNeeded(plan, sport, thresholds);
  const figures = {
    sport,
    enoughS,
    neededS: Math.min(roundToStepS(wantedS), MAX_SESSION_S[sport]),
    longestS: Math.max(
      longestDone.most(sport, today - RECENT_DAYS, today + 1),
      logbook.longest.most(sport, today - RECENT_DAYS, openDay),
    ),
    reachS: logbook.longest.most(sport, today - RECENT_DAYS, raceDay),
    lineS: line.longest.most(sport, today - RECENT_DAYS, openDay),
    doneS: logbook.trained.total([sport], openDay - VOLUME.days, openDay),
    dueS: logbook.due.total([sport], openDay - VOLUME.days, openDay),
    weeks: weeks.map(({ week: { monday } }) => ({
      monday: dateOfDay(monday),
      doneS: longestDone.most(sport, monday, monday + 7),
      onTrackS: BEHIND_SHARE * line.longest.most(sport, monday - RECENT_DAYS, monday + 7),
      plannedS: logbook.longest.most(sport, Math.max(monday, today), monday + 7),
    })),
  };
  const isStillLearning = sport === 'swim' && weeks.at(-2).abilities.swim.isLearning;
  if (figures.reachS < enoughS || isStillLearning) {
    // What even the season's line doesn't reach, the athlete heard before they chose the plan.
    const hasWorsened = isStillLearning
      ? logbook.weeksWithout.swim > 0
      : line.longest.most(sport, firstDay, raceDay) >= enoughS;
    return {
      ...figures,
      verdict: 'atRisk',
      cause: isStillLearning ? 'learning' : 'reach',
      hasWorsened,
    };
  }
  const isShort = figures.longestS < BEHIND_SHARE * figures.lineS;
  const isSparse = figures.doneS < VOLUME.leastShare * figures.dueS;
  if (today - firstDay >= FEWEST_DAYS_TO_JUDGE && (isShort || isSparse)) {
    return {
      ...figures,
      verdict: 'behind',
      cause: isShort ? 'longest' : 'volume',
      hasWorsened: true,
    };
  }
  return { ...figures, verdict: 'onTrack', cause: 'none', hasWorsened: false };
}

/** Time off with no end yet empties the calendar, and would put every race at risk from its first day. */
function backTomorrow(season) {
  const { facts } = season.logbook;
  if (facts.timeOff.every(({ endDate }) => endDate)) return season;
  const timeOff = facts.timeOff.map(off => ({
    ...off,
    endDate: off.endDate ?? (off.startDate > facts.today ? off.startDate : facts.today),
  }));
  return planSeason(season.plan, { ...facts, timeOff });
}

/**
 * For each sport of a planned season: the `verdict` and its `cause`, the `longestS` done lately, the
 * `reachS` with all that is left done, the `neededS` for the race, and each week's longest.
 */
export function raceReadiness(season) {
  const { athlete, logbook } = season;
  if (athlete.plan.noRace) return [];
  const thresholds = thresholdsOn(logbook.facts.tests, logbook.facts.today, athlete.plan);
  const atBest = backTomorrow(season);
  const longestDone = new ByDay(athlete);
  for (const { sport, day, durationS } of logbook.facts.outings)
    longestDone.raise(sport, day, durationS);
  return athlete.sports.map(sport => readinessIn(sport, atBest, longestDone, thresholds));
}
