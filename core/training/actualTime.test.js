import { parseActualTime } from './actualTime.js';

const session = { plannedDurationS: 3600 };

test.each([
  ['75', 4500],
  [' 5 ', 300],
  ['42,5', 2550],
  ['1:15', 4500],
  ['1.15', 4500],
  ['1h15', 4500],
  ['45:30', 2730],
])('“%s” is %i seconds', (typed, durationS) => {
  expect(parseActualTime(typed, session)).toBe(durationS);
});

test.each([
  ['', 'notATime'],
  ['-5', 'notATime'],
  ['0', 'actualTimeOutOfRange'],
  ['1441', 'actualTimeOutOfRange'],
])('“%s” is refused as %s', (typed, code) => {
  expect(() => parseActualTime(typed, session)).toThrow(code);
});
