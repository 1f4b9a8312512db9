import { addDays, localDateOf } from '@tercet/core';
import dayjs from 'dayjs';
import { abilityAt } from '../athletes/ability.js';
import { perform } from '../athletes/effort.js';
import { asHealthEntry, asStravaActivity } from '../athletes/providerShapes.js';
import { createRandom } from '../athletes/random.js';
import { outing, routine } from '../athletes/routine.js';

const OUTINGS = { swim: 'swim', bike: 'shortRide', run: 'easyRun' };

/** A workout that ended just now. Where both providers get it, their clocks differ by two minutes. */
export const addWorkout =
  (sport, providers) =>
  async (_dispatch, _getState, { clock, health, stravaAuth }) => {
    const random = createRandom(clock.now() % 1e6);
    const { name, ...workout } = outing(OUTINGS[sport], random);
    const effort = perform(workout, abilityAt(0), random);
    const start = dayjs(clock.now()).subtract(effort.durationS, 'second');
    if (providers.includes('strava')) {
      const activity = asStravaActivity(effort, { name, start: start.subtract(2, 'minute') });
      await stravaAuth.control('upload', [activity]);
    }
    if (providers.includes('health')) await health.add(asHealthEntry(effort, { start }));
  };

export const addStravaYear =
  () =>
  (_dispatch, _getState, { clock, stravaAuth }) => {
    const random = createRandom(1);
    const from = addDays(localDateOf(clock.now()), -365);
    const activities = routine({ from, days: 365, count: 300 }, random).map(
      ({ date, name, ...workout }) =>
        asStravaActivity(perform(workout, abilityAt(0), random), {
          name,
          start: dayjs(date).hour(7),
        }),
    );
    return stravaAuth.control('upload', activities);
  };
