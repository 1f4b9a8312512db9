import { mondayOf, weekdayOf } from '@tercet/core';
import { groupBy, sumBy } from 'es-toolkit';
import { shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';

const weeksOf = async app => groupBy(await app.sessions(), session => mondayOf(session.date));
const totalS = sessions => sumBy(sessions, session => session.plannedDurationS);

async function editSchedule(app, edit) {
  await app.tab('Plan');
  await app.phone.getByRole('button', { name: 'Edit schedule' }).first().click();
  await edit();
  await app.button('Preview changes').click();
}

async function rebuild(app) {
  await app.button('Rebuild my plan').click();
  await expect(app.toast).toContainText('rebuilt');
}

test('check 2: going from six sessions to four keeps each remaining week within 5%', async ({
  app,
}) => {
  await app.startWithPlan();
  const before = await weeksOf(app);
  await editSchedule(app, () => app.button('Sessions a week: less').click({ clickCount: 2 }));
  await expect(app.text('Merged into longer sessions')).toBeVisible();
  await rebuild(app);

  const after = await weeksOf(app);
  expect([before['2027-02-01'].length, after['2027-02-01'].length]).toEqual([6, 4]);
  for (const [monday, sessions] of Object.entries(before)) {
    expect(Math.abs(totalS(after[monday]) / totalS(sessions) - 1)).toBeLessThanOrEqual(0.05);
  }
});

test('a new rest day and race date rebuild the weeks ahead', async ({ app }) => {
  await app.startWithPlan();
  await editSchedule(app, async () => {
    await app.phone.getByRole('radio', { name: 'Friday' }).click();
    await app.phone.getByLabel('Race date').fill('2027-06-06');
  });
  await rebuild(app);

  const sessions = await app.sessions();
  expect(sessions.filter(session => weekdayOf(session.date) === 5)).toEqual([]);
  await app.tab('Today');
  await expect(app.text('145 days to go')).toBeVisible();
});

test('a yard pool and a lost power meter reach the coming targets', async ({ app }) => {
  await app.startWithPlan();
  await editSchedule(app, async () => {
    await app.phone.getByRole('radio', { name: '25 yd' }).click();
    await app.phone.getByRole('checkbox', { name: 'Power meter' }).click();
  });
  await rebuild(app);

  const sessions = await app.sessions();
  for (const [sport, shows] of [
    ['swim', /100\syd/],
    ['bike', /^(?!.*Power).*bpm/],
  ]) {
    const { id } = sessions.find(session => session.sport === sport && !session.test);
    await app.show('Plan', 'Session', { sessionId: id });
    await expect(shown(app, 'key-targets')).toHaveText(shows);
  }
});

test('a change in midweek shows what it does to this week, and a near race can be postponed', async ({
  app,
}) => {
  await app.startWithPlan();
  await app.setClock('2027-04-21T08:00');
  await editSchedule(app, async () => {
    await app.phone.getByRole('radio', { name: 'Friday' }).click();
    await app.phone.getByLabel('Race date').fill('2027-05-16');
  });
  await expect(app.text('This week changes too')).toBeVisible();
  await rebuild(app);
  expect(await app.plan()).toMatchObject({ raceDate: '2027-05-16', restDay: 5 });
});
