import { randomUUID } from 'node:crypto';
import { RELEASED_KINDS, addDays, mondayOf } from '@tercet/core';
import { pick, snakeCase, sortBy } from 'es-toolkit';
import { createRuntime } from '../../app/src/runtime.js';
import { rememberUser } from '../../app/src/store/account/rememberedUser.js';
import {
  keepDiary,
  selectFollowedPlan,
  selectPlanSessions,
} from '../../app/src/store/training/index.js';
import { startOnlinePhone } from '../support/onlinePhone.js';
import { phoneServices } from '../support/phone.js';
import { startTestServer } from '../support/server.js';
import { RELEASED_PHONES, releasedPhone } from './releasedPhones.js';
import { shownBy } from './shown.js';

const GOAL_FIELDS = ['raceDate', 'sessionsPerWeek', 'restDay', 'sportDays', 'tuneUps'];

const inOrder = sessions => sortBy(sessions, ['date', 'id']);

function expectKept(state, { today, sessions: before, records }) {
  const plan = selectFollowedPlan(state);
  const after = shownBy(selectPlanSessions(state, plan.id));
  const kept = (isKept, fields) => {
    const [was, is] = [before, after].map(sessions => inOrder(sessions.filter(isKept)));
    expect(fields ? is.map(each => pick(each, fields)) : is).toEqual(
      fields ? was.map(each => pick(each, fields)) : was,
    );
  };
  const isMarked = ({ id }) =>
    records.mark?.some(mark => mark.id === id && (mark.movedTo || mark.status));

  kept(({ date, status }) => date < today || status === 'done');
  kept(({ date }) => date >= today && date < addDays(mondayOf(today), 7), ['id', 'date', 'sport']);
  kept(isMarked, ['id', 'date']);
  const done = selectPlanSessions(state, plan.id).filter(({ status }) => status === 'done');
  expect(done.filter(({ targets }) => !targets)).toEqual([]);
  expect(pick(plan, GOAL_FIELDS)).toEqual(pick(records.plan[0], GOAL_FIELDS));
  expect(Object.keys(state.records.timeOff)).toHaveLength(records.timeOff?.length ?? 0);
  expect(after.at(-1).date >= addDays(plan.raceDate, -7)).toBe(true);
  expect(RELEASED_KINDS.flatMap(kind => Object.keys(state.records[kind]))).toEqual([]);
}

describe.each(RELEASED_PHONES)('an athlete in mid-plan on release 1.0 (%s)', name => {
  test('keeps their past, this week and all their marks when their phone updates', async () => {
    const released = await releasedPhone(name);
    const services = await phoneServices({ now: `${released.today}T20:00` });
    const user = { id: randomUUID(), displayName: 'Alex' };
    services.database.files.set(`tercet-${user.id}`, released.file);
    await rememberUser(services, { token: randomUUID(), user });

    for (let launch = 0; launch < 2; launch += 1) {
      const runtime = createRuntime(services);
      const state = (await runtime.start()).getState();
      await runtime.close();
      expectKept(state, released);
    }
    expect(services.crashReports.errors).toEqual([]);
  });

  test('gets the same on new phones, from what the server holds', async () => {
    const released = await releasedPhone(name);
    const server = await startTestServer();
    const phones = [];
    try {
      const { user } = await server.signIn({ subject: 'alex' });
      const { plan, ...others } = released.records;
      for (const [kind, records] of Object.entries({ plan, ...others })) {
        const sql = `INSERT INTO records.${snakeCase(kind)} (user_id, data) SELECT $1, jsonb_array_elements($2)`;
        await server.pool.query(sql, [user.id, JSON.stringify(records)]);
      }
      for (let count = 0; count < 2; count += 1) {
        const phone = await startOnlinePhone(server.url);
        phones.push(phone);
        await phone.services.clock.set(`${released.today}T20:00`);
        await phone.signIn('alex');
        for (const step of [phone.sync, () => phone.dispatch(keepDiary()), phone.sync])
          await step();
        expectKept(phone.state(), released);
        expect(phone.state().sync.refusedCount).toBe(0);
      }
    } finally {
      await Promise.all(phones.map(phone => phone.close()));
      await server.close();
    }
  });
});
