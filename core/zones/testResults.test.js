import {
  checkTest,
  knownThresholdTest,
  missingResults,
  recordedResults,
  thresholdsOn,
  zoneSets,
} from './index.js';

const TODAY = '2027-01-07';
const known = (name, threshold, date = TODAY) => knownThresholdTest(name, threshold, date);

test.each([
  ['power', [40, 279, 570]],
  ['hr', [100, 172, 210]],
  ['bikeHr', [100, 164, 210]],
  ['pace', [1000 / 720, 1000 / 270, 1000 / 150]],
  ['swim', [100 / 290, 100 / 105, 100 / 50]],
])('a known %s threshold is kept as given, within its limits', (name, thresholds) => {
  for (const threshold of thresholds) {
    const result = known(name, threshold);
    expect(() => checkTest(result, TODAY)).not.toThrow();
    expect(zoneSets(thresholdsOn([result], TODAY))[name].anchor).toBeCloseTo(threshold, 9);
  }
  expect(() => known(name, thresholds[2] * 1.01)).toThrow('zoneBoundRange');
});

test('riding and running each use their own heart rate, else the other’s', () => {
  const pulses = (...tests) => {
    const { lthrBpm, bikeLthrBpm } = thresholdsOn(tests, TODAY);
    return [lthrBpm, bikeLthrBpm];
  };
  const withoutSport = { type: 'lthr', date: '2026-06-01', values: { avgHr: 168 } };
  expect(pulses(known('hr', 172), known('bikeHr', 164))).toEqual([172, 164]);
  expect(pulses(known('bikeHr', 164))).toEqual([164, 164]);
  expect(pulses(withoutSport, known('bikeHr', 160))).toEqual([168, 160]);
});

test('a test asks for each result that the equipment gives, until it is entered', () => {
  const run = { test: 'threshold_pace', sport: 'run', date: TODAY };
  const ride = { test: 'ftp20', sport: 'bike', date: TODAY };
  const both = { powerMeter: true, heartRate: true };
  expect(missingResults(run, [known('pace', 4, '2026-12-01')], both)).toEqual(['pace', 'hr']);
  expect(missingResults(run, [known('hr', 172)], both)).toEqual(['pace']);
  expect(missingResults(ride, [known('hr', 172), known('power', 250)], both)).toEqual(['bikeHr']);
  expect(missingResults(run, [known('pace', 4)], { heartRate: false })).toEqual([]);
});

describe('a test’s recording', () => {
  const minutesAt = (...stretches) =>
    stretches.flatMap(([count, figure]) => Array(count).fill(figure));
  const run = {
    test: 'threshold_pace',
    sport: 'run',
    blocks: [{ durationS: 600 }, { allOut: true, durationS: 1800 }],
  };

  test('gives the pace of its best 30 minutes and the pulse of their last 20', () => {
    const recording = {
      stepS: 60,
      speedMps: minutesAt([17, 2.5], [2, null], [30, 4], [10, 2.5]),
      hr: minutesAt([19, 130], [10, 160], [20, 172], [10, 140]),
    };
    expect(recordedResults(run, recording)).toEqual({
      pace: { paceSPerKm: 250 },
      hr: { avgHr: 172 },
    });
  });

  test('gives nothing where the test was broken off', () => {
    expect(recordedResults(run, { stepS: 60, speedMps: minutesAt([25, 4]) })).toEqual({});
  });

  test('gives a swim’s fastest 400 and 200, not the warm-up’s', () => {
    const laps = [
      [400, 480],
      [400, 360],
      [200, 165],
      [200, 250],
    ].map(([distanceM, durationS]) => ({ distanceM, durationS }));
    expect(recordedResults({ test: 'css' }, { laps }, 1)).toEqual({
      swim: { t400: 360, t200: 165 },
    });
  });
});
