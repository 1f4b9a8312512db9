import { recordSchemas } from '../model/index.js';
import { manualRecords, startClockOf } from './index.js';

const TODAY = '2027-01-05';
const entry = { sport: 'run', date: TODAY, durationS: 1800 };

test('an entry becomes records that can be stored', () => {
  const typed = { ...entry, distanceM: 4988.97, avgHr: 150.4, avgPowerW: 300, calories: 400 };
  const { source, detail } = manualRecords(typed, { externalId: 'a' });
  expect(recordSchemas.source.parse(source)).toMatchObject({
    id: 'manual:a',
    localDate: TODAY,
    startHidden: true,
    distanceM: 4989,
    avgHr: 150,
    avgPowerW: null,
  });
  expect(recordSchemas.sourceDetail.parse(detail).calories).toBe(400);
});

test('an edit keeps a start from another time zone, unless it changes the time', () => {
  const tokyo = {
    externalId: 'a',
    startAt: '2027-01-04T22:00:00.000Z',
    localDate: TODAY,
    utcOffsetS: 32400,
  };
  const editedTo = time => manualRecords({ ...entry, time }, tokyo).source;
  expect(editedTo('07:00').startAt).toBe(tokyo.startAt);
  expect(startClockOf(editedTo('18:15'))).toBe('18:15');
});

test('a start is shown on the clock where it happened', () => {
  expect(startClockOf({ startAt: '2027-01-06T02:30:00Z', utcOffsetS: -25200 })).toBe('19:30');
});
