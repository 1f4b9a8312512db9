// What a change has to give up, for the athlete to see before confirming. Each compares the season
// `before` with the one `after`.
import { isEqual, keyBy, maxBy, uniqBy } from 'es-toolkit';
import { dayNumber, MINUTE_S, mondayOfDay } from '../../calendar/index.js';
import { hasQuietDays } from '../goal/athlete.js';
import { VOLUME_TOLERANCE } from '../limits.js';
import { notice } from '../planNotices.js';
import { byWeek } from '../season/totals.js';
import { longestS } from '../summary.js';
import { weeksAhead } from './whatStays.js';

const NOTABLY_FEWER = 0.85;
const JUMPS = [
  { code: 'runsJump', sport: 'run', limit: 'growthS' },
  { code: 'swimsJump', sport: 'swim', limit: 'growthS' },
  { code: 'ridesJump', sport: 'bike', limit: 'longS' },
];

const ahead = ({ sessions, logbook }) =>
  sessions.filter(each => logbook.dayOf(each) >= logbook.today);

/** The weeks from this one on, each with what it `was`. */
function comparedWeeks(before, after) {
  const { logbook, athlete } = after;
  const was = keyBy(before.weeks, ({ week }) => week.monday);
  return weeksAhead(after).map(planned => {
    const { monday } = planned.week;
    // A race before the weekend leaves too few days to promise their time.
    const isWhole = monday >= logbook.today && monday + 5 <= athlete.raceDay;
    return { ...planned, was: was[monday], isWhole };
  });
}

const keptShare = ({ lineS, volume } = {}) => lineS / volume?.hadS || 1;

/** Whether any week holds less of its time than it did. */
export const hasShrunk = (before, after) =>
  comparedWeeks(before, after).some(
    each =>
      each.isWhole &&
      Math.min(keptShare(each) / keptShare(each.was), each.time.weekS / each.time.wantedS || 1) <
        1 - VOLUME_TOLERANCE,
  );

/** The session furthest past its sport's limit, unless that week asked as much before. */
function jumpNotice({ code, sport, limit }, weeks, logbook) {
  const jumps = weeks.map(({ week, time, sessions, abilities, was }) => {
    const longS = longestS(
      ahead({ sessions, logbook }).filter(each => !each.tuneUpId && !each.regular),
      sport,
    );
    const hadS = was ? longestS(was.sessions, sport) : 0;
    const wasOver = limit === 'longS' || hadS > was?.abilities[sport]?.[limit];
    const onLineS = Math.max(abilities[sport]?.[limit] ?? 0, wasOver ? hadS : 0);
    const isBack = sessions.some(({ adjustment }) => adjustment === 'comeback');
    const trainedForS = Math.max(hadS, isBack ? 0 : logbook.limitS(sport, week.monday, week));
    return { longS, limitS: Math.min(onLineS, time.weekS > time.plainS ? trainedForS : Infinity) };
  });
  const worst = maxBy(jumps, ({ longS, limitS }) => longS - limitS);
  if (!(worst?.longS > worst?.limitS)) return undefined;
  return notice(code, { minutes: worst.longS / MINUTE_S, limit: worst.limitS / MINUTE_S });
}

function regularJumpNotices({ athlete }, weeks, logbook) {
  const isNew = ({ regular }) =>
    regular &&
    !athlete.regulars.some(({ name, durationS }) => isEqual({ name, durationS }, regular));
  const jumps = weeks.flatMap(({ sessions, abilities }) =>
    ahead({ sessions, logbook })
      .filter(each => isNew(each) && each.plannedDurationS > abilities[each.sport]?.growthS)
      .map(({ regular, sport }) =>
        notice('regularJumps', { name: regular.name, limitS: abilities[sport].growthS }),
      ),
  );
  return uniqBy(jumps, ({ values }) => values.name);
}

/** Around a race, a week has fewer sessions on purpose. */
function fewerSessionsNotice({ athlete }, weeks) {
  const wanted = athlete.plan.sessionsPerWeek;
  const counts = weeks
    .filter(({ week, isWhole }) => isWhole && week.kind !== 'taper' && !hasQuietDays(athlete, week))
    .map(({ sessions }) => sessions.length);
  const fewest = Math.min(...counts);
  return fewest < wanted && notice('fewerSessions', { fewest, wanted });
}

/** The sessions downgraded for the 48 hours, beyond as many as their weeks had before. */
export function newDowngrades(before, after) {
  const [had, has] = [before, after].map(sessions => sessions.filter(each => each.downgraded));
  const [hadIn, hasIn] = [byWeek(had), byWeek(has)];
  return has.filter(session => {
    const monday = mondayOfDay(dayNumber(session.date));
    return hasIn(monday).indexOf(session) >= hadIn(monday).length;
  });
}

function hardWorkNotice(before, after) {
  const count = newDowngrades(before, after).length;
  if (count) return notice('hardDowngraded', { count });
  const [from, to] = [before, after].map(
    sessions => sessions.filter(session => session.intensity === 'hard').length,
  );
  return to < from * NOTABLY_FEWER - 1 && notice('fewerHardSessions', { from, to });
}

function movesNotice({ logbook }, before, after) {
  const moved = before.filter(
    ({ id }) => logbook.markOf[id]?.movedTo || logbook.markOf[id]?.placed,
  );
  const count = moved.filter(({ id }) => !after.some(session => session.id === id)).length;
  return count > 0 && notice('movesGivenUp', { count });
}

export function changeNotices(before, after) {
  const weeks = comparedWeeks(before, after);
  const had = ahead(before).filter(({ date }) => date < after.athlete.plan.raceDate);
  return [
    JUMPS.map(jump => jumpNotice(jump, weeks, after.logbook)).find(Boolean),
    ...regularJumpNotices(before, weeks, after.logbook),
    fewerSessionsNotice(after, weeks),
    hardWorkNotice(had, ahead(after)),
    movesNotice(after, had, ahead(after)),
  ];
}
