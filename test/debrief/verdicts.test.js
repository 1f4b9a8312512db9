import { ACTIVITY_SPORTS, debriefSession, hardEffort, MINUTE_S } from '@tercet/core';
import fc from 'fast-check';
import { createFormat } from '../../app/src/format/createFormat.js';
import { debriefSentence } from '../../app/src/format/debriefSentence.js';
import { createI18n } from '../../app/src/i18n/createI18n.js';
import { createRandom } from '../../dev/athletes/random.js';
import { sampleWorkouts } from '../support/sampleWorkouts.js';
import { aWorkout, targetContext } from './attempts.js';
import { recordOuting } from './outing.js';

// The athlete's thresholds are 4:20 /km, 168 bpm and 250 W.
const ESTIMATED = { estimated: { power: true, hr: true, pace: true, swim: true } };
const perKm = (minutes, seconds) => 1000 / (minutes * MINUTE_S + seconds);
const [JOG, EASY, THRESHOLD] = [perKm(6, 0), perKm(5, 15), perKm(4, 25)];

const part = (minutes, effort, more) => ({
  durationS: minutes * MINUTE_S,
  effort,
  hr: 145,
  ...more,
});
const set = (efforts, more) => efforts.flatMap(effort => [part(4, effort, more), part(1, JOG)]);
const run = (parts, options) => recordOuting('run', parts.flat(), createRandom(7), options);
const typed = (sport, minutes, { speedMps = 0, ...figures }) => ({
  activity: {
    sport,
    durationS: minutes * MINUTE_S,
    distanceM: minutes * MINUTE_S * speedMps,
    ...figures,
  },
  recording: null,
});

function debrief(workout, outings, options) {
  const session = { ...workout, activities: outings.map(each => each.activity) };
  const recordings = outings.map(each => each.recording);
  return debriefSession(session, recordings, targetContext(workout.sport, options));
}

describe('an easy run', () => {
  const easyRun = (outing, options) => debrief(aWorkout('runEasy', 40), [outing], options);

  test.each([{}, ESTIMATED])('at 4:13 and 172 bpm is much too hard', options => {
    const { verdict, grade, value, target } = easyRun(
      typed('run', 40, { speedMps: perKm(4, 13), avgHr: 172 }),
      options,
    );
    expect([verdict, grade]).toEqual(['muchTooHard', 'wrong']);
    expect([value, target.high, target.low].map(mps => Math.round(1000 / mps))).toEqual([
      253, 295, 333,
    ]);
  });

  test('is not condemned by one estimate alone', () => {
    expect(easyRun(typed('run', 40, { speedMps: perKm(4, 13) }), ESTIMATED).verdict).toBe(
      'aboveEstimate',
    );
  });

  test.each([
    ['onTarget', 40, { speedMps: EASY }],
    ['gentle', 40, { speedMps: JOG }],
    ['tooEasy', 40, { speedMps: perKm(10, 0) }],
    ['tooHard', 40, { speedMps: perKm(4, 42) }],
    ['onTarget', 40, { speedMps: perKm(4, 42), avgHr: 145 }],
    ['tooHard', 40, { speedMps: EASY, avgHr: 170 }],
    ['short', 25, { speedMps: EASY }],
    ['long', 75, { speedMps: EASY }],
    ['unmeasured', 40, {}],
  ])('is %s after %i minutes with %j', (verdict, minutes, figures) => {
    expect(easyRun(typed('run', minutes, figures)).verdict).toBe(verdict);
  });

  test('that hides intervals in its average is found out', () => {
    const outing = run([part(12, JOG), set(Array(5).fill(perKm(4, 15))), part(8, JOG)]);
    expect(easyRun(outing).verdict).toBe('hardInParts');
  });
});

