// The one planner. It walks a season from its first day, and plans each week from the facts before
// it. What was shown on past days is no input, so news gives the same plan whenever it arrives.
import { keyBy, mapValues, memoize, once } from 'es-toolkit';
import { dayNumber, mondayOfDay } from '../../calendar/index.js';
import { comebacksOf } from '../adapting/absences.js';
import { Logbook } from '../adapting/logbook.js';
import { spaceHardSessions } from '../adapting/hardDays.js';
import { onFirstSchedule } from '../goal/changes.js';
import { planWeek } from '../week/planWeek.js';
import { buildingOn } from './buildingOn.js';
import { keptVolume } from './keptVolume.js';
import { legacyOf, standingWeeks } from './lastPlanning.js';
import { Line } from './line.js';
import { Repertoire } from './repertoire.js';
import { routinesOf } from './routines.js';
import { growingVolume } from './volume.js';

const NO_FACTS = {
  today: undefined,
  periods: undefined,
  unreadSince: undefined,
  didAll: false,
  outings: [],
  marks: [],
  timeOff: [],
  ownWeeks: [],
  earlierRaces: [],
  tests: [],
  replies: {},
};

/** What lasts from tap to tap. */
const groundworkOf = memoize(
  plan => ({
    ...routinesOf(plan),
    builds: {},
    lastPlanning: undefined,
    firstScheduleWeeks: once(() =>
      keyBy(planSeason(onFirstSchedule(plan)).weeks, ({ week }) => week.monday),
    ),
  }),
  { cache: new WeakMap() },
);

/**
 * Plans every week of a plan. Whatever is due from `today` on is taken to get done.
 *
 * @param plan a goal with its `id`, `startDate` and any `changes`
 * @param known any of: `today`; the `periods` in which the plan was followed; the `outings` done, as
 *   `{day, sport, durationS, sessionId?}`; the athlete's `marks`, `timeOff`, `ownWeeks`, `tests` and `replies`;
 *   `earlierRaces`; `unreadSince`, from when a provider's training may be missing; `didAll`, to take
 *   the past as done
 */
export function planSeason(plan, known) {
  const facts = mapValues(NO_FACTS, (none, name) => known?.[name] ?? none);
  facts.today ??= plan.startDate;
  const groundwork = groundworkOf(known ? buildingOn(plan, facts.outings) : plan);
  const { routineOn, partsOf, builds, firstScheduleWeeks } = groundwork;
  const { athlete } = routineOn(dayNumber(plan.raceDate));
  const logbook = new Logbook(athlete, facts);
  const line = new Line(athlete);
  const repertoire = new Repertoire(athlete);
  const comebacks = comebacksOf(athlete, facts, logbook);
  const shared = { logbook, line, repertoire, comebacks, builds, routineOn };
  const seasonOf = memoize(routine => ({ ...shared, ...routine, fromDay: 0, untilDay: 0 }));
  const standingWeek = standingWeeks(shared, groundwork.lastPlanning);
  const weeks = [];

  function planAnew(monday) {
    let planned;
    for (const { routine, week, fromDay, untilDay } of partsOf(monday)) {
      const season = Object.assign(seasonOf(routine), { fromDay, untilDay });
      // A race that was postponed only after its day left no plan for the weeks between.
      if (!week) break;
      const volume =
        routine.revision === 'first'
          ? growingVolume(routine, week, line)
          : keptVolume(season, week, firstScheduleWeeks()[monday].lineS, weeks);
      planned = planWeek(season, week, volume, planned);
    }
    return planned && Object.assign(planned, { picks: repertoire.closeWeek() });
  }

  for (let monday = mondayOfDay(athlete.firstDay); monday <= athlete.lastDay; monday += 7) {
    const standing = standingWeek(monday, weeks);
    if (standing) repertoire.repeat(standing.picks);
    const planned = standing ?? planAnew(monday);
    if (!planned) continue;
    logbook.enterWeek(planned);
    line.add(planned);
    planned.legacy ??= legacyOf(shared, planned);
    weeks.push(planned);
  }
  const sessions = spaceHardSessions(
    weeks.flatMap(week => week.sessions),
    logbook,
  );
  groundwork.lastPlanning = { plan, athlete, weeks, sessions, logbook, line, comebacks };
  return groundwork.lastPlanning;
}
