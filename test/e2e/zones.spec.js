import { addDays } from '@tercet/core';
import { gpxText, steadyPoints } from '../support/activityFiles.js';
import { importFiles } from './activitySteps.js';
import { expect, test } from './fixtures.js';
import { readOnTo } from './seasonSteps.js';
import {
  addTest,
  choose,
  field,
  isThresholdRide,
  openSession,
  openZones,
  press,
  shown,
} from './zoneSteps.js';

const thresholdBlock = app => shown(app, 'block').filter({ hasText: 'Z4' }).first();
const inStore = (page, control) =>
  page.evaluate(name => window.tercet.services.localStore[name](), control);

test.beforeEach(({ app }) => app.startWithPlan());

test('check 4: zones from tests', async ({ app }) => {
  await openZones(app);
  await expect(shown(app, 'threshold')).toContainText('Estimated');

  await addTest(app, 'Power', { 'Average power': '250' });
  await expect(shown(app, 'threshold')).toContainText('238 W');
  await expect(shown(app, 'threshold')).not.toContainText('Estimated');
  await expect(shown(app, 'zone-Z4')).toContainText(/Threshold\s*214–249\sW/);

  await addTest(app, 'Swim', { 'Time for the 400': '360', 'Time for the 200': '165' });
  await expect(shown(app, 'threshold')).toContainText('1:38 /100 m');
});

test('a test changes coming targets at once, and a wrong one can be removed', async ({ app }) => {
  await openSession(app, isThresholdRide);
  await expect(thresholdBlock(app)).toContainText('Effort 7–8/10');
  await press(app, /These targets are estimated/);
  await field(app, 'Average power').fill('250');
  await app.button('Save test').click();
  await app.setClock('2027-01-13T08:00');
  await addTest(app, 'Power', { 'Average power': '520' });
  await expect(shown(app, 'threshold')).toContainText('494 W');

  await press(app, /Remove the test of 13 Jan/);
  await expect(shown(app, 'test')).toHaveCount(1);
  await app.button('Back').click();
  await expect(thresholdBlock(app)).toContainText('214–249 W');
  await expect(app.text('These targets are estimated')).toBeHidden();
});

test('an impossible result is refused with the reason, and stays as typed', async ({ app }) => {
  const alert = app.phone.getByRole('alert');
  await openZones(app);
  await addTest(app, 'Swim', { 'Time for the 400': '6.00', 'Time for the 200': '3:10' });
  await expect(alert).toContainText('more than half as long as the 400');

  await choose(app, 'Run pace');
  await choose(app, '10K');
  await field(app, 'Finish time').fill('19:00');
  await app.button('Save test').click();
  await expect(alert).toContainText('between 25:00 and 2:00:00');

  await app.button('Back').click();
  await app.button('Keep editing').click();
  await expect(field(app, 'Finish time')).toHaveValue('19:00');
  expect(await app.records('test')).toEqual([]);
});

test('a free athlete who edits zones meets the paywall', async ({ app }) => {
  await openZones(app);
  await press(app, /Edit zones/);
  await expect(app.phone.getByRole('button', { name: /Restore/ })).toBeVisible();
});

test('custom zones must ascend, outlast a test and a lapse, and can be reset', async ({
  app,
  page,
}) => {
  await inStore(page, 'startTrial');
  await openZones(app);
  await addTest(app, 'Power', { 'Average power': '250' });
  await app.button('Edit zones').click();
  await field(app, 'Z4').fill('170');
  await app.button('Save').click();
  await expect(app.text('Z4 must start higher than Z3.')).toBeVisible();
  await field(app, 'Z4').fill('225');
  await app.button('Save').click();
  await expect(shown(app, 'zone-Z4')).toContainText('225–249 W');

  await openSession(app, isThresholdRide);
  await expect(thresholdBlock(app)).toContainText('225–249 W');
  await inStore(page, 'lapse');
  await expect(thresholdBlock(app)).toContainText('214–249 W');
  await app.tab('Profile');
  await expect(app.text('return with Premium')).toBeVisible();
  await inStore(page, 'startTrial');
  await expect(shown(app, 'zone-Z4')).toContainText('225–249 W');

  await app.setClock('2027-01-13T08:00');
  await addTest(app, 'Power', { 'Average power': '300' });
  await app.button('Keep my custom zones').click();
  await expect(shown(app, 'zone-Z4')).toContainText('225–249 W');
  await app.button('Reset to computed zones').click();
  await expect(shown(app, 'zone-Z4')).toContainText('257–299 W');
});

