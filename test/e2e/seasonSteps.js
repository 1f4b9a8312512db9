import { addDays, sportSeconds, sportsOfSession } from '@tercet/core';
import { sortBy } from 'es-toolkit';
import { healthEntry } from '../imports/healthSamples.js';
import { expect } from './fixtures.js';
import { choose, field, press } from './zoneSteps.js';

const SPEEDS_MPS = { swim: 0.7, bike: 7, run: 2.5 };

export async function signUp(app, { type, raceDate, level }) {
  await app.signIn();
  await choose(app, new RegExp(`^${type}`));
  await app.button('Next').click();
  await app.phone.getByLabel('Race date').fill(raceDate);
  await app.button('Next').click();
  await choose(app, new RegExp(`^${level}`));
  if (level === 'Beginner') for (const length of ['400 m', '20 min']) await choose(app, length);
  await app.chooseBothSensors();
  await app.finishOnboarding(2);

  await app.tab('Profile');
  await press(app, /^Connections/);
  await app.phone.getByRole('switch').first().click();
  await app.button('Continue').click();
  await app.text('No workouts found').waitFor();
  await app.tab('Today');
}

export async function wakeOn(app, date) {
  await app.setClock(`${date}T20:00`);
  await app.tab('Today');
}

/** The coach says one thing at a time, so this answers whatever comes before a card. */
export async function readOnTo(app, testId) {
  const card = app.phone.getByTestId(testId);
  const answer = app.phone
    .getByTestId(/plan-change|make-up-offer|readiness-alert/)
    .getByRole('button', { name: /^(Got it|No, thanks)$/ });
  await expect(async () => {
    if ((await answer.isVisible()) && (await card.isHidden()))
      await answer.click({ timeout: 1000 });
    await expect(card).toBeVisible({ timeout: 1000 });
  }).toPass();
  return card;
}

export const prescribed = async (app, isWanted) =>
  sortBy(await app.sessions(), ['date']).filter(isWanted);

/** The watch saves `[{date, sport, durationS}]` to the health store; those of one day in order. */
export async function record(app, workouts) {
  const entries = workouts.map(({ date, sport, durationS }, index) => {
    const earlier = workouts.slice(0, index).filter(other => other.date === date).length;
    const startAt = `${date}T0${5 + earlier}:00:00.000Z`;
    const { workout } = healthEntry({ sport, startAt, durationS, speedMps: SPEEDS_MPS[sport] });
    return { workout };
  });
  const count = (await app.records('source')).length + entries.length;
  await app.phone.page().evaluate(added => window.tercet.services.health.add(...added), entries);
  await expect.poll(async () => (await app.records('source')).length).toBe(count);
}

/** Does what was prescribed from one date up to another, and opens the app on that one. */
export async function train(app, from, until, { share = 1, but } = {}) {
  const sessions = await prescribed(app, ({ date }) => from <= date && date < until);
  const workouts = sessions.flatMap(session =>
    sportsOfSession(session)
      .filter(sport => sport !== but)
      .map(sport => ({
        date: session.date,
        sport,
        durationS: Math.round(share * sportSeconds(session, sport)),
      })),
  );
  await record(app, workouts);
  await wakeOn(app, until);
}

export async function addTuneUp(app, { distance, name, date }) {
  await app.phone.getByTestId('race-countdown').click();
  await press(app, /^Tune-up races/);
  await app.button('Add a race').click();
  await choose(app, distance);
  await field(app, 'Name').fill(name);
  await app.phone.getByLabel('Date of the race').fill(date);
  await app.button('Preview').click();
  await app.button('Add to my plan').click();
  await app.button(`Remove ${name}`).waitFor();
  await app.tab('Today');
}

/** Races, with the minutes of each leg by sport, and opens the app on the day after. */
export async function race(app, date, minutes) {
  await expect(app.phone.getByRole('heading', { name: 'Race day' })).toBeVisible();
  const legs = Object.entries(minutes).map(([sport, min]) => ({
    date,
    sport,
    durationS: 60 * min,
  }));
  await record(app, legs);
  await wakeOn(app, addDays(date, 1));
}
