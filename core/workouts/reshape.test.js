import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { anyAthlete, forAll } from '../../test/support/goals.js';
import { sampleWorkouts } from '../../test/support/sampleWorkouts.js';
import { INTENSITIES, recordSchemas } from '../model/index.js';
import { generatePlan } from '../plan/index.js';
import { sessionCapS } from './limits.js';
import { blockSeconds, sportSeconds } from './measures.js';
import { easeWorkout, limitWorkoutRun, resizeWorkout, swapWorkoutSport } from './reshape.js';
import { shortenWorkout } from './shorten.js';

const sample = title => sampleWorkouts().find(session => session.title === title);
const hardBlocks = ({ blocks }) => blocks.filter(block => block.zone >= 'Z4');
const topZone = ({ blocks }) =>
  blocks
    .map(({ zone }) => zone)
    .sort()
    .pop();

test('any session takes any allowed length exactly, keeps its place, and never gets harder', () =>
  forAll(anyAthlete, fc.integer({ min: 3, max: 30 }), ({ goal, today }, steps) => {
    const sessions = generatePlan(goal, today).sessions.filter((_each, index) => index % 7 === 0);
    for (const session of sessions) {
      const durationS = Math.min(steps * 300, sessionCapS(session));
      for (const changed of [
        resizeWorkout(session, durationS),
        shortenWorkout(session, durationS),
      ]) {
        recordSchemas.session.parse(changed);
        expect([changed.id, changed.sport, changed.plannedDurationS]).toEqual([
          session.id,
          session.sport,
          durationS,
        ]);
        expect(Math.abs(sumBy(changed.blocks, blockSeconds) - durationS)).toBeLessThanOrEqual(10);
        expect(INTENSITIES.indexOf(changed.intensity)).toBeLessThanOrEqual(
          INTENSITIES.indexOf(session.intensity),
        );
      }
    }
  }));

test('shortening keeps the main set where resizing scales it down', () => {
  const run = sample('runCruise');
  expect(hardBlocks(shortenWorkout(run, 35 * 60))).toEqual(hardBlocks(run));
  expect(hardBlocks(resizeWorkout(run, 35 * 60))[0].repeat).toBeLessThan(hardBlocks(run)[0].repeat);
});

test('a test that no longer fits becomes an easy session, and asks for no result', () => {
  const shortened = shortenWorkout(sample('runTest'), 20 * 60);
  expect(shortened).toMatchObject({ title: 'runEasy', intensity: 'easy' });
  expect(shortened).not.toHaveProperty('test');
});

test.each(['runWalk', 'runWalkWaves', 'swimFirstLengths', 'swimWaterConfidence'])(
  'a learner keeps %s at the shortest length',
  title => expect(resizeWorkout(sample(title), 900).title).toBe(title),
);

test('every hard workout eases to zone 3 or to easy, at the same length', () => {
  for (const session of sampleWorkouts().filter(({ intensity }) => intensity === 'hard')) {
    const [moderate, easy] = [easeWorkout(session, 'moderate'), easeWorkout(session, 'easy')];
    expect([moderate.intensity, topZone(moderate), moderate.test]).toEqual([
      'moderate',
      'Z3',
      undefined,
    ]);
    expect([easy.intensity, topZone(easy)]).toEqual(['easy', 'Z2']);
    expect(easy.plannedDurationS).toBe(session.plannedDurationS);
    expect(easeWorkout(easy, 'easy')).toBe(easy);
  }
});

test('a limit on running cuts the run of a brick and leaves its ride', () => {
  const brick = sample('brickTempo');
  const limited = limitWorkoutRun(brick, 600);
  expect([sportSeconds(limited, 'bike'), sportSeconds(limited, 'run')]).toEqual([6000, 600]);
  expect(limitWorkoutRun(sample('runLong'), 2500).plannedDurationS).toBe(2400);
  expect(limitWorkoutRun(brick, 1200)).toBe(brick);
});

test('a swap gives an easy session within the new sport’s cap, in the athlete’s pool', () => {
  const ride = resizeWorkout(sample('bikeLongTempo'), 4 * 3600);
  const swim = swapWorkoutSport(ride, 'swim', { level: 'advanced', pool: '25yd' });
  expect(swim).toMatchObject({
    id: ride.id,
    sport: 'swim',
    intensity: 'easy',
    plannedDurationS: 7200,
  });
  expect(swim.blocks[0].distanceM).toBeCloseTo(600 * 0.9144);
});
