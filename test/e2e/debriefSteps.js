import { addDays, ZONES } from '@tercet/core';
import { fitBytes, steadyPoints } from '../support/activityFiles.js';
import { aGoal } from '../support/goals.js';

// In the middle of each zone, for the runner's threshold of 4:20 /km.
const SPEEDS_MPS = [2.8, 3.2, 3.5, 3.75, 4.05, 4.4];
export const speedIn = ({ zone }) => SPEEDS_MPS[ZONES.indexOf(zone)];

export const isSetOfRepeats = ({ blocks }) =>
  blocks.some(({ zone, repeat, byFeel }) => zone === 'Z4' && repeat > 2 && !byFeel);

/** A runner with a known threshold, on the morning of the first session that `isWanted`. */
export async function runnerBefore({ app, type, press }, isWanted) {
  await app.signIn({ goal: aGoal({ type: 'run', raceDistanceM: 10000, sessionsPerWeek: 5 }) });
  await app.show('Today', 'KnownNumbers');
  await type('zones.thresholds.pace', '4:20');
  await press('common.save');
  await app.toast.waitFor();
  const { date } = (await app.sessions()).find(isWanted);
  await app.setClock(`${date}T12:00`);
  await app.show('Today');
  return (await app.sessions()).find(session => session.date === date);
}

/** Imports a run of `blocks`, each repeat at `speedOf(block, repeat)`, and returns to Today. */
export async function importRun(
  { app, page, press },
  { date, blocks },
  speedOf = speedIn,
  hr = 150,
) {
  const speeds = blocks.flatMap(block =>
    Array.from({ length: block.repeat }, (_, repeat) => [
      ...Array(block.durationS).fill(speedOf(block, repeat)),
      ...Array(block.recovery?.durationS ?? 0).fill(SPEEDS_MPS[0]),
    ]).flat(),
  );
  const points = steadyPoints({
    startAt: `${date}T06:00:00Z`,
    durationS: speeds.length,
    stepS: 1,
    hr,
  });
  speeds.forEach(
    (speed, second) => (points[second + 1].distanceM = points[second].distanceM + speed),
  );

  await app.show('Activities', 'FileImport');
  const chooser = page.waitForEvent('filechooser');
  await press('activities.files.choose');
  const buffer = Buffer.from(fitBytes({ legs: [{ points }] }));
  await (await chooser).setFiles({ name: 'run.fit', mimeType: '', buffer });
  await app.phone.getByTestId('picked-file').getByTestId('activity').waitFor();
  await app.show('Today');
}

export const raceTheDayBefore = (tour, { date }) =>
  importRun(tour, {
    date: addDays(date, -1),
    blocks: [{ repeat: 1, durationS: 1260, zone: 'Z5' }],
  });

export const unfold = ({ app }, testId) =>
  app.phone.getByTestId(testId).getByRole('button').first().click();

export const sleepBadly = ({ page }) =>
  page.evaluate(() => window.tercet.services.health.recovery.nights.set('strained'));
