import { Refusal, thresholdOfTest } from '@tercet/core';
import fc from 'fast-check';
import { createI18n } from '../i18n/createI18n.js';
import { createFormat } from './createFormat.js';
import { zoneFigure } from './zoneFigures.js';
import { boundFields, readBounds, readKnownNumbers, readTest, testFields } from './zoneInput.js';

const TODAY = '2027-01-07';
const [metric, imperial] = ['metric', 'imperial'].map(units =>
  createFormat(createI18n(), units, 'en'),
);

const read = (type, texts, { given = {}, format = metric } = {}) =>
  readTest({ type, date: TODAY, given, texts, fields: testFields(format, type, given) }, TODAY);

test.each([
  ['6:00', '2:45'],
  ['6.00', '2.45'],
  ['6,00', '2,45'],
  ['360', '165'],
  [' 6 min ', '2’45'],
  ['0:06:00', '165s'],
])('a swim test typed as %s and %s', (t400, t200) => {
  expect(read('css', { t400, t200 }).result.values).toEqual({ t400: 360, t200: 165 });
});

test('a figure may carry its own unit, and no other', () => {
  expect(read('ftp20', { avgPower20: '250 w' }).result.values).toEqual({ avgPower20: 250 });
  expect(read('threshold_pace', { paceSPerKm: '5:00 / km' }).result.values.paceSPerKm).toBeCloseTo(
    300,
  );
  expect(
    read('threshold_pace', { paceSPerKm: '5:00 min/km' }).result.values.paceSPerKm,
  ).toBeCloseTo(300);
  expect(read('threshold_pace', { paceSPerKm: '8:00/mi' }).refusals.paceSPerKm.code).toBe(
    'notATime',
  );
});

test('a pace typed for the mile is shown again as typed', () => {
  const { result } = read('threshold_pace', { paceSPerKm: '8:00' }, { format: imperial });
  const shown = format => zoneFigure(format, 'pace', thresholdOfTest(result)).value;
  expect([imperial, metric].map(shown)).toEqual(['8:00', '4:58']);
});

test("a race's distance tells minutes from hours", () => {
  const timeOver = (distanceM, durationS) =>
    read('threshold_pace', { durationS }, { given: { distanceM } }).result.values.durationS;
  expect([timeOver(5000, '24:30'), timeOver(10000, '1:05'), timeOver(10000, '48')]).toEqual([
    1470, 3900, 2880,
  ]);
});

test('pace bounds must get faster', () => {
  const fields = boundFields(metric, { kind: 'pace', bounds: [2.5, 2.8, 3, 3.2, 3.5] });
  expect(readBounds('pace', fields, ['6:40', '6:00', '5:30', '5:00', '4:10']).result).toEqual(
    [400, 360, 330, 300, 250].map(pace => 1000 / pace),
  );
  expect(
    readBounds('pace', fields, ['6:40', '6:00', '6:10', '5:00', '4:10']).refusals[2].code,
  ).toBe('zoneBoundSlower');
});

test('whatever is typed gives a usable threshold or a refusal beside a field', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789012345:.,/ -hmsW'), maxLength: 6 });
  const texts = fc.record({
    avgPower20: typed,
    avgHr: typed,
    paceSPerKm: typed,
    t400: typed,
    t200: typed,
  });
  fc.assert(
    fc.property(fc.constantFrom('ftp20', 'lthr', 'threshold_pace', 'css'), texts, (type, all) => {
      const { result, refusals } = read(type, all);
      const explained = Object.entries(refusals).filter(
        ([field, error]) => field in all && error instanceof Refusal,
      );
      const threshold = result && thresholdOfTest(result);
      expect(result ? threshold > 0 && threshold < 600 : explained.length > 0).toBe(true);
    }),
    { seed: 11, numRuns: 2000 },
  );
});

test('a negative bound is answered with the range that a bound can have', () => {
  const fields = boundFields(metric, { kind: 'power', bounds: [110, 150, 180, 210, 240] });
  const { refusals } = readBounds('power', fields, ['-5', '150', '180', '210', '240']);
  expect(refusals[0].code).toBe('zoneBoundRange');
  expect(refusals[0].values.max).toBeLessThan(2500);
});

test('known numbers are shown again as typed, a swim’s in the unit of the pool', () => {
  const inYardPool = createFormat(createI18n(), 'metric', 'en', true, 'yd');
  const texts = { power: '279', pace: '4:30', swim: '1:35', hr: ' ', bikeHr: '17' };
  const { results, refusals } = readKnownNumbers(inYardPool, texts, TODAY);
  const shown = ['power', 'pace', 'swim'].map((kind, index) =>
    zoneFigure(inYardPool, kind, thresholdOfTest(results[index])).text.replace(/\s/g, ' '),
  );
  expect(shown).toEqual(['279 W', '4:30 /km', '1:35 /100 yd']);
  expect(Object.keys(refusals)).toEqual(['bikeHr']);
});
