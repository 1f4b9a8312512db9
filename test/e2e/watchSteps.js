import { healthEntry } from '../imports/healthSamples.js';
import { aGoal } from '../support/goals.js';
import { expect } from './fixtures.js';

/** An athlete on Today, with a plan for a goal and the health store switched on. */
export async function startWithWatch(app, goal) {
  await app.signIn({ goal: aGoal(goal) });
  await app.show('Profile', 'Connections');
  await app.phone.getByRole('switch', { name: 'Apple Health' }).click();
  await app.button('Continue').click();
  await app.text('No workouts found').waitFor();
  await app.tab('Today');
}

/** The watch saves workouts, each `[sport, start, durationS, distanceM]`, with its start in UTC. */
export async function watchSaves(app, ...workouts) {
  const entries = workouts.map(([sport, start, durationS, distanceM]) =>
    healthEntry({ sport, startAt: `${start}.000Z`, durationS, speedMps: distanceM / durationS }),
  );
  const count = (await app.records('source')).length + entries.length;
  await app.phone.page().evaluate(added => window.tercet.services.health.add(...added), entries);
  await expect.poll(() => app.records('source')).toHaveLength(count);
}
