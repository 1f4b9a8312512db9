import { runInThisContext } from 'node:vm';
import { afterEach, beforeEach, expect } from '@jest/globals';
import { createPlan } from '../../app/src/store/plans/index.js';
import { askPermission } from '../../app/src/store/reminders/index.js';
import { publishToPhone } from '../../app/src/store/reminders/publishToPhone.js';
import { selectSessionsOn } from '../../app/src/store/training/index.js';
import { aGoal } from '../support/goals.js';
import { startOfflinePhone } from '../support/phone.js';

// Jest hands tests a copy of the environment, and dates follow only the original.
const { env } = runInThisContext('process');
const HOME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function travelTo(zone) {
  env.TZ = zone;
}

/** Before each test: in Berlin on Tuesday 12 January at 08:00, with a plan, notifications allowed. */
export function setUpAthlete() {
  const athlete = {
    async does(thunk) {
      const result = await athlete.runtime.getStore().dispatch(thunk);
      await athlete.runtime.getStore().dispatch(publishToPhone());
      return result;
    },
    async waitsUntil(time) {
      await athlete.services.clock.set(time);
      await athlete.runtime.catchUp();
    },
    sessionsOn: date => selectSessionsOn(athlete.store.getState(), date),
    tray: () => athlete.services.notifier.tray(),
    waiting: kind => athlete.tray().waiting.filter(({ id }) => id.startsWith(kind)),
    showing: kind =>
      athlete.tray().delivered.filter(({ id, cleared }) => id.startsWith(kind) && !cleared),
  };

  beforeEach(async () => {
    travelTo('Europe/Berlin');
    Object.assign(athlete, await startOfflinePhone());
    athlete.plan = await athlete.does(createPlan(aGoal()));
    await athlete.does(askPermission());
  });

  afterEach(async () => {
    await athlete.runtime.close();
    travelTo(HOME_ZONE);
    expect(athlete.services.crashReports.errors).toEqual([]);
  });

  return athlete;
}
