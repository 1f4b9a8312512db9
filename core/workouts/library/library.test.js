import { range, sumBy, uniq } from 'es-toolkit';
import { sampleWorkouts } from '../../../test/support/sampleWorkouts.js';
import { LEVELS } from '../../model/index.js';
import { buildWorkout } from '../buildWorkout.js';
import { MAX_SESSION_S } from '../limits.js';
import { blockSeconds } from '../measures.js';
import { WORKOUTS } from './index.js';

const workouts = Object.values(WORKOUTS);
const secondsFrom = (zone, { blocks }) =>
  sumBy(blocks, block => (block.zone >= zone ? block.repeat * block.durationS : 0));

function recipeFor(workout, step, level = 'advanced') {
  const zone = workout.racePace === 'steady' ? 'Z3' : 'Z4';
  return { step, level, raceZones: { swim: zone, bike: zone, run: zone }, runS: 900 };
}

test('there are over 60 workouts, each with a warm-up, a main set and a cool-down', () => {
  const samples = sampleWorkouts();
  expect(samples.length).toBeGreaterThan(60);
  for (const { title, blocks } of samples) {
    expect([title, ...uniq(blocks.map(block => block.part))]).toEqual([
      title,
      'warmUp',
      'main',
      'coolDown',
    ]);
  }
});

test.each(workouts)('$title fills any length that it fits, and is as hard as its kind', workout => {
  const lengthsS = range(1800, (MAX_SESSION_S[workout.sport] ?? MAX_SESSION_S.bike) + 1, 300);
  const built = lengthsS
    .flatMap(durationS =>
      LEVELS.map((level, index) =>
        buildWorkout(
          workout,
          durationS,
          recipeFor(workout, Math.ceil((index * workout.lastStep) / 2), level),
        ),
      ),
    )
    .filter(Boolean);
  const mayBeHard = ['hard', 'test', 'regular'].includes(workout.kind);
  const wrong = built.filter(
    session =>
      Math.abs(sumBy(session.blocks, blockSeconds) - session.plannedDurationS) > 10 ||
      (session.intensity === 'hard' ? !mayBeHard : secondsFrom('Z4', session) >= 900),
  );
  expect(built.some(session => session.intensity === 'hard')).toBe(mayBeHard);
  expect(built.length).toBeGreaterThan(5);
  expect(wrong).toEqual([]);
});

test.each(workouts.filter(({ kind }) => kind === 'hard' || kind === 'steady'))(
  '$title asks for more work at every step',
  workout => {
    const work = range(workout.lastStep + 1).map(step =>
      secondsFrom('Z3', buildWorkout(workout, 7200, recipeFor(workout, step))),
    );
    expect(work).toEqual(uniq(work).sort((a, b) => a - b));
  },
);
