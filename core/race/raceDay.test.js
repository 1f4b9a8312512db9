import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { LEVELS, RACE_DISTANCES_M, TRIATHLON_TYPES } from '../model/vocabulary.js';
import { blockTargets, zoneSets } from '../zones/index.js';
import { thresholdsOn } from '../zones/thresholds.js';
import { predictRace, raceChecklist, raceFuelling, raceOfSession, racePacing } from './index.js';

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
