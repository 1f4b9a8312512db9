import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { LEVELS, MILE_M, RACE_DISTANCES_M, TRIATHLON_TYPES, YARD_M } from '../model/vocabulary.js';
import { blockTargets, THRESHOLD_FIELDS, thresholdsOn, zoneSets } from '../zones/index.js';
import {
  judgeTargetTime,
  longestRecentS,
  parseTargetTime,
  predictRace,
  raceChecklist,
  raceCheckpoints,
  raceFuelling,
  raceOfSession,
  racePacing,
} from './index.js';

const TODAY = '2027-01-07';
const PREPARED = { swim: 7200, bike: 21600, run: 10800 };
const hm = (hours, minutes) => hours * 3600 + minutes * 60;
const middle = ({ low, high }) => (low + high) / 2;
const estimatesFor = race => thresholdsOn([], TODAY, race);
const predict = (race, longestS = PREPARED) => predictRace(race, estimatesFor(race), longestS);

const olympic = { type: 'olympic', level: 'intermediate', raceDate: '2027-04-29' };
const marathon = { type: 'run', raceDistanceM: 42195, level: 'intermediate' };
const ALL_RACES = [
  ...TRIATHLON_TYPES.map(type => ({ type })),
  ...Object.entries(RACE_DISTANCES_M).flatMap(([type, distances]) =>
    distances.map(raceDistanceM => ({ type, raceDistanceM })),
  ),
].flatMap(race => LEVELS.map(level => ({ ...race, level })));

describe('prediction', () => {
  test.each([
    ['sprint', [hm(1, 50), hm(1, 28), hm(1, 12)]],
    ['olympic', [hm(3, 30), hm(2, 52), hm(2, 22)]],
    ['half', [hm(7, 10), hm(5, 55), hm(4, 55)]],
    ['ironman', [hm(15, 0), hm(12, 40), hm(10, 30)]],
  ])('the range for each level holds the typical %s finish', (type, typicalS) => {
    LEVELS.forEach((level, index) => {
      const { fastS, slowS } = predict({ type, level });
      expect(typicalS[index]).toBeGreaterThan(fastS);
      expect(typicalS[index]).toBeLessThan(slowS);
    });
  });

  test('a 10 km result predicts itself, in a narrower range than an estimate', () => {
    const race = { type: 'run', raceDistanceM: 10000, level: 'intermediate' };
    const result = {
      type: 'threshold_pace',
      date: TODAY,
      values: { distanceM: 10000, durationS: 3120 },
    };
    const tested = predictRace(race, thresholdsOn([result], TODAY, race), PREPARED);
    const estimated = predict(race);
    expect(tested.finishS).toBeCloseTo(3120);
    expect([tested, estimated].map(({ legs }) => legs[0].estimated)).toEqual([false, true]);
    expect(tested.slowS - tested.fastS).toBeLessThan((estimated.slowS - estimated.fastS) / 2);
  });

  test('a marathon on short runs is slower, most of all on a bad day', () => {
    const [ready, unready] = [predict(marathon), predict(marathon, { run: 3600 })];
    expect(unready.legs[0]).toMatchObject({ longestS: 3600, neededS: hm(2, 15) });
    expect(unready.fastS - ready.fastS).toBeGreaterThan(120);
    expect(unready.slowS - ready.slowS).toBeGreaterThan(900);
  });

  test('every single-sport race has a few round checkpoints, in either units', () => {
    const kilometres = raceCheckpoints(predict(marathon).legs[0], 1000);
    expect(kilometres.map(point => point.distanceM)).toEqual([10000, 20000, 30000, 40000]);
    for (const race of ALL_RACES.filter(({ raceDistanceM }) => raceDistanceM)) {
      for (const unitM of race.type === 'swim' ? [1, YARD_M] : [1000, MILE_M]) {
        expect([2, 3, 4, 5]).toContain(raceCheckpoints(predict(race).legs[0], unitM).length);
      }
    }
  });

  test('the longest sessions come from activities, from Done and from a new goal', () => {
    const brick = {
      sport: 'brick',
      status: 'done',
      doneS: 6000,
      blocks: [
        { repeat: 1, durationS: 2400, sport: 'bike' },
        { repeat: 1, durationS: 600, sport: 'run' },
      ],
      plannedDurationS: 3000,
    };
    const training = startDate => ({
      plan: { startDate, longestRecent: { swimM: 1000 } },
      thresholds: { cssMps: 0.8 },
      activities: [{ sport: 'run', durationS: 3000 }],
      sessions: [brick, { ...brick, status: 'missed', doneS: 0 }],
    });
    expect(longestRecentS(training(TODAY), TODAY)).toEqual({ swim: 1250, bike: 4800, run: 3000 });
    expect(longestRecentS(training('2026-10-01'), TODAY).swim).toBe(0);
  });
});

