// "Ready for the race?" The preview, Race, Progress and Today all take it from here.
import { dateOfDay, MINUTE_S } from '../calendar/index.js';
import { raceLegsM } from '../model/vocabulary.js';
import { MAX_SESSION_S, roundToStepS } from '../workouts/limits.js';
import { thresholdsOn } from '../zones/thresholds.js';
import { firstTimersLongest, swimSessionS } from './goal/demands.js';

// Below this share of a first-timer's longest session, the distance is out of safe reach.
const READY_SHARE = 0.8;
const RECENT_DAYS = 42;
const VOLUME = { days: 28, leastShare: 0.5 };
// A first missed session is no reason to be called behind.
const FEWEST_DAYS_TO_JUDGE = 14;
const EASY_SHARE_OF_THRESHOLD_SPEED = 0.83;
// A first-timer's longest run covers so much of a running race.
const LONGEST_RUN_OF_RACE = 0.76;

/** A first-timer's longest session, in this athlete's time: a slower one needs longer. */
function neededS(plan, sport, { cssMps, runSpeedMps }) {
  const figure = firstTimersLongest(plan)[sport];
  if (sport === 'swim') return swimSessionS(figure, plan.level, cssMps);
  const distanceM = plan.type === 'run' ? raceLegsM(plan).run * LONGEST_RUN_OF_RACE : 0;
  return Math.max(figure * MINUTE_S, distanceM / (runSpeedMps * EASY_SHARE_OF_THRESHOLD_SPEED));
}

function readinessIn(sport, { athlete, logbook, line, weeks }, thresholds) {
  const { plan, firstDay, raceDay } = athlete;
  const { today, openDay } = logbook;
  const wantedS = neededS(plan, sport, thresholds);
  const enoughS = Math.min(wantedS * READY_SHARE, MAX_SESSION_S[sport]);
  const efforts = logbook.facts.efforts.filter(effort => effort.sport === sport);
  const longestDoneS = (from, until) =>
    efforts.reduce(
      (mostS, { day, durationS }) =>
        day >= from && day < until ? Math.max(mostS, durationS) : mostS,
      0,
    );
  const figures = {
    sport,
    enoughS,
    neededS: Math.min(roundToStepS(wantedS), MAX_SESSION_S[sport]),
    longestS: Math.max(
      longestDoneS(today - RECENT_DAYS, today + 1),
      logbook.longest.most(sport, today - RECENT_DAYS, openDay),
    ),
    reachS: logbook.longest.most(sport, today - RECENT_DAYS, raceDay),
    lineS: line.longest.most(sport, today - RECENT_DAYS, openDay),
    doneS: logbook.trained.total([sport], openDay - VOLUME.days, openDay),
    dueS: logbook.due.total([sport], openDay - VOLUME.days, openDay),
    weeks: weeks.map(({ week: { monday } }) => ({
      monday: dateOfDay(monday),
      doneS: longestDoneS(monday, monday + 7),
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
  const isShort = figures.longestS < READY_SHARE * figures.lineS;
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

/**
 * For each sport of a planned season: the `verdict` and its `cause`, the `longestS` done lately, the
 * `reachS` with all that is left done, the `neededS` for the race, and each week's longest.
 */
export function raceReadiness(season) {
  const { athlete, logbook } = season;
  const thresholds = thresholdsOn(logbook.facts.tests, logbook.facts.today, athlete.plan);
  return athlete.sports.map(sport => readinessIn(sport, season, thresholds));
}
