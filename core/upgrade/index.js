// Release 1.0 stored a plan's whole season, and a factor for each week. Its days that have passed
// become lived days, exactly as it showed them.
import { isEqual, pickBy } from 'es-toolkit';
import { addDays, mondayOf } from '../calendar/index.js';
import { objectionsTo, withChanges } from '../plan/index.js';
import { replacesDay } from '../training/dayVersions.js';
import { dayRecord, pastDates } from '../training/livedDays.js';
import { newestTestsFirst } from '../zones/index.js';
import { releasedSessions } from './releasedSessions.js';

const RESTS = ['comeback', 'tuneUp'];

function inTodaysWords({ plan }, shown) {
  const { coached, excused, tuneUpId } = shown;
  const fields = {
    adjustment: { runLimit: 'growth', stillLearning: null }[coached.adjustment],
    excused: RESTS.includes(excused) ? 'comeback' : undefined,
    raceName: plan.tuneUps?.find(({ id }) => id === tuneUpId)?.name,
  };
  return { ...shown, coached: { ...coached, ...pickBy(fields, value => value !== undefined) } };
}

/** Whatever stands against a move now, the athlete accepted when they made it. */
function upgradedMark({ plan, today }, mark) {
  const { session, movedTo, accepted, status, trainedOn } = mark;
  const move = movedTo >= today &&
    !accepted && { accepted: ['hardTooClose', ...objectionsTo(session, movedTo, plan)] };
  const isDoneToday = status === 'done' && !trainedOn && (movedTo ?? session.date) === today;
  return move || isDoneToday ? { ...mark, ...move, ...(isDoneToday && { trainedOn: today }) } : [];
}

/** It carries the rest of this week over, and settles the goal where two phones' changes crossed. */
function upgradeChange({ plan, changes, today }, sessions) {
  const folded = withChanges(plan, changes, today);
  const to = pickBy(plan, (value, field) => !isEqual(value, folded[field]));
  const isLeftOfWeek = ({ date }) => date >= today && date <= addDays(mondayOf(today), 6);
  return {
    id: `${plan.id}.upgrade`,
    planId: plan.id,
    date: today,
    at: `${today}T23:59:59.000Z`,
    reason: 'upgrade',
    lastTrained: sessions.findLast(({ status }) => status === 'done')?.date,
    changeCount: changes.length,
    figures: { from: pickBy(folded, (_value, field) => field in to), to },
    sessions: sessions.map(session => session.coached).filter(isLeftOfWeek),
  };
}

/**
 * The records that take the place of one plan's released ones.
 *
 * @param facts as `calendarOf` takes them, but with the `plan` as stored; and its `changes`, its
 *   `prescription` and its `adaptations`
 */
export function upgradePlan(facts) {
  const { plan, periods, marks, changes, adaptations, dayOf, today } = facts;
  const withReply = each => {
    const { factor, keepOriginal } = facts.replies[each.id] ?? {};
    return { ...each, keepOriginal: keepOriginal && factor === each.factor };
  };
  const swimTests = newestTestsFirst(facts.tests.filter(({ type }) => type === 'css'));
  const sessions = releasedSessions({
    ...facts,
    swimTests,
    adaptations: adaptations.map(withReply),
  }).map(each => inTodaysWords(facts, each));
  const lastOpened = [facts.openedOn ?? plan.startDate, ...adaptations.map(({ date }) => date)]
    .sort()
    .at(-1);
  const day = pastDates(facts)
    .map(date => ({
      ...dayRecord(facts, date, sessions),
      seenOn: date < lastOpened ? date : lastOpened,
    }))
    // A released phone's late re-plan brings only part of a season.
    .filter(({ id }) => !dayOf[id] || facts.prescription.some(({ date }) => date <= id))
    .filter(record => replacesDay(record, dayOf[record.id]));
  const isUnderWay = periods.length > 0 && plan.raceDate >= today;
  const isFirst = !changes.some(({ reason }) => reason === 'upgrade');
  const own = marks.filter(({ session }) => session.planId === plan.id);
  return {
    day,
    mark: own.flatMap(mark => upgradedMark(facts, mark)),
    planChange: isUnderWay && isFirst ? [upgradeChange(facts, sessions)] : [],
  };
}
