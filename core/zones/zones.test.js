import fc from 'fast-check';
import { LEVELS, YARD_M, ZONES } from '../model/vocabulary.js';
import {
  blockTargets,
  checkTest,
  checkZoneBounds,
  thresholdOfTest,
  thresholdsOn,
  zoneOfSpeed,
  zoneSets,
} from './index.js';
import { isPossibleResult } from './protocols.js';

const TODAY = '2027-01-07';
const tested = (type, values, date = TODAY, time = '08:00') => ({
  type,
  values,
  date,
  createdAt: `${TODAY}T${time}:00Z`,
});
const zonesFrom = (tests, custom) => zoneSets(thresholdsOn(tests, TODAY), custom);
const refusal = (code, field) =>
  expect.objectContaining({ code, values: expect.objectContaining({ field }) });

const ALL_TESTED = [
  tested('ftp20', { avgPower20: 250 }),
  tested('lthr', { avgHr: 170 }),
  tested('threshold_pace', { paceSPerKm: 250 }),
  tested('css', { t400: 360, t200: 165 }),
];

describe('zones', () => {
  const zones = zonesFrom(ALL_TESTED);

  test('power zones are shares of 95% of the 20-minute average', () => {
    expect(zones.power).toMatchObject({ anchor: 237.5, estimated: false, custom: false });
    expect(zones.power.bounds.map(Math.round)).toEqual([131, 178, 214, 249, 285]);
  });

  test('heart-rate and pace zones are shares of their thresholds', () => {
    expect(zones.hr.bounds.map(Math.round)).toEqual([145, 151, 160, 170, 180]);
    expect(zones.pace.bounds).toEqual([3.12, 3.52, 3.76, 4.04, 4.44]);
  });

  test('swim zones lie a few seconds for each 100 m around CSS', () => {
    expect(100 / zones.swim.anchor).toBeCloseTo(97.5);
    expect(zones.swim.bounds.map(mps => (100 / mps).toFixed(1))).toEqual([
      '112.5',
      '104.5',
      '100.5',
      '95.5',
      '91.5',
    ]);
  });

  test('a swim test in yards gives a speed in metres', () => {
    const inYards = tested('css', { t400: 360, t200: 165, yards: 1 });
    expect(thresholdOfTest(inYards)).toBeCloseTo(zones.swim.anchor * YARD_M);
  });

  test('a race of an hour is run at threshold, and a shorter one above it', () => {
    const paceAfter = values => 1000 / thresholdOfTest(tested('threshold_pace', values));
    expect(paceAfter({ distanceM: 10000, durationS: 3600 })).toBeCloseTo(360);
    expect(paceAfter({ distanceM: 5000, durationS: 1200 })).toBeCloseTo(255, 0);
  });

  test('speed names a zone in running and swimming only', () => {
    const thresholds = thresholdsOn(ALL_TESTED, TODAY);
    expect([2, 3.2, 3.6, 4, 4.2, 5].map(mps => zoneOfSpeed('run', mps, thresholds))).toEqual(ZONES);
    expect(zoneOfSpeed('swim', thresholds.cssMps, thresholds)).toBe('Z4');
    expect(zoneOfSpeed('bike', 9, thresholds)).toBeNull();
  });

  test("the athlete's own bounds replace the computed ones of their kind", () => {
    const bounds = [120, 135, 150, 165, 180];
    const { hr, power } = zonesFrom([], { hr: { bounds } });
    expect(hr).toMatchObject({ bounds, custom: true, estimated: false });
    expect(power).toMatchObject({ custom: false, estimated: true });
  });

  test.each([
    ['power', [100, 150, 150, 220, 260], 'zoneBoundLower', 2],
    ['pace', [2.5, 3, 3.5, 3.4, 4], 'zoneBoundSlower', 3],
    ['hr', [120, 130, 140, 150, 400], 'zoneBoundRange', 4],
    ['hr', [NaN, 130, 140, 150, 160], 'zoneBoundRange', 0],
  ])('%s bounds %j are refused', (kind, bounds, code, field) => {
    expect(() => checkZoneBounds(kind, bounds)).toThrow(refusal(code, field));
  });
});

describe('thresholds', () => {
  test("are estimated from each sport's level until tested", () => {
    const plan = { level: 'advanced', sportLevels: { swim: 'beginner' } };
    expect(thresholdsOn([tested('lthr', { avgHr: 171 })], TODAY, plan)).toEqual({
      ftpW: 260,
      lthrBpm: 171,
      bikeLthrBpm: 171,
      runSpeedMps: 1000 / 260,
      cssMps: 100 / 150,
      estimated: { power: true, hr: false, pace: true, swim: true },
    });
  });

  test('are those of the date, and the earliest test covers what came before', () => {
    const tests = [
      tested('ftp20', { avgPower20: 300 }, '2027-01-05'),
      tested('ftp20', { avgPower20: 200 }, '2026-11-01'),
    ];
    const dates = ['2020-01-01', '2026-12-01', '2027-01-04', '2027-01-05', '2027-06-01'];
    expect(dates.map(date => thresholdsOn(tests, date).ftpW)).toEqual([190, 190, 190, 285, 285]);
  });

  test('follow the later entry of two for one day', () => {
    const tests = [tested('lthr', { avgHr: 171 }, TODAY, '09:00'), tested('lthr', { avgHr: 117 })];
    expect(thresholdsOn(tests, TODAY).lthrBpm).toBe(171);
    expect(thresholdsOn(tests, '2026-01-01').lthrBpm).toBe(171);
  });
});

