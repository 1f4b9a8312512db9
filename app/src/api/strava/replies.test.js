import { recordSchemas, recordingRecords, summariseRecording } from '@tercet/core';
import fc from 'fast-check';
import { readActivity, readRecording } from './replies.js';

const RIDE = {
  id: 7,
  name: 'Commute',
  device_name: 'Acme Head Unit',
  sport_type: 'GravelRide',
  start_date: '2027-01-06T02:30:00Z',
  start_date_local: '2027-01-05T19:30:00Z',
  moving_time: 3000,
  elapsed_time: 3300,
  distance: 25000.04,
  total_elevation_gain: 0,
  average_heartrate: 140.6,
  average_watts: 180.2,
  device_watts: true,
};
const sourceWith = changes => readActivity({ ...RIDE, ...changes }, '1')?.source;

test("the local start's Z is false", () => {
  expect(sourceWith({})).toMatchObject({
    startAt: '2027-01-06T02:30:00.000Z',
    localDate: '2027-01-05',
    utcOffsetS: -7 * 3600,
  });
});

test.each([
  [{}, { sport: 'bike', distanceM: 25000, elevationM: null, avgHr: 141, avgPowerW: 180 }],
  [{ device_watts: false }, { avgPowerW: null }],
  [{ sport_type: 'TrailRun' }, { sport: 'run', avgPowerW: null }],
  [{ sport_type: 'EBikeRide' }, { sport: 'other', avgPowerW: null }],
  [{ sport_type: 'constructor' }, { sport: 'other' }],
  [{ id: 2 ** 60, id_str: '1152921504606846977' }, { id: 'strava:1152921504606846977' }],
  [{ start_date_local: '2027-01-05T00:00:01Z' }, { startHidden: true }],
  [
    { average_watts: 65535, average_heartrate: 255 },
    { avgPowerW: null, avgHr: null },
  ],
  [{ moving_time: 0 }, { durationS: 3300 }],
  [{ name: ` a\n${'🚴'.repeat(300)}` }, { name: `a ${'🚴'.repeat(98)}` }],
])('%j', (changes, expected) => {
  expect(sourceWith(changes)).toMatchObject(expected);
});

test.each([
  { moving_time: 0, elapsed_time: 0 },
  { moving_time: 2 ** 32 },
  { start_date_local: '0001-01-01T00:00:00Z' },
])('%j is no workout', changes => {
  expect(sourceWith(changes)).toBeUndefined();
});

test('streams read the same keyed or listed, and estimated watts are left out', () => {
  const [time, watts] = [{ data: [0, 1] }, { data: [200, null] }];
  const recording = { timeS: [0, 1], powerW: [200, null] };
  const listed = [
    { type: 'time', ...time },
    { type: 'watts', ...watts },
  ];
  expect(readRecording({ time, watts }, { avgPowerW: 200 })).toEqual(recording);
  expect(readRecording(listed, { avgPowerW: 200 })).toEqual(recording);
  expect(readRecording(listed, {})).toEqual({ timeS: [0, 1] });
});

test('any damaged activity gives a valid source or none', () => {
  const damage = fc.dictionary(fc.constantFrom(...Object.keys(RIDE)), fc.jsonValue(), {
    maxKeys: 2,
  });
  fc.assert(
    fc.property(damage, changes => {
      const source = sourceWith(changes);
      expect(source && recordSchemas.source.safeParse(source).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('any damaged streams give a valid curve and best efforts', () => {
  const data = fc.array(fc.oneof(fc.nat(9000), fc.double(), fc.jsonValue({ maxDepth: 1 })));
  const stream = fc.record({ data });
  const streams = fc.record({
    time: stream,
    distance: stream,
    velocity_smooth: stream,
    watts: stream,
    heartrate: stream,
    altitude: stream,
  });
  fc.assert(
    fc.property(
      fc.oneof(streams, fc.jsonValue()),
      fc.constantFrom('bike', 'run'),
      (reply, sport) => {
        const summary = summariseRecording({ sport, ...readRecording(reply, { avgPowerW: 1 }) });
        const { curve, detail } = recordingRecords('a', summary);
        expect(recordSchemas.sourceCurve.optional().safeParse(curve).error).toBeUndefined();
        expect(recordSchemas.sourceDetail.safeParse(detail).error).toBeUndefined();
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
