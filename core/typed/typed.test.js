import fc from 'fast-check';
import { Refusal } from '../model/Refusal.js';
import { parseDuration, parseNumber } from './index.js';

describe('parseNumber', () => {
  test.each([
    ['7,5', {}, 7.5],
    [' 7.5 KM ', { unit: 'km' }, 7.5],
    ['1 500', {}, 1500],
    ['1’500 m', { unit: 'm' }, 1500],
    ['1,234.5', {}, 1234.5],
    ['1.234,5', {}, 1234.5],
    ['0,750', {}, 0.75],
    ['21.097', { max: 1000 }, 21.097],
    ['1.500', { min: 10 }, 1500],
    ['２５０', {}, 250],
  ])('reads %j', (text, options, value) => {
    expect(parseNumber(text, options)).toBe(value);
  });

  test.each([
    ['1,500', {}, 'ambiguousNumber'],
    ['5 mi', { unit: 'km' }, 'notANumber'],
    ['', {}, 'notANumber'],
    ['1e3', {}, 'notANumber'],
    ['7 5', {}, 'notANumber'],
    ["21'1", {}, 'notANumber'],
    ['-3', {}, 'numberOutOfRange'],
  ])('refuses %j', (text, options, code) => {
    expect(() => parseNumber(text, options)).toThrow(code);
  });
});

describe('parseDuration', () => {
  test.each(['6:00', '6.00', '6,00', '6 00', '360', '6', '6 min', "6'00", '0:06:00', '5:59.8'])(
    'reads %j as a six-minute swim',
    text => expect(parseDuration(text, { typicalS: 420 })).toBe(360),
  );

  test.each(['1:30', '1h30', '90', '1,5 h', '1.5', '1 Std 30 Min', '1:30:00'])(
    'reads %j as a ninety-minute ride',
    text => expect(parseDuration(text, { typicalS: 3600 })).toBe(5400),
  );

  test.each([
    ['1:30 h', 5400],
    ['1:30 Std.', 5400],
    ['1:30:15 h', 5415],
    ['8:00 min', 480],
    ['8.00 h', 28800],
    ['1,75 h', 6300],
    ['1 Std. 30 Min.', 5400],
    ['1 hr, 30 min', 5400],
    ['1 hour and 30 minutes', 5400],
    ['1 heure et 30 minutes', 5400],
    ['1 Stunde und 30 Sekunden', 3630],
    ['6‘30“', 390],
    ['6´30', 390],
    ['6\'30"45', 390],
    ['1:05:30.4', 3930],
  ])('reads %j as %i seconds', (text, seconds) => {
    expect(parseDuration(text, { typicalS: 3600 })).toBe(seconds);
  });

  test.each([
    ['530', 333],
    ['330', 4 * 3600],
    ['1130', 12 * 3600],
  ])('asks about %j, which is likelier a clock without its colon', (text, typicalS) => {
    expect(() => parseDuration(text, { typicalS })).toThrow('ambiguousTime');
  });

  test.each([
    ['8:00', 'ambiguousTime'],
    ['1.30 h', 'decimalOrClock'],
    ['1,25 Std', 'decimalOrClock'],
    ['24,30 min', 'decimalOrClock'],
    ['6:75', 'notATime'],
    ['soon', 'notATime'],
    [' ', 'notATime'],
  ])('refuses %j', (text, code) => {
    expect(() => parseDuration(text, { typicalS: 3600 })).toThrow(code);
  });
});

test('any text gives a finite number or a refusal', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0123456789.,: hmins-\'"e') });
  const outcome = parse => {
    try {
      return Number.isFinite(parse());
    } catch (error) {
      return error instanceof Refusal;
    }
  };
  fc.assert(
    fc.property(fc.oneof(typing, fc.string({ unit: 'binary' })), text => {
      expect(outcome(() => parseNumber(text))).toBe(true);
      expect(outcome(() => parseDuration(text, { typicalS: 600 }))).toBe(true);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
