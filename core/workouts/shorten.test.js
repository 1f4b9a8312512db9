import { sampleWorkouts } from '../../test/support/sampleWorkouts.js';
import { buildWorkout } from './buildWorkout.js';
import { WORKOUTS } from './library/index.js';
import { mainSetS, shortenWorkout } from './shorten.js';

const built = (title, minutes, step, level = 'intermediate') =>
  buildWorkout(WORKOUTS[title], minutes * 60, { step, level, raceZones: {} });
const firstOf = (part, { blocks }) => blocks.find(block => block.part === part);

test('five minutes off a swim of 10 × 50 leave all ten, and no longer a cool-down', () => {
  const swim = built('swimEasy', 25, 0);
  const shortened = shortenWorkout(swim, 20 * 60);
  expect(firstOf('main', swim)).toMatchObject({ repeat: 10, distanceM: 50 });
  expect(firstOf('main', shortened)).toEqual(firstOf('main', swim));
  expect(firstOf('coolDown', shortened).distanceM).toBeLessThanOrEqual(
    firstOf('coolDown', swim).distanceM,
  );
});

test('a set that cannot stay whole loses repeats, and keeps their length', () => {
  const ride = built('bikeSurges', 60, 4);
  expect(firstOf('main', ride)).toMatchObject({ repeat: 7, durationS: 240 });
  expect(firstOf('main', shortenWorkout(ride, 45 * 60))).toMatchObject({
    repeat: 5,
    durationS: 240,
  });
});

test('every hard workout keeps its set while that and a brief warm-up fit', () => {
  const hard = sampleWorkouts().filter(each => each.intensity === 'hard' && each.sport !== 'brick');
  for (const session of hard) {
    const setS = mainSetS(session);
    const leastS = session.sport === 'swim' ? setS / 0.75 : setS + 600;
    const durationS = Math.min(Math.ceil(leastS / 300) * 300, session.plannedDurationS);
    expect([session.title, mainSetS(shortenWorkout(session, durationS))]).toEqual([
      session.title,
      setS,
    ]);
  }
});

test('an easy run has no main set to keep', () =>
  expect(mainSetS(built('runEasy', 45, 0))).toBe(0));
