import { activitiesOf, aDetail, aSource, anActivity } from '../../test/support/sources.js';
import { MILE_M } from '../model/vocabulary.js';
import { personalRecords } from './index.js';

describe('an activity’s bests', () => {
  test.each([
    [
      'are scaled from 2% above the distance',
      { distanceM: 5100, durationS: 1530 },
      { fastest5k: 1500 },
    ],
    ['count the pauses', { distanceM: 5000, durationS: 1400, elapsedS: 1600 }, { fastest5k: 1600 }],
    ['need the whole distance', { distanceM: 4950, durationS: 1500 }, {}],
    ['take 3.1 mi for 5 km', { distanceM: 3.1 * MILE_M, durationS: 1500 }, { fastest5k: 1500 }],
    [
      'take 6.2 mi for 10 km',
      { distanceM: 6.2 * MILE_M, durationS: 3000 },
      { fastest5k: 1503, fastest10k: 3000 },
    ],
    [
      'hold the 5 km that a 10 km proves',
      { distanceM: 10000, durationS: 2520 },
      { fastest5k: 1260, fastest10k: 2520 },
    ],
    ['take no 5 km from an impossible 10 km', { distanceM: 10000, durationS: 1530 }, {}],
    ['leave out a swim of several sets', { sport: 'swim', distanceM: 1500, durationS: 1800 }, {}],
    ['leave out an impossible run', { distanceM: 10000, durationS: 900 }, {}],
    ['hold a swim', { sport: 'swim', distanceM: 400, durationS: 420 }, { fastest400swim: 420 }],
    ['hold a ride’s length', { sport: 'bike', distanceM: 30000 }, { longestRide: 30000 }],
    ['leave out the drive home', { sport: 'bike', distanceM: 95000 }, {}],
    ['leave out other sports', { sport: 'other', distanceM: 5000 }, {}],
    ['ignore the totals of a recording', { distanceM: 5100, durationS: 1530, bests: {} }, {}],
  ])('%s', (_, fields, bests) => {
    expect(anActivity('manual:a', fields).bests).toEqual(bests);
  });

  test('come from any of its sources', () => {
    const [{ bests }] = activitiesOf({
      source: [aSource('strava:a'), aSource('file:a')],
      sourceDetail: [
        aDetail('strava:a', { bests: { fastest5k: 1500 } }),
        aDetail('file:a', { bests: { fastest5k: 1504, fastest10k: 3100 } }),
      ],
    });
    expect(bests).toEqual({ fastest5k: 1500, fastest10k: 3100 });
  });
});

test('a record names its activity and each time that it fell; equalling it is not enough', () => {
  const runs = [1600, 1650, 1550, 1550].map((fastest5k, day) =>
    anActivity(`strava:${day}`, { localDate: `2027-01-0${day + 1}`, bests: { fastest5k } }),
  );
  const rides = [210, 240].map((best20minPower, day) =>
    anActivity(`file:${day}`, {
      sport: 'bike',
      localDate: `2027-02-0${day + 1}`,
      bests: { best20minPower },
    }),
  );
  expect(personalRecords([...runs, ...rides].reverse())).toMatchObject([
    {
      metric: 'fastest5k',
      value: 1550,
      activityId: 'strava:2',
      history: [{ value: 1600 }, { value: 1550 }],
    },
    { metric: 'best20minPower', sport: 'bike', value: 240, localDate: '2027-02-02' },
  ]);
});
