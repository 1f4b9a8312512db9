import { addDays } from '../calendar/index.js';
import { LEVELS, MILE_M, RACE_DISTANCES_M, YARD_M } from '../model/vocabulary.js';
import { THRESHOLD_FIELDS, thresholdsOn } from '../zones/thresholds.js';
import { longestRecentS } from './endurance.js';
import {
  forecastOn,
  judgeTargetTime,
  parseTargetTime,
  predictRace,
  raceCheckpoints,
} from './index.js';

const TODAY = '2027-01-07';
const PREPARED = { swim: 7200, bike: 21600, run: 10800 };
const hm = (hours, minutes) => hours * 3600 + minutes * 60;
const estimatesFor = race => thresholdsOn([], TODAY, race);
const predict = (race, longestS = PREPARED) => predictRace(race, estimatesFor(race), longestS);
const olympic = { type: 'olympic', level: 'intermediate', raceDate: '2027-04-29' };
const marathon = { type: 'run', raceDistanceM: 42195, level: 'intermediate' };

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

  test('someone who can run ten minutes may well need over 40 for a 5K', () => {
    const first5k = { type: 'run', raceDistanceM: 5000, level: 'beginner' };
    expect(predict(first5k, { run: hm(0, 10) }).slowS).toBeGreaterThan(hm(0, 40));
    expect(predict(first5k, { run: hm(0, 30) }).slowS).toBeLessThan(hm(0, 37));
  });

  test('a long run five minutes short of the aim is enough', () => {
    const isReadyAfter = run => predict(marathon, { run }).legs[0].isReady;
    expect([hm(2, 0), hm(2, 10)].map(isReadyAfter)).toEqual([false, true]);
  });

  test('every single-sport race has a few round checkpoints, in either units', () => {
    const kilometres = raceCheckpoints(predict(marathon).legs[0], 1000);
    expect(kilometres.map(point => point.distanceM)).toEqual([10000, 20000, 30000, 40000, 42195]);
    const miles = raceCheckpoints({ distanceM: 10000, fastS: 3000, slowS: 3200 }, MILE_M);
    expect(miles.at(-1)).toEqual({ distanceM: 10000, fastS: 3000, slowS: 3200 });
    for (const [sport, distances] of Object.entries(RACE_DISTANCES_M)) {
      for (const unitM of sport === 'swim' ? [1, YARD_M] : [1000, MILE_M]) {
        const counts = distances.map(distanceM => raceCheckpoints({ distanceM }, unitM).length);
        expect(counts.filter(count => count < 2 || count > 6)).toEqual([]);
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

describe('weeks without running', () => {
  const tenK = { type: 'run', raceDistanceM: 10000, level: 'intermediate' };
  const fastestAfter = (daysAgo, startDate = '2026-09-01') =>
    forecastOn(TODAY, tenK, {
      plan: { startDate },
      thresholds: estimatesFor(tenK),
      activities: daysAgo.map(days => ({
        sport: 'run',
        durationS: 3600,
        localDate: addDays(TODAY, -days),
      })),
      sessions: [],
    }).fastS;
  const trainedS = fastestAfter([0, 8, 15, 22, 29, 36]);

  test('cost nothing for a fortnight', () => {
    expect(fastestAfter([15, 22, 29, 36])).toBe(trainedS);
  });

  test('cost a tenth after six, even on a good day', () => {
    expect(fastestAfter([]) / trainedS).toBeCloseTo(1.11, 1);
  });

  test('are not made good by one run', () => {
    expect(fastestAfter([1]) / trainedS).toBeGreaterThan(1.07);
  });

  test('are not assumed of the time before a plan', () => {
    expect(fastestAfter([1], addDays(TODAY, -3))).toBe(trainedS);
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

  test('speed without the long runs is not yet on track', () => {
    const verdictWith = run =>
      judgeTargetTime(
        { ...marathon, targetTime: hm(4, 15) },
        { prediction: predict(marathon, { run }), thresholds },
        TODAY,
      ).verdict;
    expect([3600, 9000].map(verdictWith)).toEqual(['needsEndurance', 'onTrack']);
  });

  test('no time is on track for a race that is at risk', () => {
    const readiness = [{ verdict: 'onTrack' }, { verdict: 'atRisk' }];
    const facts = { prediction: predict(olympic), thresholds, readiness };
    const verdictOn = targetTime =>
      judgeTargetTime({ ...olympic, targetTime }, facts, TODAY).verdict;
    expect([hm(3, 15), hm(2, 50), hm(2, 20)].map(verdictOn)).toEqual([
      'needsEndurance',
      'needsEndurance',
      'unlikely',
    ]);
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