describe('test results', () => {
  test.each([
    ['ftp20', { avgPower20: 2500 }, 'testPower', 'avgPower20'],
    ['ftp20', { avgPower20: NaN }, 'testPower', 'avgPower20'],
    ['lthr', { avgHr: 60 }, 'testHeartRate', 'avgHr'],
    ['threshold_pace', { paceSPerKm: 90 }, 'testPace', 'paceSPerKm'],
    ['threshold_pace', { distanceM: 10000, durationS: 1200 }, 'testTime', 'durationS'],
    ['css', { t400: 165, t200: 360 }, 'testTime', 't400'],
    ['css', { t400: 360, t200: 190 }, 'swimTestSlow200', 't200'],
    ['css', { t400: 600, t200: 120 }, 'swimTestFarApart', 't200'],
  ])('%s of %j is refused', (type, values, code, field) => {
    expect(() => checkTest(tested(type, values), TODAY)).toThrow(refusal(code, field));
  });

  test('a test in the future is refused', () => {
    const tomorrow = tested('lthr', { avgHr: 170 }, '2027-01-08');
    expect(() => checkTest(tomorrow, TODAY)).toThrow(refusal('testInFuture', 'date'));
  });

  test('every result that is accepted gives zones that would be accepted too', () => {
    const upTo = max => fc.integer({ min: 0, max });
    const result = (type, shape) => fc.record(shape).map(values => tested(type, values));
    const anyResult = fc.oneof(
      result('ftp20', { avgPower20: upTo(700) }),
      result('lthr', { avgHr: upTo(230) }),
      result('threshold_pace', { paceSPerKm: upTo(800) }),
      result('threshold_pace', { distanceM: fc.constantFrom(5000, 10000), durationS: upTo(8000) }),
      result('css', { t400: upTo(1300), t200: upTo(600), yards: upTo(1) }),
    );
    fc.assert(
      fc.property(anyResult.filter(isPossibleResult), accepted => {
        for (const { kind, bounds } of Object.values(zonesFrom([accepted]))) {
          expect(() => checkZoneBounds(kind, bounds)).not.toThrow();
        }
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('targets', () => {
  const threshold = { repeat: 3, durationS: 600, zone: 'Z4' };
  const zones = zonesFrom(ALL_TESTED);
  const kindsOf = (block, context) =>
    blockTargets(block, { sport: 'bike', zones, ...context }).map(({ kind }) => kind);

  test('a block takes the range of its zone', () => {
    expect(blockTargets(threshold, { sport: 'bike', zones })).toEqual([
      { kind: 'power', low: 213.75, high: 249.375, zone: 'Z4', estimated: false },
      { kind: 'hr', low: 159.8, high: 170, zone: 'Z4', estimated: false },
    ]);
  });

  test.each([
    ['estimated zones', threshold, { zones: zonesFrom([]) }, ['power', 'hr', 'effort']],
    [
      'no power meter',
      threshold,
      { equipment: { powerMeter: false, heartRate: true } },
      ['hr', 'effort'],
    ],
    ['no sensor', threshold, { equipment: { powerMeter: false, heartRate: false } }, ['effort']],
    ['a swim', threshold, { sport: 'swim' }, ['swim']],
    ["a brick's run", { ...threshold, sport: 'run' }, { sport: 'brick' }, ['pace', 'hr']],
    ['a sprint', { ...threshold, durationS: 30, zone: 'Z6' }, {}, ['power']],
    ['a test', { ...threshold, allOut: true }, {}, ['effort']],
    ['a drill', { ...threshold, byFeel: true }, { sport: 'swim' }, ['effort']],
    ['an exercise', threshold, { sport: 'strength' }, ['effort']],
  ])('with %s', (_name, block, context, kinds) => {
    expect(kindsOf(block, context)).toEqual(kinds);
  });

  test('a guessed heart rate keeps its mark once power is tested', () => {
    const targets = blockTargets(threshold, { sport: 'bike', zones: zonesFrom([ALL_TESTED[0]]) });
    expect(targets.filter(target => target.estimated)).toMatchObject([{ kind: 'hr' }]);
  });

  describe('at race pace', () => {
    const block = { repeat: 1, durationS: 1200, zone: 'Z3', racePace: true };
    const targetOf = (low, high, bounds) =>
      blockTargets(block, {
        sport: 'bike',
        zones: zoneSets(
          thresholdsOn([], TODAY, { level: 'intermediate' }),
          bounds && { power: { bounds } },
        ),
        pacing: { bike: { kind: 'power', low, high, zone: 'Z3' } },
      })[0];

    test('lie in the custom zone that they are badged with', () => {
      const { zone, low, high } = targetOf(156, 166, [180, 240, 280, 320, 370]);
      expect([zone, Math.round(low), Math.round(high)]).toEqual(['Z3', 247, 263]);
    });

    test('stay as they are where custom zones agree', () => {
      expect(targetOf(156, 166, [110, 145, 185, 210, 240])).toMatchObject({ low: 156, high: 166 });
    });

    test('are badged with the zone that a modest target time eases them into', () => {
      expect(targetOf(135, 143)).toMatchObject({ zone: 'Z2', low: 135 });
    });
  });

  test('the outer zones have both ends at every level', () => {
    for (const level of LEVELS) {
      const estimated = zoneSets(thresholdsOn([], TODAY, { level }));
      const targets = ['swim', 'bike', 'run'].flatMap(sport =>
        ZONES.flatMap(zone => blockTargets({ ...threshold, zone }, { sport, zones: estimated })),
      );
      expect(targets.filter(({ low, high }) => !(low > 0 && high > low))).toEqual([]);
    }
  });
});