describe('four times four minutes at threshold', () => {
  const cruise = (outing, options) => debrief(aWorkout('runCruise', 45), [outing], options);
  const outcomesOf = outing => cruise(outing).legs[0].repeats?.map(each => each.outcome);
  const framed = (parts, options) => run([part(15, EASY), ...parts, part(10, JOG)], options);
  const ALL_HIT = ['hit', 'hit', 'hit', 'hit'];
  const asAsked = set(Array(4).fill(THRESHOLD));

  test.each(['none', 'automatic', 'pressed'])('tells each repeat apart, with laps: %s', lapping => {
    const outing = framed(set([THRESHOLD, perKm(4, 0), perKm(4, 52)]), { lapping });
    expect(outcomesOf(outing)).toEqual(['hit', 'over', 'under', 'missing']);
    expect(cruise(outing).legs[0].basis).toBe(lapping === 'pressed' ? 'laps' : 'recording');
  });

  test('is on target after a warm-up twice as long', () => {
    expect(cruise(run([part(30, EASY), asAsked, part(10, JOG)]))).toMatchObject({
      verdict: 'onTarget',
      hits: 4,
    });
  });

  test('is on target with a minute at a red light, within a lap', () => {
    const halted = [
      part(2, THRESHOLD),
      part(1, 0, { sameLap: true }),
      part(2, THRESHOLD, { sameLap: true }),
    ];
    expect(outcomesOf(framed([halted, asAsked.slice(1)], { lapping: 'pressed' }))).toEqual(ALL_HIT);
  });

  test('is on target up a hill, at the same effort', () => {
    const outing = framed(set(Array(4).fill(THRESHOLD), { slope: 0.04 }));
    expect(cruise(outing)).toMatchObject({ verdict: 'onTarget', hits: 4, basis: 'hills' });
  });

  test('is not found in an easy run, nor in one hard effort', () => {
    expect(cruise(run([part(45, EASY)]))).toMatchObject({ verdict: 'noRepeats', basis: 'whole' });
    expect(cruise(run([part(45, THRESHOLD, { hr: 166 })]))).toMatchObject({
      verdict: 'tooHard',
      basis: 'whole',
    });
  });

  test('is not found in the ups and downs of a brisk run', () => {
    const waves = Array(9).fill([part(3.5, perKm(4, 35)), part(1.5, perKm(4, 55))]);
    expect(cruise(run(waves))).toMatchObject({ verdict: 'unsure', grade: 'open' });
  });

  test('is not praised for a pulse that wanders while the pace stays easy', () => {
    const waves = Array(4).fill([part(4, EASY, { hr: 162 }), part(1, EASY, { hr: 135 })]);
    expect(cruise(framed(waves)).verdict).toBe('unsure');
  });

  test('is neither praised nor faulted without a recording', () => {
    expect(cruise(typed('run', 45, { speedMps: perKm(5, 0) }))).toMatchObject({
      verdict: 'unsure',
      grade: 'open',
      basis: 'whole',
    });
  });

  test('is found, and not faulted, where an estimate was far too fast', () => {
    const slower = [part(15, EASY), ...asAsked, part(10, JOG)].map(each => ({
      ...each,
      effort: 0.8 * each.effort,
    }));
    const { verdict, grade, repeats } = cruise(run(slower), ESTIMATED);
    expect([verdict, grade]).toEqual(['belowEstimate', 'open']);
    expect(repeats.map(({ startS }) => Math.floor(startS / MINUTE_S))).toEqual([15, 20, 25, 30]);
  });

  test('is judged by the recording that holds it, where the warm-up has its own', () => {
    const outings = [run([part(25, EASY)]), run(asAsked)];
    expect(debrief(aWorkout('runCruise', 45), outings)).toMatchObject({
      verdict: 'onTarget',
      hits: 4,
    });
  });
});

describe('twice six minutes at threshold', () => {
  const twice = parts => debrief(aWorkout('runThreshold', 45, 1), [run(parts)]);

  test('is on target with its recovery, though the watch stops after the last', () => {
    const parts = [part(15, EASY), part(6, THRESHOLD), part(2, JOG), part(6, THRESHOLD)];
    expect(twice(parts)).toMatchObject({ verdict: 'onTarget', hits: 2 });
  });

  test.each([
    ['the end of an easy run', [part(45, EASY)]],
    ['the cool-down after one effort', [part(15, EASY), part(14, THRESHOLD), part(10, JOG)]],
  ])('takes %s for no recovery', (_name, parts) => {
    expect(twice(parts).basis).toBe('whole');
  });
});

test('minutes at threshold are not faulted on one reading a minute', () => {
  const surges = Array(8).fill([part(1, THRESHOLD), part(1, JOG)]);
  const fartlek = everyS =>
    debrief(aWorkout('runFartlek', 40, 0), [
      run([part(15.5, EASY), ...surges, part(9, JOG)], { everyS }),
    ]);
  expect([1, 8, 30, 60].map(everyS => fartlek(everyS).verdict)).toEqual([
    'onTarget',
    'onTarget',
    'unsure',
    'unsure',
  ]);
});

test('a run’s repeats by distance are found, whatever time the plan allowed for them', () => {
  const workout = aWorkout('runKilometres', 50, 0);
  const { repeat, recovery, distanceM } = workout.blocks.find(block => block.distanceM);
  const once = [
    part(distanceM / THRESHOLD / MINUTE_S, THRESHOLD),
    part(recovery.durationS / MINUTE_S, 0),
  ];
  const outing = run([part(20, EASY), ...Array(repeat).fill(once), part(10, JOG)], {
    lapping: 'pressed',
  });
  expect(debrief(workout, [outing])).toMatchObject({
    verdict: 'onTarget',
    hits: repeat,
    basis: 'laps',
  });
});

