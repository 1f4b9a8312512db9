import { mapValues } from 'es-toolkit';
import { anActivity } from '../../test/support/sources.js';
import { againstForecast, readResult, recordedResult } from './result.js';

const OLYMPIC = { type: 'olympic', date: '2027-05-02' };
const TEN_K = { type: 'run', raceDistanceM: 10_000, date: '2027-03-07' };

const recorded = (sport, at, durationS, distanceM, fields) =>
  anActivity(`health:${sport}${at}`, { sport, at, durationS, distanceM, ...fields });
const LEGS = [
  recorded('swim', '08:00:00', 1680, 1620),
  recorded('bike', '08:31:10', 4400, 39_400, { elapsedS: 4500 }),
  recorded('run', '09:48:00', 3000, 10_050),
];

describe('the day’s recordings', () => {
  test('give legs by the clock, transitions and the finish, and leave out the warm-up', () => {
    const warmUp = [recorded('run', '07:10:00', 600, 1800), recorded('swim', '07:45:00', 300, 250)];
    expect(recordedResult(OLYMPIC, [...warmUp, ...LEGS])).toEqual({
      finishS: 9480,
      partsS: { swim: 1680, t1: 190, bike: 4500, t2: 110, run: 3000 },
    });
  });

  test('give no finish where the run was abandoned or the swim not recorded', () => {
    const abandoned = recorded('run', '09:48:00', 900, 3000);
    expect(recordedResult(OLYMPIC, [...LEGS.slice(0, 2), abandoned]).finishS).toBeUndefined();
    expect(recordedResult(OLYMPIC, LEGS.slice(1))).toEqual({
      partsS: { bike: 4500, t2: 110, run: 3000 },
    });
  });

  test('give a run race its one time', () =>
    expect(recordedResult(TEN_K, LEGS)).toEqual({ finishS: 3000, partsS: {} }));
});

describe('a typed result', () => {
  const PARTS = { swim: '28:00', t1: '3:10', bike: '1:15', t2: '1:50', run: '50 min' };
  const codesOf = (...typed) => mapValues(readResult(...typed).refusals, ({ code }) => code);

  test.each([
    [TEN_K, '47:30', 2850],
    [TEN_K, '1:02', 3720],
    [OLYMPIC, '2:38', 9480],
    [OLYMPIC, '2h38m05', 9485],
  ])('is read by the length of its race', (race, finish, finishS) =>
    expect(readResult(race, { finish }).result).toEqual({ finishS, partsS: {} }),
  );

  test('works out the one time that was left blank', () => {
    expect(readResult(OLYMPIC, PARTS).result.finishS).toBe(9480);
    expect(readResult(OLYMPIC, { ...PARTS, finish: '2:38:20', t1: ' ' }).result.partsS.t1).toBe(
      210,
    );
  });

  test('is refused beside the field at fault', () => {
    expect(codesOf(OLYMPIC, { ...PARTS, finish: '2:40:00' })).toEqual({ finish: 'resultParts' });
    expect(codesOf(OLYMPIC, { bike: '1:15', finish: '1:10:00' })).toEqual({
      finish: 'resultParts',
    });
    expect(codesOf(OLYMPIC, { swim: '28:00' })).toEqual({ finish: 'resultLacksFinish' });
    expect(codesOf(OLYMPIC, { swim: 'fast', run: '5 min' })).toEqual({
      swim: 'notATime',
      run: 'impossibleResult',
    });
  });
});

test.each([
  [8700, 'faster', 300],
  [8980, 'within', 0],
  [9720, 'slower', 120],
])('a finish in %i s is %s', (finishS, verdict, gapS) =>
  expect(againstForecast(finishS, { fastS: 9000, slowS: 9600 })).toEqual({ verdict, gapS }),
);
