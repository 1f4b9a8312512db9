import { debriefSession } from '@tercet/core';
import { meanBy, range } from 'es-toolkit';
import { createRandom } from '../../dev/athletes/random.js';
import { anAttempt } from './attempts.js';

const COUNT = Number(process.env.ATTEMPTS ?? 240);

// A repeat at an easy pace and one left out look alike, and are the same miss.
const missOf = outcome => (outcome === 'missing' ? 'under' : outcome);

/** Every second attempt is flawed. */
function debriefAttempts(seed, count, habits) {
  const random = createRandom(seed);
  return range(count).map(index => {
    const { session, recording, context, truth } = anAttempt(random, {
      ...habits,
      isFlawed: index % 2 === 1,
    });
    const { grade, legs } = debriefSession(session, [recording], context);
    const [{ repeats, verdict }] = legs;
    const told = place => repeats?.[place].outcome ?? (verdict === 'noRepeats' && 'missing');
    return {
      wasRight: truth.every(outcome => outcome === 'hit'),
      isFaulted: grade === 'off' || grade === 'wrong',
      agreements: truth.map((outcome, place) => missOf(told(place)) === missOf(outcome)),
    };
  });
}

const wronglyFaulted = attempts =>
  meanBy(
    attempts.filter(each => each.wasRight),
    each => Number(each.isFaulted),
  );

test.each([
  ['a lap for each step', 'pressed', 101],
  ['a lap for each kilometre', 'automatic', 102],
  ['no laps', 'none', 103],
])(
  'with %s, 95%% of repeats get their verdict and under 1%% of good sessions a fault',
  (_name, lapping, seed) => {
    const attempts = debriefAttempts(seed, COUNT, { lapping });
    const agreements = attempts.flatMap(each => each.agreements);
    expect(agreements.length).toBeGreaterThan(2 * COUNT);
    expect(meanBy(agreements, Number)).toBeGreaterThanOrEqual(0.95);
    expect(wronglyFaulted(attempts)).toBeLessThan(0.01);
  },
);

test('under 1% of good rides without a power meter are faulted', () => {
  const attempts = debriefAttempts(104, COUNT / 2, { sport: 'bike', hasPower: false });
  expect(wronglyFaulted(attempts)).toBeLessThan(0.01);
});
