import { WEEKDAYS, addDays, datesBetween } from '@tercet/core';
import { noop } from 'es-toolkit';
import { saveSources } from '../../app/src/store/activities/index.js';
import { createPlan } from '../../app/src/store/plans/index.js';
import {
  markDone,
  saveTimeOff,
  selectFollowedPlan,
  selectPlanSessions,
  selectReadiness,
  selectSessionsOn,
} from '../../app/src/store/training/index.js';
import { startOfflinePhone } from './phone.js';
import { aSource } from './sources.js';

/** Sixteen whole weeks from Monday, 11 January 2027. */
export const OLYMPIC_GOAL = {
  type: 'olympic',
  raceDate: '2027-05-02',
  level: 'intermediate',
  weeklyHours: 6,
  sessionsPerWeek: 6,
  restDay: 1,
  sportDays: { swim: WEEKDAYS, bike: WEEKDAYS, run: WEEKDAYS },
};

/** An athlete who follows a plan, on a phone whose clock moves only when told. */
export async function startTraining(goal, firstDate = '2027-01-11') {
  let now = new Date(`${firstDate}T08:00`);
  let sourceCount = 0;
  const clock = { now: () => now, subscribe: () => noop };
  const { runtime, services, store } = await startOfflinePhone({ clock });
  const select = (selector, ...args) => selector(store.getState(), ...args);
  await store.dispatch(createPlan({ ...OLYMPIC_GOAL, ...goal }));
  const planId = select(selectFollowedPlan).id;

  const phone = {
    services,
    planId,
    select,
    dispatch: store.dispatch,
    close: () => runtime.close(),
    today: () => store.getState().device.today,
    records: kind => store.getState().records[kind],
    sessions: () => select(selectPlanSessions, phone.planId),

    takeTimeOff: entry => store.dispatch(saveTimeOff(entry)),
    raceReadiness: () =>
      Object.fromEntries(select(selectReadiness, planId).map(each => [each.sport, each.verdict])),

    /** Opens the app at a local time on a date. */
    openOn(date, time = '08:00') {
      now = new Date(`${date}T${time}`);
      return runtime.catchUp();
    },

    record(sport, durationS, { date = phone.today(), time = '07:00' } = {}) {
      const startAt = new Date(`${date}T${time}`).toISOString();
      const source = aSource(`file:${++sourceCount}`, {
        sport,
        durationS,
        startAt,
        localDate: date,
      });
      return store.dispatch(saveSources([{ source }]));
    },

    /** Opens the app every day up to a date, and marks the sessions before it that `isDone` picks. */
    async trainUntil(lastDate, isDone = () => true) {
      for (const date of datesBetween(addDays(phone.today(), 1), lastDate)) {
        for (const session of select(selectSessionsOn, phone.today()).filter(isDone)) {
          await store.dispatch(markDone(session.id));
        }
        await phone.openOn(date);
      }
    },
  };
  return phone;
}