test('an effort above a threshold is offered, and changes zones only if taken', async ({ app }) => {
  const offer = shown(app, 'threshold-offer');
  await importFiles(app, {
    'ride.gpx': gpxText({ type: 'cycling', points: steadyPoints({ speedMps: 10, powerW: 400 }) }),
    'run.gpx': gpxText({ points: steadyPoints({ startAt: '2027-01-09T07:00:00Z', speedMps: 4 }) }),
  });
  await app.reload();
  await expect(offer).toContainText('Tuesday 5 January: 400 W for 20 minutes');
  await expect(offer).toContainText('380 W');
  await offer.getByRole('button', { name: 'Not now' }).click();
  await expect(offer).toContainText('5K run in 20:50');
  expect(await app.records('test')).toEqual([]);

  await app.button('Update zones').click();
  await expect(offer).toBeHidden();
  await openZones(app);
  await expect(shown(app, 'threshold')).toContainText('Estimated');
  await choose(app, 'Run pace');
  await expect(shown(app, 'threshold')).toContainText('4:25 /km');
});

test('a pace and a heart rate typed under two tabs are both saved', async ({ app }) => {
  await openZones(app);
  await app.button('Add test').click();
  await choose(app, 'Run pace');
  await field(app, 'Average pace').fill('4:30');
  await choose(app, 'Heart rate');
  await field(app, 'Average heart rate').fill('172');
  await app.button('Save test').click();
  await expect(shown(app, 'threshold')).toContainText(/running.*172\sbpm\s*Tested/i);
  await choose(app, 'Bike');
  await expect(shown(app, 'threshold')).toContainText(/172\sbpm\s*Borrowed/);
  await choose(app, 'Run pace');
  await expect(shown(app, 'threshold')).toContainText('4:30 /km');
});

test('a known FTP is taken as typed, and Today stops calling a target estimated', async ({
  app,
}) => {
  await expect(shown(app, 'key-targets')).toContainText('Estimated');
  await openZones(app);
  await press(app, /I know my numbers/);
  const numbers = { FTP: '279', 'Threshold pace': '4:30', CSS: '1:40', running: '172' };
  for (const [label, text] of Object.entries(numbers)) await field(app, label).fill(text);
  await app.button('Save').click();
  await expect(shown(app, 'threshold')).toContainText('279 W');
  await app.tab('Today');
  await expect(shown(app, 'key-targets')).not.toContainText('Estimated');
});

test('a run test is filled in from its recording, and a blank result is asked for again', async ({
  app,
}) => {
  const { date } = await openSession(app, session => session.test === 'threshold_pace');
  await app.setClock(`${date}T20:00`);
  const points = steadyPoints({ startAt: `${date}T07:00:00Z`, durationS: 2700, speedMps: 4 });
  await importFiles(app, { 'test.gpx': gpxText({ points }) });
  await app.tab('Today');
  await press(app, /result/);
  await expect(field(app, 'Average pace')).toHaveValue('4:10');
  await expect(field(app, 'Average heart rate')).toHaveValue(/^1\d\d$/);
  await field(app, 'Average heart rate').fill('');
  await app.button('Save test').click();
  await expect(shown(app, 'threshold')).toContainText('4:10 /km');

  await app.button('Back').click();
  await app.setClock(`${addDays(date, 1)}T08:00`);
  await readOnTo(app, 'result-reminder');
  await press(app, /lacks a result.*Threshold heart rate, running/);
  await app.button('Save test').click();
  await expect(shown(app, 'threshold')).toContainText('Tested');
  expect(await app.records('test')).toMatchObject([{ date }, { date }]);
});
