import { addDays } from '@tercet/core';
import { NEW_RUNNER, trainUntil } from '../support/liveDriver.js';
import { importFiles, rideFile, shown } from './activitySteps.js';
import { expect, test } from './fixtures.js';

const isIntervalRide = card => /Hard.*×/.test(card);
const isSwim = card => /^Swim(?!Hard)/.test(card);

/** The second at which each effort and recovery begins, and last the end. */
const cueSeconds = (blocks, from = 0) =>
  blocks
    .flatMap(({ repeat, durationS, recovery }) =>
      Array(repeat).fill([durationS, recovery?.durationS ?? []]),
    )
    .flat(2)
    .reduce((starts, lengthS) => [...starts, starts.at(-1) + lengthS], [from]);

/** Taps Start. The page's own timers then follow a clock that the test moves. */
async function start(app) {
  const page = app.phone.page();
  await page.clock.install();
  await app.button('Start').click();
  await shown(app, 'elapsed').waitFor();
  const live = () => page.evaluate(() => window.tercet.runtime.getStore().getState().local.live);
  const { startedMs, session } = await live();
  const log = () => page.evaluate(() => window.tercet.services.cues.log.get());
  const secondOf = ({ atMs }) => (atMs - startedMs) / 1000;

  /** Jumps to just before that second, and lives through it. */
  async function pass(second) {
    const aheadMs =
      startedMs + second * 1000 - (await page.evaluate(() => +window.tercet.services.clock.now()));
    if (aheadMs > 5000) await page.clock.fastForward(Math.round(aheadMs) - 5000);
    await page.clock.runFor(Math.round(Math.max(0, Math.min(aheadMs, 5000))) + 1000);
  }

  return {
    ...session,
    pass,
    live,
    spoken: async () => (await log()).flatMap(({ text }) => text ?? []),
    async passAll(seconds) {
      for (const second of seconds) await pass(second);
    },
    async expectCuesAt(seconds) {
      const inThatSecond = seconds.map(second => expect.closeTo(second + 0.499, 0));
      expect((await log()).filter(({ text }) => text).map(secondOf)).toEqual(inThatSecond);
      expect((await log()).filter(({ isVibration }) => isVibration).map(secondOf)).toEqual(
        inThatSecond,
      );
    },
  };
}

async function finish(app, durationS) {
  await app.button('Finish').click();
  const feel = app.phone.getByRole('radio', { name: 'Right' });
  await feel.click();
  await expect(feel).toBeChecked();
  await app.button('Close').click();
  const { actualDurationS } = (await app.records('mark')).find(mark => mark.actualDurationS);
  expect(actualDurationS).toBeGreaterThanOrEqual(durationS);
  expect(actualDurationS).toBeLessThan(durationS + 30);
  await expect(shown(app, 'today-session').filter({ hasText: 'Done in' }).first()).toBeVisible();
}

test('a run/walk is talked through from Start to Finish, across a restart', async ({ app }) => {
  await trainUntil(app, NEW_RUNNER);
  const session = await start(app);
  const seconds = cueSeconds(session.blocks);
  await expect(shown(app, 'step')).toContainText(/Warm-up.*Walk.*Very easy/);
  await expect(shown(app, 'up-next')).toContainText('Next: Gentle jog');

  await session.passAll([...seconds.slice(1, 4), seconds[3] + 6]);
  await app.reload();
  await expect(shown(app, 'step')).toContainText(/2 of \d+.*Gentle jog.*You can chat/);
  await session.passAll(seconds.slice(4));

  await session.expectCuesAt(seconds);
  const spoken = await session.spoken();
  expect(spoken[0]).toMatch(/^Warm-up\. Walk, \d minutes\. Very easy\.$/);
  expect(spoken[1]).toMatch(/^Main set\. Gentle jog, 1 minute, 1 of \d+\. You can chat\.$/);
  expect(spoken[2]).toBe('Walk, 1 minute 30 seconds.');
  expect(spoken.at(-1)).toBe('That was the last step. Tap Finish.');
  await finish(app, session.plannedDurationS);
});

test('a brick waits in transition, across a restart, and then times the run', async ({ app }) => {
  await trainUntil(app, { weeks: 8 }, card => card.startsWith('Brick'));
  const session = await start(app);
  const ride = cueSeconds(session.blocks.filter(({ sport }) => sport === 'bike'));
  await session.passAll([...ride.slice(1), ride.at(-1) + 150]);
  await app.reload();
  await expect(shown(app, 'step')).toContainText(/Transition.*2:\d\d.*Change your shoes/);

  await app.button('Next').click();
  await expect(shown(app, 'step')).toContainText('Run');
  const run = cueSeconds(
    session.blocks.filter(({ sport }) => sport === 'run'),
    (await session.live()).timer.stepAtMs / 1000,
  );
  await session.passAll(run.slice(1));
  await session.expectCuesAt([...ride, ...run]);
  await finish(app, run.at(-1));
});

