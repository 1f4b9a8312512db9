// What an athlete chooses beside their sessions: settings, tests, time off and the plan itself.
import { addDays, idsOf } from '@tercet/core';
import { union } from 'es-toolkit';
import { archivePlans, createPlan } from '../../../app/src/store/plans/index.js';
import { setTargetTime } from '../../../app/src/store/race/index.js';
import { changeProfile, changeReminderSettings } from '../../../app/src/store/settings/index.js';
import * as training from '../../../app/src/store/training/index.js';
import { addTest, removeTest } from '../../../app/src/store/zones/index.js';
import { OLYMPIC_GOAL } from '../../support/training.js';
import { viewOf } from './screens.js';
import { tap, tapOrSlip } from './tap.js';

const SETTINGS = {
  displayName: [changeProfile, ['Ana', 'Bo', 'Cy', 'Di', 'Ed', 'Flo']],
  units: [changeProfile, ['metric', 'imperial']],
  dailyTime: [changeReminderSettings, ['05:30', '06:00', '07:00', '18:15']],
  sessionReminders: [changeReminderSettings, [true, false]],
  progressNotifications: [changeReminderSettings, [true, false]],
};
const SCHEDULE = { restDay: [0, 1, 2, 3, 4, 5, 6], sessionsPerWeek: [4, 5, 6, 7] };

export function anySetting({ phone, dice }) {
  const name = dice.oneOf(Object.keys(SETTINGS));
  const [change, values] = SETTINGS[name];
  const topic = { name, read: view => view.settings[name] };
  const value = dice.oneOf(values.filter(each => each !== topic.read(viewOf(phone))));
  return { thunk: change({ [name]: value }), topic, value };
}

export function changeSetting(hand) {
  const { thunk, topic } = anySetting(hand);
  return tap(hand, thunk, topic);
}

export const aboutPlan = ({ id }, field) => ({
  name: `${field} of plan ${id.slice(0, 8)}`,
  read: ({ plans }) => plans.find(plan => plan.id === id)?.[field] ?? null,
});

const testOf = watts => ({
  name: `the test of ${watts} W`,
  read: ({ tests }) => tests.some(test => test.values.avgPower20 === watts),
});

const endOf = id => ({
  name: `the end of ${id}`,
  read: ({ timeOff }) => timeOff.find(each => each.id === id)?.endDate ?? 'absent',
});

export async function makePlan(hand) {
  const raceDate = [hand.world.raceDate, addDays(hand.world.date, 28)].sort().at(-1);
  const plan = await tap(hand, createPlan({ ...OLYMPIC_GOAL, type: 'sprint', raceDate }));
  if (plan) hand.world.memory.said(hand.phone, aboutPlan(plan, 'type'), plan.type);
}

const onPlan = act => hand => {
  const { plan } = viewOf(hand.phone);
  return plan ? act(hand, plan) : makePlan(hand);
};

export const CHOICES = {
  changeSetting,
  changeSchedule: onPlan((hand, plan) => {
    const field = hand.dice.oneOf(Object.keys(SCHEDULE));
    const value = hand.dice.oneOf(SCHEDULE[field].filter(each => each !== plan[field]));
    const preview = training.previewScheduleChange({ [field]: value });
    const apply = dispatch => dispatch(training.applyScheduleChange(dispatch(preview)));
    return tap(hand, apply, aboutPlan(plan, field));
  }),
  changePlan: onPlan(async (hand, plan) => {
    if (hand.dice.chance(0.75)) {
      const targetTime = 5000 + hand.world.nextNumber();
      return tap(hand, setTargetTime(plan.id, targetTime), aboutPlan(plan, 'targetTime'));
    }
    await tap(hand, archivePlans([plan.id]), aboutPlan(plan, 'status'));
    await makePlan(hand);
  }),
  changeTests(hand) {
    const test = hand.dice.chance(0.4) && hand.dice.oneOf(viewOf(hand.phone).tests);
    if (test) return tapOrSlip(hand, removeTest(test.id), testOf(test.values.avgPower20));
    const avgPower20 = 200 + hand.world.nextNumber();
    const result = { type: 'ftp20', date: hand.world.date, values: { avgPower20 } };
    return tapOrSlip(hand, addTest(result), testOf(avgPower20));
  },
  changeTimeOff(hand) {
    const { world, phone, dice } = hand;
    const known = dice.chance(0.6) && dice.oneOf(viewOf(phone).timeOff);
    if (known && dice.chance(0.5))
      return tapOrSlip(hand, training.removeTimeOff(known), endOf(known.id));
    const startDate = addDays(world.date, dice.oneOf([-2, 0, 2]));
    const entry = known
      ? { ...known, endDate: addDays(known.endDate, 1) }
      : {
          id: `trip ${world.nextNumber()}`,
          reason: 'travel',
          startDate,
          endDate: addDays(startDate, 1),
          blockedSports: ['swim', 'bike'],
        };
    const joinable = union([entry.id], idsOf(viewOf(phone).timeOff));
    return tapOrSlip(hand, training.saveTimeOff(entry), ...joinable.map(endOf));
  },
};
