// Each plan is derived alone, when first asked for and from its own facts only, so a tap
// plans one season however many there have been.

import {
  LOOKBACK_DAYS,
  addDays,
  calendarOf,
  countsAsTraining,
  datesToStore,
  daysToStore,
  isFollowedToRace,
  onTheirActivitiesDays,
  pastOf,
} from '@tercet/core';
import { unionBy, uniq } from 'es-toolkit';
import { selectActivitiesBetween } from '../activities/selectors.js';
import { selectToday } from '../device/selectors.js';
import { selectUnreadSince } from '../imports/selectors.js';
import { selectAll } from '../records/selectors.js';
import {
  ofPlan,
  selectChoices,
  selectFirstDate,
  selectOwnMarks,
  selectOwnWeeks,
  selectPeriods,
  selectPlan,
  selectPlans,
  selectTimeOff,
  selectorByKey,
  stableSelector,
} from './planSelectors.js';
import { selectLastVisit } from './visits.js';

const NONE = [];
const NO_REPLIES = {};

const selectStoredDays = ofPlan('day');

const datesOf = (state, plan) => [
  addDays([plan.startDate, selectFirstDate(state, plan)].sort()[0], -LOOKBACK_DAYS),
  plan.raceDate,
];

const byPlan = collect =>
  selectorByKey(planId =>
    stableSelector(
      [state => state.records, state => state.local, selectToday],
      (records, local, today) => {
        const state = { records, local, device: { today } };
        const plan = selectPlan(state, planId);
        return plan && collect(state, plan);
      },
    ),
  );

/** Training marked Done counts whichever plan asked for it. */
function marksAround(state, plan) {
  const [from, to] = datesOf(state, plan);
  const ranBeside = ({ id }) =>
    id === plan.id ||
    selectOwnMarks(state, id).some(({ session }) => from <= session.date && session.date <= to);
  const near = selectPlans(state).filter(
    each => each.raceDate >= from && datesOf(state, each)[0] <= to,
  );
  const marks = near.filter(ranBeside).flatMap(({ id }) => selectOwnMarks(state, id));
  return onTheirActivitiesDays(marks, selectActivitiesBetween(state, from, to));
}

const racesBefore = (state, { raceDate }) =>
  selectPlans(state).filter(
    each =>
      !each.noRace && each.raceDate < raceDate && isFollowedToRace(each, selectChoices(state)),
  );

/** What the plans before a waiting one still have to give, in the weeks that it builds on. */
function leadUpTo(state, { takesOverOn, startDate }) {
  if (!(takesOverOn > selectToday(state))) return NONE;
  const before = selectChoices(state).filter(choice => choice.startDate < takesOverOn);
  return uniq(before.map(({ planId }) => selectPlan(state, planId)))
    .filter(plan => plan?.status === 'active' && plan.raceDate < takesOverOn)
    .flatMap(({ id }) => selectCalendar(state, id).sessions)
    .filter(session => session.status === 'planned' && countsAsTraining(session))
    .filter(({ date }) => date < startDate && date >= addDays(startDate, -LOOKBACK_DAYS));
}

const selectLeadUp = byPlan(leadUpTo);
const selectMarks = byPlan(marksAround);
const selectEarlierRaces = byPlan(racesBefore);
const selectPlanTimeOff = byPlan((state, { raceDate }) =>
  selectTimeOff(state).filter(record => record.startDate <= raceDate),
);

export const selectStoredFacts = byPlan((state, plan) => {
  const isOver = selectToday(state) > plan.raceDate;
  return {
    plan,
    periods: selectPeriods(state, plan.id),
    days: selectStoredDays(state, plan.id),
    marks: selectMarks(state, plan.id),
    activities: selectActivitiesBetween(state, ...datesOf(state, plan)),
    timeOff: selectPlanTimeOff(state, plan.id),
    ownWeeks: selectOwnWeeks(state),
    earlierRaces: selectEarlierRaces(state, plan.id),
    leadUp: selectLeadUp(state, plan.id),
    tests: selectAll('test')(state),
    // Time stops for a finished plan.
    replies: isOver ? NO_REPLIES : state.records.changeReply,
    unreadSince: isOver ? undefined : selectUnreadSince(state),
    today: isOver ? addDays(plan.raceDate, 1) : selectToday(state),
  };
});

/** What a plan that doesn't exist yet would know of the athlete. */
export const selectFactsForNew = (state, plan) => ({
  plan,
  days: NONE,
  marks: marksAround(state, plan),
  activities: selectActivitiesBetween(state, ...datesOf(state, plan)),
  timeOff: selectTimeOff(state),
  ownWeeks: selectOwnWeeks(state),
  earlierRaces: racesBefore(state, { raceDate: addDays(plan.takesOverOn ?? plan.startDate, 1) }),
  leadUp: leadUpTo(state, plan),
  tests: selectAll('test')(state),
  today: selectToday(state),
});

const DIARY = [state => state.records.day, selectLastVisit];

// Asked first, so that a launch merges no finished season's activities.
const selectLacksDays = selectorByKey(planId =>
  stableSelector(
    [state => selectPeriods(state, planId), selectToday, ...DIARY],
    (periods, today, dayOf, visit) => datesToStore({ periods, today, dayOf, ...visit }).length > 0,
  ),
);

export const selectDaysToStore = selectorByKey(planId =>
  stableSelector(
    [state => selectLacksDays(state, planId) && selectStoredFacts(state, planId), ...DIARY],
    (facts, dayOf, visit) => (facts ? daysToStore({ ...facts, dayOf, ...visit }) : NONE),
  ),
);

/** A day that has just ended counts as lived, also in the moment before it is stored. */
export const selectFacts = selectorByKey(planId =>
  stableSelector(
    [state => selectStoredFacts(state, planId), state => selectDaysToStore(state, planId)],
    (facts, due) =>
      due.length ? { ...facts, days: unionBy(due, facts.days, day => day.id) } : facts,
  ),
);

const fromFacts = derive =>
  selectorByKey(planId =>
    stableSelector([state => selectFacts(state, planId)], facts => facts && derive(facts)),
  );

export const selectPast = fromFacts(pastOf);
export const selectCalendar = fromFacts(calendarOf);
