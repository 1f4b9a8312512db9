import { gzipSync } from 'node:zlib';
import { addDays, weekdayOf } from '@tercet/core';
import { fitBytes, steadyPoints } from '../support/activityFiles.js';
import { importFiles, shown } from './activitySteps.js';
import { unfold } from './debriefSteps.js';
import { expect, test } from './fixtures.js';
import { addTuneUp, prescribed, race, readOnTo, signUp, train, wakeOn } from './seasonSteps.js';
import { choose, field, press } from './zoneSteps.js';

async function readCoach(app, message) {
  await expect(await readOnTo(app, 'plan-change')).toContainText(message);
  await app.button('Got it').click();
  await expect(shown(app, 'plan-change').filter({ hasText: message })).toBeHidden();
}

test('a beginner’s sprint, with a slack start, a test, the flu and a tune-up', async ({ app }) => {
  await signUp(app, { type: 'Sprint', raceDate: '2027-05-02', level: 'Beginner' });
  expect(await app.records('plan')).toMatchObject([{ weeklyHours: 2.5 }]);
  await app.button('Done').click();

  await test.step('a week that looks missed is cut, until its recordings arrive', async () => {
    await wakeOn(app, '2027-01-19');
    await readCoach(app, /next week is \d+% lighter/);
    await train(app, '2027-01-13', '2027-01-19');
    await readCoach(app, 'needs no change');
    await expect(shown(app, 'consistency')).toContainText('100%');
  });

  const [{ date: testDate }] = await prescribed(app, session => session.test === 'css');
  await test.step('the swim test sets the zones', async () => {
    await train(app, '2027-01-19', testDate);
    const swim = shown(app, 'today-session').filter({ hasText: 'CSS test' });
    await swim.getByRole('button', { name: 'Done' }).click();
    await field(app, 'Time for the 400').fill('9:00');
    await field(app, 'Time for the 200').fill('4.20');
    await app.button('Save test').click();
    await expect(shown(app, 'threshold')).toContainText('2:20');
  });

  await test.step('nine silent days turn out to be the flu', async () => {
    await train(app, addDays(testDate, 1), '2027-03-01');
    await wakeOn(app, '2027-03-10');
    await unfold({ app }, 'silence');
    await app.button('Illness').click();
    await app.button('Save time off').click();
    await readCoach(app, 'an easy week at 50%');
    await expect(shown(app, 'consistency')).toContainText('100%');
  });

  await addTuneUp(app, { distance: '5K run', name: 'Park Five', date: '2027-04-11' });
  await train(app, '2027-03-10', '2027-04-11');
  await expect(shown(app, 'today-session')).toContainText('Park Five');

  await train(app, '2027-04-11', '2027-05-02');
  await race(app, '2027-05-02', { swim: 18, bike: 46, run: 33 });
  // One of the 15 weeks went to the flu.
  await expect(shown(app, 'race-summary')).toContainText(/after 14 weeks.*Consistency100%/);
  await expect(shown(app, 'activity')).toHaveText([/18\smin/, /46\smin/, /33\smin/]);
});

test('a full distance, with an eager start, an injury and a busier life', async ({ app }) => {
  await signUp(app, { type: 'Ironman', raceDate: '2027-08-29', level: 'Advanced' });
  await train(app, '2027-01-12', '2027-01-24', { share: 1.15 });
  await readCoach(app, 'next week grows');

  await test.step('the head unit’s file joins the watch’s ride', async () => {
    const ride = (await app.records('source')).find(({ sport }) => sport === 'bike');
    const file = fitBytes({ legs: [{ sport: 'cycling', points: steadyPoints(ride) }] });
    await importFiles(app, { 'ride.fit.gz': gzipSync(file) });
    await expect(shown(app, 'activity')).toContainText(/Health \+ File/);
  });

  await test.step('an injury stops only the running', async () => {
    await train(app, '2027-01-24', '2027-03-15');
    await app.tab('Plan');
    await press(app, /^Time off/);
    await choose(app, 'Injury');
    await app.phone.getByRole('switch').click();
    await app.button('Save time off').click();
    await train(app, '2027-03-15', '2027-03-29', { but: 'run' });
    await expect(shown(app, 'consistency')).toContainText('100%');
    await app.button('I’m back').click();
    await readCoach(app, 'Run: paused for 14 days');
  });

  await test.step('two sessions fewer, and Fridays off', async () => {
    await train(app, '2027-03-29', '2027-05-10');
    await app.tab('Plan');
    await app.button('Edit schedule').click();
    await app.button('Sessions a week: less').click({ clickCount: 2 });
    await choose(app, 'Friday');
    await app.button('Preview changes').click();
    await app.button('Rebuild my plan').click();
    await expect(app.toast).toContainText('rebuilt');
    const coming = await prescribed(app, ({ date }) => date >= '2027-05-10');
    expect(coming.map(({ date }) => weekdayOf(date))).not.toContain(5);
    await app.tab('Today');
  });

  await addTuneUp(app, { distance: 'Half-Ironman', name: 'Lake Half', date: '2027-07-18' });
  await train(app, '2027-05-10', '2027-08-29');
  await race(app, '2027-08-29', { swim: 75, bike: 370, run: 260 });
  await app.reload();
  await expect(shown(app, 'race-summary')).toContainText(/Sessions(\d+)\sof \1Consistency100%/);
  await expect(app.button('Set your next goal')).toBeVisible();
});
