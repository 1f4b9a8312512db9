import fc from 'fast-check';
import { ACTIVITY_SPORTS, MILE_M, Refusal, recordSchemas } from '../model/index.js';
import { manualRecords, readTypedEntry } from './index.js';

const TODAY = '2027-01-05';
const METRE = { name: 'm', metres: 1 };

const read = (typed, distanceUnit = { name: 'km', metres: 1000 }) =>
  readTypedEntry(
    { sport: 'bike', date: TODAY, durationS: '45', ...typed },
    { today: TODAY, distanceUnit, elevationUnit: METRE },
  );

test.each([
  ['durationS', '1 min', 60],
  ['durationS', '15', 900],
  ['durationS', '2', 7200],
  ['durationS', '1:30', 5400],
  ['durationS', '24:00:00', 86400],
  ['distanceM', '7,5', 7500],
  ['distanceM', '42.195 km', 42195],
  ['distanceM', '0', 0],
  ['distanceM', ' ', null],
  ['elevationM', '1.200', 1200],
  ['calories', '1,500', 1500],
  ['avgHr', '30', 30],
  ['avgHr', '230 bpm', 230],
])('%s typed as “%s” is %s', (field, text, value) => {
  const { entry, refusals } = read({ [field]: text });
  expect(refusals).toEqual({});
  expect(entry[field]).toBe(value);
});

test.each([
  ['durationS', '', 'notATime'],
  ['durationS', '59 s', 'entryDuration'],
  ['durationS', '24:00:01', 'entryDuration'],
  ['distanceM', '-1', 'numberOutOfRange'],
  ['distanceM', '5 mi', 'notANumber'],
  ['avgHr', '29', 'numberOutOfRange'],
  ['avgHr', '231', 'numberOutOfRange'],
  ['date', '2027-01-06', 'entryInFuture'],
])('%s typed as “%s” is refused', (field, text, code) => {
  expect(read({ [field]: text }).refusals).toEqual({ [field]: expect.objectContaining({ code }) });
});

test('distance is typed in the athlete’s unit for that sport', () => {
  const miles = read({ distanceM: '3.1' }, { name: 'mi', metres: MILE_M });
  expect(miles.entry.distanceM).toBeCloseTo(4989, 0);
  expect(read({ sport: 'swim', distanceM: '1,500' }, METRE).entry.distanceM).toBe(1500);
});

test('what was typed for another sport is left out', () => {
  const { entry, refusals } = read({ sport: 'strength', distanceM: '40', avgPowerW: 'lots' });
  expect(refusals).toEqual({});
  expect(entry).not.toHaveProperty('distanceM');
});

test('whatever is typed in a field is refused there, or gives records that can be stored', () => {
  const fields = ['durationS', 'distanceM', 'elevationM', 'avgHr', 'avgPowerW', 'calories'];
  const typing = fc.string({ unit: fc.constantFrom(...'00123456789.,:- hkms'), maxLength: 7 });
  fc.assert(
    fc.property(
      fc.constantFrom(...ACTIVITY_SPORTS),
      fc.constantFrom(...fields),
      fc.oneof(typing, fc.string({ unit: 'binary' })),
      (sport, field, text) => {
        const { entry, refusals } = read({ sport, [field]: text });
        if (refusals[field] instanceof Refusal) return;
        const { source, detail } = manualRecords(entry, { externalId: 'a' });
        expect(refusals).toEqual({});
        expect(recordSchemas.source.safeParse(source).error).toBeUndefined();
        expect(recordSchemas.sourceDetail.safeParse(detail).error).toBeUndefined();
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
