import { keyBy } from 'es-toolkit';
import { dayNumber } from '../calendar/index.js';
import { followPeriod } from './followPeriod.js';
import { plannedSession, withOutcome } from './outcome.js';
import { isFinished } from './rebuild.js';
import { sessionsBetween } from './tally.js';

const UNMARKED = {};

export const inSessionOrder = (a, b) =>
  dayNumber(a.date) - dayNumber(b.date) || a.prescribed.order - b.prescribed.order;

/** Each prescribed session with its mark and its date, and finished ones that a re-plan dropped. */
function slotsOf({ plan, sessions, marks }) {
  const sessionOf = keyBy(sessions, session => session.id);
  const markOf = keyBy(marks, mark => mark.id);
  const dropped = marks
    .filter(mark => !sessionOf[mark.id] && isFinished(mark))
    .map(mark => mark.session);
  return [...sessions, ...dropped]
    .map(prescribed => {
      const mark = markOf[prescribed.id] ?? UNMARKED;
      const raceName = plan.tuneUps?.find(({ id }) => id === prescribed.tuneUpId)?.name;
      return { prescribed, mark, raceName, date: mark.movedTo ?? prescribed.date };
    })
    .sort((a, b) => inSessionOrder(a, b) || (a.prescribed.id < b.prescribed.id ? -1 : 1));
}

function unfollowed(slot) {
  const coached = isFinished(slot.mark) ? slot.mark.session : slot.prescribed;
  return withOutcome({ ...plannedSession(slot, { coached }), followed: false });
}

/**
 * A plan as the athlete lives it: its sessions adapted, moved and settled, and the volume of each
 * followed week before and after its factor.
 *
 * @param facts `{plan, sessions, marks, periods, adaptations, timeOff, swimTests, activities, today}`
 */
export function derivePlan(facts) {
  const { periods } = facts;
  const slots = slotsOf(facts);
  const weeks = periods.flatMap(period =>
    followPeriod(facts, period, sessionsBetween(slots, period.from, period.to)),
  );
  const outside = slots.filter(({ date }) => !periods.some(p => p.from <= date && date <= p.to));
  return {
    sessions: [...weeks.flatMap(week => week.sessions), ...outside.map(unfollowed)].sort(
      inSessionOrder,
    ),
    weeks,
  };
}
