import { summariseRecording } from '@tercet/core';
import { abilityAt } from '../../dev/athletes/ability.js';
import { perform } from '../../dev/athletes/effort.js';
import { createRandom } from '../../dev/athletes/random.js';

const RIDE = { sport: 'bike', blocks: [{ repeat: 9, durationS: 600, zone: 'Z2' }] };

/** What is stored of a 90-minute ride with every sensor. */
export const { curve: FULL_CURVE } = summariseRecording({
  sport: 'bike',
  ...perform(RIDE, abilityAt(0), createRandom(1), 5).recording,
});
