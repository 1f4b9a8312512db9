import { addDays, personalRecords } from '@tercet/core';
import fc from 'fast-check';
import { aDetail, aSource, selectActivities, stateWith } from '../../../../test/support/sources.js';
import { selectPersonalRecords } from './index.js';

const rarely = arbitrary =>
  fc.oneof({ weight: 12, arbitrary: fc.constant(null) }, { weight: 1, arbitrary });

const workout = fc.record({
  source: fc.record({
    provider: fc.constantFrom('strava', 'health', 'file'),
    sport: fc.constantFrom('run', 'bike', 'swim', 'other'),
    localDate: fc.constantFrom(0, 1, 10, 17).map(days => addDays('2027-01-03', days)),
    at: fc.constantFrom('00:01:00', '23:58:00'),
    durationS: fc.constantFrom(3000, 3200, 3500),
    distanceM: fc.constantFrom(undefined, 0, 400, 5000, 10_000, 12_000, 60_000),
  }),
  bests: rarely(
    fc.record({
      fastest5k: fc.integer({ min: 700, max: 1800 }),
      best20minPower: fc.integer({ min: 150, max: 700 }),
    }),
  ),
  decision: rarely(fc.constantFrom('sport', 'deleted', 'sameAs')),
});

test('skipping the weeks without a record gives the records of the whole history', () => {
  const property = fc.property(fc.array(workout, { minLength: 10, maxLength: 30 }), drawn => {
    const ids = drawn.map(({ source }, index) => `${source.provider}:${index}`);
    const each = recordOf => drawn.flatMap((item, index) => recordOf(item, ids[index]) ?? []);
    const decided = { sport: 'run', deleted: true, sameAs: [ids[0]] };
    const state = stateWith({
      source: each(({ source }, id) => aSource(id, source)),
      sourceDetail: each(({ bests }, id) => bests && aDetail(id, { bests })),
      sourceDecision: each(({ decision }, id) => decision && { id, [decision]: decided[decision] }),
    });
    expect(selectPersonalRecords(state)).toEqual(personalRecords(selectActivities(state)));
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});