test('an interval ride is cued across a restart, and its recording then takes its place', async ({
  app,
}) => {
  const date = await trainUntil(app, { type: 'bike', raceDistanceM: 40_000 }, isIntervalRide);
  const session = await start(app);
  const seconds = cueSeconds(session.blocks);
  await expect(shown(app, 'step')).toContainText(/\d+–\d+ W/);
  await session.passAll([...seconds.slice(1, -3), seconds.at(-4) + 6]);
  await app.reload();
  await session.passAll(seconds.slice(-3));
  await session.expectCuesAt(seconds);
  await finish(app, session.plannedDurationS);

  await app.setClock(`${date}T12:00`);
  await importFiles(app, { 'ride.fit': rideFile(date, 47 * 60) });
  await expect(shown(app, 'activity').filter({ hasText: /47/ })).toHaveCount(1);
  await app.tab('Today');
  await expect(shown(app, 'today-session')).toContainText('47 min');
  await expect(app.text('Recorded today')).toHaveCount(0);
});

test('pause, back, next and mute do as they say, also from another screen', async ({ app }) => {
  await trainUntil(app, NEW_RUNNER);
  const session = await start(app);
  await app.button('Next step').click();
  await app.button('Pause').click();
  await app.button('Resume').waitFor();
  await session.pass(900);
  await expect(shown(app, 'step')).toContainText(/1 of \d+.*Gentle jog/);
  await expect(shown(app, 'elapsed')).toHaveText(/^0:\d\d$/);

  await app.button('Next step').click();
  await expect(shown(app, 'countdown')).toHaveText('1:30');
  await app.button('Previous step').click();
  await expect(shown(app, 'countdown')).toHaveText('1:00');
  await app.button('Resume').click();
  await app.button('Hide the session').click();
  await session.pass(1000);
  expect((await session.spoken()).at(-1)).toMatch(/^Walk/);

  await app.button('Back to the session').click();
  await app.button('Turn the voice off').click();
  await app.button('Turn the voice on').waitFor();
  const before = await session.spoken();
  await session.pass(1200);
  expect(await session.spoken()).toEqual(before);

  await app.button('Finish').click();
  await app.button('Discard').click();
  await expect(app.button('Start')).toBeVisible();
});

test('a Finish forgotten overnight asks for the minutes', async ({ app }) => {
  const date = await trainUntil(app, NEW_RUNNER);
  await app.button('Start').click();
  await app.button('Hide the session').click();
  await app.setClock(`${addDays(date, 1)}T07:00`);
  await app.button('Back to the session').click();
  await app.button('Finish').click();
  await expect(app.text('The timer has run for 23:00 h')).toBeVisible();
  await app.phone.getByLabel('Actual time').fill('27');
  await app.button('Save').click();
  await expect(app.text('Done in 27 min')).toBeVisible();
});

test('a test that is finished early keeps its time, and leads to its result', async ({ app }) => {
  const date = await trainUntil(app, {}, card => card.includes('FTP test'));
  await app.button('Start').click();
  await app.button('Pause').waitFor();
  await app.setClock(`${date}T08:30:15`);
  await app.button('Finish').click();
  await app.button('Save 30 min').click();
  await app.button('Enter the result').click();
  await expect(app.phone.getByRole('heading', { name: 'Add test' })).toBeVisible();
});

test('a swim gets a card in lengths, whose drills are explained', async ({ app }) => {
  await trainUntil(app, { pool: '50m' }, isSwim);
  const session = await start(app);
  const sets = shown(app, 'pool-set');
  await expect(sets).toContainText(
    session.blocks.map(
      ({ repeat, distanceM }) => `${repeat > 1 ? `${repeat} × ` : ''}${distanceM / 50} length`,
    ),
  );
  await sets.nth(1).getByRole('radio').click();
  await expect(sets.nth(1).getByRole('radio')).toBeChecked();
  await sets
    .nth(session.blocks.findIndex(({ label }) => label))
    .getByRole('button')
    .click();
  await expect(app.phone.getByTestId('drill-drawing')).toBeVisible();
  expect(await session.spoken()).toEqual([]);
});
