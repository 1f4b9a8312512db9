import { parseSet, rounds } from './notation.js';

test.each([
  ['4x5min Z4 r90s', { repeat: 4, durationS: 300, zone: 'Z4', recoveryS: 90, byFeel: false }],
  ['8x50 Z1 r15s catchUp', { repeat: 8, distance: 50, label: 'catchUp', byFeel: true }],
  ['*x200 Z2 r20s pull', { fills: true, distance: 200, byFeel: false }],
  ['25% RP', { repeat: 1, share: 0.25, racePace: true }],
  ['20min MAX', { durationS: 1200, zone: 'Z4', allOut: true }],
])('reads %s', (text, effort) => expect(parseSet(text)).toMatchObject([effort]));

test('rounds repeat several efforts in order', () => {
  expect(parseSet(rounds(2, '2min Z4, 1min Z5')).map(({ zone }) => zone)).toEqual([
    'Z4',
    'Z5',
    'Z4',
    'Z5',
  ]);
});

test('a slip in the library names the effort at fault', () => {
  expect(() => parseSet('5min Z2, 4x5 min Z4')).toThrow('"4x5 min Z4"');
});
