import { datesBetween, daysBetween } from '@tercet/core';
import { START } from './appDriver.js';
import { aGoal } from './goals.js';

export const NEW_RUNNER = {
  type: 'run',
  raceDistanceM: 5000,
  level: 'beginner',
  weeklyHours: 0.5,
  sessionsPerWeek: 3,
  longestRecent: { runS: 0 },
  equipment: { powerMeter: false, heartRate: false },
};

/**
 * Signs in with a plan, and does each day's training until `isWanted` picks one of Today's cards by
 * its text. Resolves to that date.
 */
export async function trainUntil(app, goal, isWanted = () => true) {
  const page = app.phone.page();
  await app.signIn({ goal: aGoal(goal) });
  await app.show('Today');
  const done = await page.evaluate(() => window.tercet.runtime.i18n.t('training.actions.done'));
  for (const date of datesBetween(START.slice(0, 10), aGoal(goal).raceDate)) {
    await app.setClock(`${date}T08:00`);
    const daysLeft = new RegExp(`\\b${daysBetween(date, aGoal(goal).raceDate)} `);
    await app.phone
      .getByTestId('race-countdown')
      .filter({ hasText: daysLeft, visible: true })
      .waitFor();
    let isFound = false;
    for (const card of await app.phone.getByTestId('today-session').all()) {
      if (!isFound && (isFound = await isWanted(await card.textContent()))) continue;
      const button = card.getByRole('button', { name: done, exact: true });
      await button.click();
      await button.waitFor({ state: 'hidden' });
      await app.show('Today');
    }
    if (isFound) return date;
  }
}
