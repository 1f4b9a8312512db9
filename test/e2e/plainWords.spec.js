import { aGoal } from '../support/goals.js';
import { NEW_RUNNER, trainUntil } from '../support/liveDriver.js';
import { shown } from './activitySteps.js';
import { unfold } from './debriefSteps.js';
import { expect, test } from './fixtures.js';

test('a beginner can read every target as effort, and open each step and term', async ({ app }) => {
  await trainUntil(app, NEW_RUNNER);
  await expect(shown(app, 'key-targets')).toContainText('You can chat');
  await shown(app, 'open-session').click();
  await shown(app, 'block').filter({ hasText: 'Gentle jog' }).first().click();
  await expect(app.phone.getByRole('dialog')).toContainText('you could hold a conversation');
  await app.button('Close').click();
  await app.button('In plain words').click();
  await expect(app.text('Six levels of effort')).toBeVisible();
});

test('a first-timer gets one lesson a week', async ({ app }) => {
  await trainUntil(app, NEW_RUNNER);
  await app.button('Remind me').click();
  await expect(shown(app, 'lesson')).toContainText('running shoes');
  await app.button('Thanks, noted').click();
  for (const { date } of (await app.sessions()).filter(session => session.date < '2027-01-18')) {
    await app.setClock(`${date}T08:00`);
    await app.button('Done').click();
    await app.button('Done').waitFor({ state: 'hidden' });
    await expect(shown(app, 'lesson')).toBeHidden();
  }
  await app.setClock('2027-01-18T08:00');
  await expect(shown(app, 'lesson')).toContainText('Easy means easy');
});

test('open-water safety stands above the session, and waits for no offer', async ({ app }) => {
  const learner = { type: 'sprint', level: 'beginner', longestRecent: { swimM: 100 } };
  await app.signIn({ goal: aGoal({ ...learner, raceDate: '2027-02-09' }) });
  await app.show('Today');
  await app.button('Done').first().click();
  await app.setClock('2027-01-18T08:00');
  await expect(app.text('Open water, safely')).toBeInViewport();
  await unfold({ app }, 'lesson');
  await app.button('Thanks, noted').click();
  await expect(shown(app, 'lesson')).toBeHidden();
});

const STATUS_BAR = 20;

async function expectStartInView(app) {
  const start = await app.button('Start').first().boundingBox();
  const tabs = await app.phone.getByRole('tab').first().boundingBox();
  expect(start.y + start.height + STATUS_BAR).toBeLessThanOrEqual(tabs.y);
}

for (const [width, height] of [
  [320, 568],
  [360, 640],
  [360, 800],
]) {
  test.describe(`at ${width} by ${height}, in German`, () => {
    test.use({ locale: 'de-DE', viewport: { width, height } });

    test('each day’s Start is in view without scrolling, on Today and Session', async ({ app }) => {
      let days = 0;
      await trainUntil(app, { weeks: 8 }, async () => {
        await app.phone
          .getByRole('heading')
          .first()
          .evaluate(greeting => greeting.scrollIntoView({ block: 'end' }));
        await expectStartInView(app);
        await shown(app, 'open-session').first().click();
        await app.button('Zurück').waitFor();
        await expectStartInView(app);
        await app.button('Zurück').click();
        return ++days === 20;
      });
    });
  });
}