test('a brick is as good as its worse leg, and needs both', () => {
  const brick = aWorkout('brickEasy', 110);
  const ride = typed('bike', 90, { avgPowerW: 165 });
  expect(debrief(brick, [ride, typed('run', 20, { speedMps: EASY })]).verdict).toBe('onTarget');
  expect(debrief(brick, [ride, typed('run', 20, { speedMps: THRESHOLD })])).toMatchObject({
    sport: 'run',
    verdict: 'muchTooHard',
  });
  expect(debrief(brick, [ride])).toMatchObject({ sport: 'run', verdict: 'legMissing' });
});

test('a test can’t be too hard', () => {
  const outing = typed('run', 50, { speedMps: perKm(3, 50), avgHr: 180 });
  expect(debrief(aWorkout('runTest', 50), [outing]).grade).toBe('right');
});

test('a club’s run has no repeats to miss, and is too hard only where it was to be easy', () => {
  const withTheClub = (title, speedMps) =>
    debrief({ ...aWorkout(title, 60), regular: { name: 'Harriers' } }, [
      run([part(60, speedMps, { hr: 160 })]),
    ]).verdict;
  expect(withTheClub('runTempo', EASY)).toBe('byFeel');
  expect(withTheClub('runCruise', THRESHOLD)).toBe('byFeel');
  expect(withTheClub('runEasy', THRESHOLD)).toBe('muchTooHard');
});

describe('what was really hard', () => {
  const isHard = ({ activity, recording }, options) =>
    Boolean(hardEffort(activity, recording, targetContext(activity.sport, options)));

  test('is a quarter of an hour at threshold, in one piece or several', () => {
    expect(isHard(run([part(20, JOG), set(Array(5).fill(THRESHOLD))]))).toBe(true);
    expect(isHard(run([part(60, EASY), set([THRESHOLD, THRESHOLD])]))).toBe(false);
    expect(isHard(typed('bike', 40, { avgPowerW: 240 }))).toBe(true);
    expect(isHard(typed('bike', 240, { avgPowerW: 170 }))).toBe(false);
  });

  test('may be another sport', () => {
    expect(isHard(typed('other', 60, { avgHr: 165 }))).toBe(true);
    expect(isHard(typed('other', 60, { speedMps: 9, avgHr: 120 }))).toBe(false);
  });

  test('takes pace and pulse together while zones are estimated', () => {
    expect(isHard(typed('run', 30, { speedMps: THRESHOLD }), ESTIMATED)).toBe(false);
    expect(isHard(typed('run', 30, { speedMps: THRESHOLD, avgHr: 140 }), ESTIMATED)).toBe(false);
    expect(isHard(typed('run', 30, { speedMps: THRESHOLD, avgHr: 172 }), ESTIMATED)).toBe(true);
  });
});

test('every workout has a sentence for any recording, however odd', () => {
  const i18n = createI18n();
  const wording = { t: i18n.t, format: createFormat(i18n, 'metric', 'en-GB', true) };
  const figure = max => fc.option(fc.integer({ min: 0, max }));
  const channel = max => fc.option(fc.array(figure(max), { size: 'large' }), { nil: undefined });
  const totals = {
    durationS: fc.nat(9000),
    elapsedS: fc.nat(9000),
    distanceM: fc.nat(9000),
    avgHr: figure(200),
    avgPowerW: figure(400),
  };
  const outing = fc.record({
    activity: fc.record({
      ...totals,
      sport: fc.constantFrom(...ACTIVITY_SPORTS),
      elevationM: fc.nat(500),
    }),
    recording: fc.option(
      fc.record({
        stepS: fc.constantFrom(5, 10, 37.5),
        speedMps: channel(6),
        hr: channel(200),
        powerW: channel(500),
        altitudeM: channel(90),
        laps: fc.array(fc.record({ ...totals, startS: fc.nat(3000) })),
      }),
    ),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...sampleWorkouts()),
      fc.array(outing, { minLength: 1, maxLength: 4 }),
      (workout, outings) => {
        const sentence = debriefSentence(
          { ...workout, doneS: 600 },
          debrief(workout, outings),
          wording,
        );
        expect(sentence).toMatch(/^[A-Z\d].*: [a-z].*\.$/);
        expect(sentence).not.toMatch(/NaN|undefined|debrief\.|{{| –/);
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});
