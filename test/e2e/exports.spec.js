import { readFile } from 'node:fs/promises';
import { sumBy } from 'es-toolkit';
import { readCalendar, readFitWorkout, readZwiftWorkout } from '../support/exportedFiles.js';
import { expect, test } from './fixtures.js';
import { addTest, isThresholdRide, openSession, openZones, press, shown } from './zoneSteps.js';

async function sharedBy(app, row, fileName) {
  const [download] = await Promise.all([
    app.phone.page().waitForEvent('download'),
    press(app, row),
  ]);
  expect(download.suggestedFilename()).toMatch(fileName);
  return readFile(await download.path());
}

test.beforeEach(({ app }) => app.startWithPlan());

test("a ride leaves for the watch and for Zwift with the athlete's targets", async ({ app }) => {
  await openZones(app);
  await addTest(app, 'Power', { 'Average power': '250' });
  await shown(app, 'test').waitFor();
  const ride = await openSession(app, isThresholdRide);
  await app.button('Export this session').click();

  const watch = await readFitWorkout(await sharedBy(app, /for your watch/, /^2027-.*\.fit$/));
  expect(watch.played).toContainEqual(expect.objectContaining({ power: [214, 249] }));
  const zwift = readZwiftWorkout(await sharedBy(app, /for Zwift/, /\.zwo$/));
  expect(zwift.played).toContainEqual(expect.objectContaining({ share: 0.975 }));
  for (const { played } of [watch, zwift]) {
    expect(sumBy(played, step => step.durationS)).toBe(ride.plannedDurationS);
  }
});

test('the plan leaves as a calendar whose events keep their ids', async ({ app }) => {
  const exportIds = async () => {
    await app.tab('Plan');
    return readCalendar(await sharedBy(app, /Export to calendar/, /\.ics$/)).map(({ uid }) => uid);
  };
  const ids = await exportIds();
  expect(new Set(ids).size).toBe((await app.sessions()).length + 1);
  await app.reload();
  expect(await exportIds()).toEqual(ids);
});
