import { recordSchemas } from '../model/index.js';
import { manualEntryRefusals, manualRecords, startClockOf } from './index.js';

const TODAY = '2027-01-05';
const entry = { sport: 'run', date: TODAY, durationS: 1800 };
const faults = fields =>
  manualEntryRefusals({ ...entry, ...fields }, TODAY).map(refusal => refusal.values.field);

test.each([
  ['durationS', [60, 86400], [59, 86401, null, NaN]],
  ['distanceM', [0, null, 42195], [-1, 1e7]],
  ['avgHr', [30, 230, null], [29, 231, 0]],
  ['date', [TODAY, '2016-02-29'], ['2027-01-06']],
])('%s has limits', (field, allowed, refused) => {
  allowed.forEach(value => expect(faults({ [field]: value })).toEqual([]));
  refused.forEach(value => expect(faults({ [field]: value })).toEqual([field]));
});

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
  const tokyo = { externalId: 'a', startAt: '2027-01-04T22:00:00.000Z', localDate: TODAY, utcOffsetS: 32400 };
  const editedTo = time => manualRecords({ ...entry, time }, tokyo).source;
  expect(editedTo('07:00').startAt).toBe(tokyo.startAt);
  expect(startClockOf(editedTo('18:15'))).toBe('18:15');
});

test('a start is shown on the clock where it happened', () => {
  expect(startClockOf({ startAt: '2027-01-06T02:30:00Z', utcOffsetS: -25200 })).toBe('19:30');
});
