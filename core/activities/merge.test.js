import { activitiesOf, aDetail, aSource } from '../../test/support/sources.js';

const merged = (source, sourceDetail) => activitiesOf({ source, sourceDetail });

test('each field comes from the first source that has it: Strava, health, file, manual', () => {
  const activities = merged(
    [
      aSource('manual:a', { distanceM: 9000, elevationM: 1, avgHr: 120, avgPowerW: 180 }),
      aSource('file:a', { distanceM: 9900, elevationM: 80, avgHr: 149 }),
      aSource('health:a', { distanceM: 10100, elevationM: 0, avgHr: 151 }),
      aSource('strava:a', { distanceM: 10000, durationS: 3500, name: 'Hills' }),
    ],
    [aDetail('strava:a', { calories: null }), aDetail('file:a', { calories: 700 })],
  );
  expect(activities).toMatchObject([
    {
      id: 'strava:a',
      name: 'Hills',
      durationS: 3500,
      distanceM: 10000,
      avgHr: 151,
      elevationM: 80,
      calories: 700,
      avgPowerW: 180,
      isManual: false,
    },
  ]);
});

test.each([
  [true, 'strava:a'],
  [false, 'health:a'],
])('when Strava having a curve is %s, the curve is that of %s', (hasCurve, curveSourceId) => {
  const sources = [aSource('health:a'), aSource('strava:a')];
  const details = [aDetail('health:a'), aDetail('strava:a', { hasCurve })];
  expect(merged(sources, details)).toMatchObject([{ curveSourceId }]);
});

test('a hidden start gives way to the time of day that a twin knows', () => {
  const hidden = aSource('strava:a', { at: '00:00:01', startHidden: true });
  expect(merged([hidden, aSource('health:a', { at: '17:30:00' })])).toMatchObject([
    { id: 'strava:a', startAt: '2027-01-05T17:30:00.000Z', startHidden: false },
  ]);
});

test('activities come newest first', () => {
  const activities = merged([
    aSource('strava:morning'),
    aSource('strava:tomorrow', { localDate: '2027-01-06' }),
    aSource('strava:evening', { at: '19:00:00' }),
  ]);
  expect(activities.map(each => each.sources[0].externalId)).toEqual([
    'tomorrow',
    'evening',
    'morning',
  ]);
});
