import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { sampleWorkouts } from '../../test/support/sampleWorkouts.js';
import {
  judgeFinish,
  liveSteps,
  pauseTimer,
  readTimer,
  resumeTimer,
  startTimer,
  stepBack,
  stepOn,
} from './index.js';

const steps = liveSteps({
  sport: 'run',
  blocks: [
    { repeat: 1, durationS: 300, zone: 'Z1' },
    { repeat: 2, durationS: 60, zone: 'Z4', recovery: { durationS: 90 } },
    { repeat: 1, durationS: 330, distanceM: 1000, zone: 'Z3' },
    { repeat: 1, durationS: 120, zone: 'Z1' },
  ],
});
const started = startTimer(0);
const at = (timer, seconds) => readTimer(timer, seconds * 1000, steps);

test('a step gives way at its very second', () => {
  expect(at(started, 299.999)).toMatchObject({ index: 0, leftMs: 1 });
  expect(at(started, 300)).toMatchObject({ index: 1, leftMs: 60_000 });
  expect(at(started, 470)).toMatchObject({ index: 3, leftMs: 40_000 });
});

test('a distance waits for Next, and the step after it gets its whole time', () => {
  expect(at(started, 2000)).toMatchObject({ index: 5, leftMs: null, inStepMs: 1_400_000 });
  const moved = stepOn(started, 2_000_000, steps);
  expect(at(moved, 2119)).toMatchObject({ index: 6, isOver: false });
  expect(at(moved, 2120)).toMatchObject({ isOver: true, elapsedMs: 2_120_000 });
  expect(at(stepOn(moved, 2_200_000, steps), 2300)).toMatchObject({ isOver: true });
});

test('a pause counts for nothing', () => {
  const paused = pauseTimer(started, 100_000);
  expect(at(paused, 5000)).toMatchObject({ isPaused: true, leftMs: 200_000 });
  expect(at(resumeTimer(paused, 5_000_000), 5200)).toMatchObject({ index: 1, elapsedMs: 300_000 });
});

test('Back begins the step again, then goes to the one before, and takes no time off', () => {
  const once = stepBack(started, 330_000, steps);
  expect(at(once, 330)).toMatchObject({ index: 1, leftMs: 60_000, elapsedMs: 330_000 });
  expect(at(stepBack(once, 331_000, steps), 331)).toMatchObject({ index: 0, leftMs: 300_000 });
  expect(at(stepBack(started, 1000, steps), 1)).toMatchObject({ index: 0, leftMs: 300_000 });
});

test('a clock that is set back shows no negative time', () => {
  expect(at(stepOn(started, 50_000, steps), -600)).toMatchObject({
    index: 1,
    elapsedMs: 0,
    leftMs: 60_000,
  });
});

test('whatever is pressed, the time is that spent unpaused', () => {
  const presses = fc.array(
    fc.tuple(fc.nat(400_000), fc.constantFrom(pauseTimer, resumeTimer, stepOn, stepBack)),
  );
  fc.assert(
    fc.property(presses, list => {
      let [timer, nowMs, trainedMs, isPaused] = [started, 0, 0, false];
      for (const [waitMs, press] of list) {
        nowMs += waitMs;
        if (!isPaused) trainedMs += waitMs;
        isPaused = press === pauseTimer || (isPaused && press !== resumeTimer);
        timer = press(timer, nowMs, steps);
      }
      expect(readTimer(timer, nowMs, steps)).toMatchObject({ elapsedMs: trainedMs, isPaused });
    }),
    { seed: 23 },
  );
});

test('every ride, run and circuit keeps its length, and waits only in transition and for distances', () => {
  for (const session of sampleWorkouts().filter(({ sport }) => sport !== 'swim')) {
    const lived = liveSteps(session);
    const byDistance = sumBy(session.blocks, block => (block.distanceM ? block.repeat : 0));
    expect(sumBy(lived, step => step.durationS)).toBe(session.plannedDurationS);
    expect(lived.filter(step => step.waits).map(step => step.kind)).toEqual(
      session.sport === 'brick' ? ['transition'] : Array(byDistance).fill('effort'),
    );
  }
});

test.each([
  [59, false, 'falseStart'],
  [600, false, 'early'],
  [600, true, 'complete'],
  [1700, false, 'complete'],
  [2700, true, 'complete'],
  [2701, true, 'forgotten'],
])('Finish after %i s of half an hour (over: %s) is %s', (elapsedS, isOver, verdict) => {
  expect(judgeFinish({ elapsedMs: elapsedS * 1000, isOver }, { plannedDurationS: 1800 })).toBe(
    verdict,
  );
});
