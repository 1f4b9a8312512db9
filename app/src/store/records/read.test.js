import { addDays, mondayOf } from '@tercet/core';
import { keyBy } from 'es-toolkit';
import { TODAY, veteran } from '../../../../bench/veteran.js';
import { startOfflinePhone } from '../../../../test/support/phone.js';
import { createRuntime } from '../../runtime.js';
import { selectActivitiesBetween } from '../activities/index.js';
import { selectToday } from '../device/selectors.js';
import * as training from '../training/index.js';
import { LOADED_KINDS } from './recordsSlice.js';
import { selectAll, selectHasAllRecords } from './selectors.js';
import { write } from './write.js';

const RECORDS = { ...veteran(1200), sourceCurve: [] };

let services;

beforeEach(async () => {
  const phone = await startOfflinePhone();
  await phone.store.dispatch(write({ put: RECORDS }));
  await phone.runtime.close();
  services = phone.services;
});

/** The state that the screens first get, and the one that the launch ends with. */
async function launch(date, meanwhile) {
  await services.clock.set(`${date}T08:00`);
  const runtime = createRuntime(services);
  const shown = new Promise(resolve =>
    runtime.subscribe(() => resolve(runtime.getStore().getState())),
  );
  const [store] = await Promise.all([
    runtime.start(),
    shown.then(() => meanwhile?.(runtime.getStore())),
  ]);
  await runtime.close();
  return { early: await shown, whole: store.getState() };
}

function onToday(state) {
  const today = selectToday(state);
  const plan = training.selectLastPlan(state);
  return {
    season: training.selectPlanSessions(state, plan.id),
    week: training.selectWeek(state, mondayOf(today)),
    consistency: training.selectConsistency(state),
    hours: training.selectCurrentHours(state),
    silence: training.selectSilence(state),
    change: training.selectUnreadChange(state),
    activities: selectActivitiesBetween(state, addDays(today, -1), today),
  };
}

test.each([
  ['during a plan', TODAY],
  ['a year after the last race', '2028-06-01'],
])('%s, Today shows the same before and after the older records are read', async (_, date) => {
  await launch(date);
  const { early, whole } = await launch(date);
  expect([early, whole].map(selectHasAllRecords)).toEqual([false, true]);
  expect(selectAll('source')(early).length).toBeLessThan(RECORDS.source.length / 4);
  expect(onToday(early).season.some(session => session.activityId)).toBe(true);
  expect(onToday(early)).toEqual(onToday(whole));
});

test('a launch ends with every record, once', async () => {
  const { whole } = await launch(TODAY);
  for (const kind of LOADED_KINDS.filter(each => RECORDS[each])) {
    expect(whole.records[kind]).toMatchObject(keyBy(RECORDS[kind], record => record.id));
    expect(selectAll(kind)(whole)).toHaveLength(RECORDS[kind].length);
  }
});

test('taps made while the older records are read stand afterwards', async () => {
  const { season } = onToday((await launch(TODAY)).whole);
  const [first, second] = season.filter(session => session.date > TODAY);
  const { whole } = await launch(TODAY, async ({ dispatch, getState }) => {
    const { undo } = await dispatch(training.skipSession(first.id));
    expect(selectHasAllRecords(getState())).toBe(false);
    await dispatch(undo);
    await dispatch(training.skipSession(second.id));
  });
  expect(whole.records.mark[first.id]).toBeUndefined();
  expect(whole.records.mark[second.id].status).toBe('skipped');
});

test('where the older records can’t be read, the launch fails whole and can be tried again', async () => {
  let [isBroken, openFiles] = [true, 0];
  async function open(name) {
    const file = await services.database.open(name);
    openFiles += 1;
    return {
      ...file,
      query: (sql, values) => file.query(isBroken && runtime.getStore() ? 'NOT SQL' : sql, values),
      close: () => file.close().then(() => (openFiles -= 1)),
    };
  }
  const runtime = createRuntime({ ...services, database: { open } });

  await expect(runtime.start()).rejects.toThrow();
  expect([runtime.getStore(), openFiles]).toEqual([undefined, 0]);
  isBroken = false;
  expect(selectHasAllRecords((await runtime.start()).getState())).toBe(true);
  await runtime.close();
});