describe('pacing', () => {
  test.each([
    ['sprint', [0.9, 1.05], [0.97, 1.02]],
    ['olympic', [0.85, 0.95], [0.92, 0.97]],
    ['half', [0.75, 0.85], [0.8, 0.91]],
    ['ironman', [0.65, 0.8], [0.72, 0.83]],
  ])('a %s is ridden and run at the usual shares of threshold', (type, bike, run) => {
    for (const level of LEVELS) {
      const thresholds = estimatesFor({ level });
      const pacing = racePacing({ type, level }, thresholds);
      for (const [share, [least, most]] of [
        [middle(pacing.bike) / thresholds.ftpW, bike],
        [middle(pacing.run) / thresholds.runSpeedMps, run],
      ]) {
        expect(share).toBeGreaterThan(least - 0.001);
        expect(share).toBeLessThan(most + 0.001);
      }
    }
  });

  test('no target time lifts the pace above what the thresholds support', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...ALL_RACES),
        fc.integer({ min: 1, max: 86400 }),
        (race, targetTime) => {
          const supported = racePacing(race, estimatesFor(race));
          const aimed = racePacing({ ...race, targetTime }, estimatesFor(race));
          for (const sport of Object.keys(supported)) {
            expect(aimed[sport].high).toBeLessThanOrEqual(supported[sport].high);
            expect(aimed[sport].high).toBeGreaterThan(supported[sport].high * 0.8);
          }
        },
      ),
      { seed: 9, numRuns: 300 },
    );
  });

  test('a race-pace block is run at the pace of a target within reach', () => {
    const thresholds = estimatesFor(marathon);
    const pacing = racePacing({ ...marathon, targetTime: hm(4, 20) }, thresholds);
    const block = { repeat: 2, durationS: 1200, zone: 'Z3', racePace: true };
    const [target] = blockTargets(block, { sport: 'run', zones: zoneSets(thresholds), pacing });
    expect(42195 / middle(target)).toBeCloseTo(hm(4, 20));
  });

  test("a tune-up is paced as its own race, whatever the plan's target", () => {
    const plan = {
      ...marathon,
      targetTime: hm(5, 0),
      tuneUps: [{ id: 'ten', type: 'run', raceDistanceM: 10000 }],
    };
    const { run } = racePacing(raceOfSession({ tuneUpId: 'ten' }, plan), estimatesFor(plan));
    expect(1000 / middle(run)).toBeCloseTo(312, 0);
    expect(raceOfSession({}, plan)).toBe(plan);
  });
});

describe('target time', () => {
  const thresholds = estimatesFor(olympic);
  const judge = (targetTime, today = TODAY) =>
    judgeTargetTime(
      { ...olympic, targetTime },
      { prediction: predict(olympic), thresholds },
      today,
    );

  test.each([
    [hm(3, 15), 'comfortable'],
    [hm(2, 50), 'onTrack'],
    [hm(2, 38), 'stretch'],
    [hm(2, 20), 'unlikely'],
    [60, 'unlikely'],
  ])('%i s is %s', (targetTime, verdict) => {
    expect(judge(targetTime).verdict).toBe(verdict);
  });

  test('is read in the scale of its race, and refused where nobody could finish so', () => {
    expect(['2:45', '165', '2h45', ' '].map(text => parseTargetTime(text, olympic))).toEqual([
      9900,
      9900,
      9900,
      null,
    ]);
    expect(() => parseTargetTime('0:20:00', olympic)).toThrow('impossibleTargetTime');
  });

  test('a stretch is out of reach by race week', () => {
    expect(judge(hm(2, 38), '2027-04-26').verdict).toBe('unlikely');
  });

  test('the thresholds that it would take predict the target', () => {
    const needed = Object.fromEntries(
      judge(hm(2, 30)).needs.map(need => [THRESHOLD_FIELDS[need.kind], need.needed]),
    );
    expect(predictRace(olympic, { ...thresholds, ...needed }, PREPARED).finishS).toBeCloseTo(
      hm(2, 30),
      0,
    );
  });
});

describe('fuelling', () => {
  const rowsFor = race => raceFuelling(predict(race)).rows;

  test('a 10 km needs none', () => {
    expect(rowsFor({ ...marathon, raceDistanceM: 10000 })).toEqual([]);
  });

  test('like hours of a marathon share a row', () => {
    expect(rowsFor(marathon)).toEqual([
      { fromHour: 1, toHour: 4, sports: ['run'], carbohydrateG: 60, fluidMl: [400, 800] },
    ]);
  });

  test('a full distance has nothing in the water and most on the bike', () => {
    const rows = rowsFor({ type: 'ironman', level: 'advanced' });
    const gramsIn = sport => rows.find(({ sports }) => sports.join() === sport).carbohydrateG;
    expect(['swim', 'bike', 'run'].map(gramsIn)).toEqual([0, 80, 60]);
  });

  test('no race asks more than a gut can take, or skips an hour', () => {
    for (const rows of ALL_RACES.map(rowsFor)) {
      expect(rows.filter(row => !(row.carbohydrateG <= 90 && row.fluidMl[1] <= 800))).toEqual([]);
      expect(sumBy(rows, row => row.toHour - row.fromHour + 1)).toBe(rows.at(-1)?.toHour ?? 0);
    }
  });
});

test('the checklist holds only what the race needs', () => {
  const itemsOf = race => raceChecklist(race).flatMap(({ items }) => items);
  expect(itemsOf(olympic)).toEqual(expect.arrayContaining(['tyres', 'swimKit', 'transitionSetUp']));
  expect(itemsOf(marathon)).toContain('shoes');
  expect(itemsOf(marathon)).not.toContain('tyres');
});
