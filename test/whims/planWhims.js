// What an athlete can do to their weeks and their season. Only these may rearrange a week.
import { TIME_OFF_REASONS, WEEKDAYS, addDays, sportsOfPlan, tuneUpChoices } from '@tercet/core';
import * as plans from '../../app/src/store/plans/index.js';
import * as training from '../../app/src/store/training/index.js';
import { randomGoal } from '../season/athletes.js';
import { anyOwnWeeks } from '../support/ownEdits.js';

const onPlan = act => (state, random, dispatch) => {
  const plan = training.selectFollowedPlan(state);
  return plan && act({ state, random, dispatch, plan, today: state.device.today });
};

function rescheduling(dispatch, changes, options) {
  const preview = dispatch(training.previewScheduleChange(changes, options));
  return {
    thunk: training.applyScheduleChange(preview),
    preview: preview.result.sessions,
    weeks: preview.weeks,
    notices: preview.notices.map(({ code }) => code),
    changes,
  };
}

const onTimeOff = act => (state, random) => {
  const record = random.oneOf(training.selectTimeOff(state));
  return record && { thunk: act(record) };
};

const onAnyPlan = act => (state, random) => {
  const plan = random.oneOf(training.selectPlans(state));
  return plan && random.chance(0.5) && { thunk: act(plan.id) };
};

export const PLAN_WHIMS = {
  reschedule: onPlan(({ random, dispatch, plan, today }) => {
    const [race] = tuneUpChoices(plan);
    const regular = {
      name: 'Club',
      weekday: random.oneOf(WEEKDAYS),
      sport: random.oneOf(sportsOfPlan(plan)),
      durationS: 3600,
      intensity: random.oneOf(['easy', 'hard']),
    };
    const changes = random.oneOf([
      {
        tuneUps: race ? [{ ...race, id: today, date: addDays(today, random.oneOf([3, 12])) }] : [],
      },
      { sessionsPerWeek: random.oneOf([3, 4, 6, 9]) },
      { restDay: random.oneOf(WEEKDAYS) },
      { fixedSessions: random.oneOf([[], [regular], [regular]]) },
      { sportDays: { swim: [2, 4, 5, 6], bike: [0, 2, 3, 6], run: WEEKDAYS } },
      { raceDate: addDays(plan.raceDate, random.oneOf([-7, 6])) },
    ]);
    return rescheduling(dispatch, changes, { lighter: random.chance(0.3) });
  }),
  dropWeekday: onPlan(({ state, dispatch }) => {
    const offer = training.selectWeekdayOffer(state);
    return offer && rescheduling(dispatch, offer.changes);
  }),
  ownWeek: onPlan(({ state, random }) => {
    const wish = anyOwnWeeks(state, random);
    return {
      thunk: training.changeWeeks(wish),
      preview: training.previewOwnWeeks(state, wish),
      wish,
    };
  }),
  reply: onPlan(({ state, random }) => {
    const change = training.selectUnreadChange(state);
    if (!change) return undefined;
    const keeps = change.weekStart && random.chance(0.5);
    return {
      thunk: keeps ? training.keepOriginalWeek(change, true) : training.acknowledgeChange(change),
    };
  }),

  timeOff({ device }, random) {
    const startDate = addDays(device.today, random.oneOf([-9, -2, 0, 0, 3]));
    const entry = {
      reason: random.oneOf(TIME_OFF_REASONS),
      startDate,
      endDate: random.chance(0.15) ? null : addDays(startDate, random.oneOf([0, 2, 4, 8])),
      blockedSports: random.oneOf([['run'], ['bike'], ['swim', 'bike']]),
    };
    return { thunk: training.saveTimeOff(entry), entry };
  },
  endTimeOff: onTimeOff(training.endTimeOff),
  removeTimeOff: onTimeOff(training.removeTimeOff),

  newPlan(state, random) {
    if (plans.selectActivePlans(state).length > 1) return undefined;
    const { today } = state.device;
    const raceDate = addDays(today, Math.round(random.between(28, 90)));
    const follow = !plans.selectPlanBefore(state, raceDate) || random.chance(0.2);
    const goal = { ...randomGoal(random, today), raceDate };
    return (
      (!follow || random.chance(0.4)) && { thunk: plans.createPlan(goal, { follow }), goal, follow }
    );
  },
  switchPlan: onAnyPlan(plans.switchToPlan),
  archive: (state, random) =>
    random.chance(0.3) && onAnyPlan(id => plans.archivePlans([id]))(state, random),
};
