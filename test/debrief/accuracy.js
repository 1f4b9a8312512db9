import { createHash } from 'node:crypto';
import { debriefSession } from '@tercet/core';
import { meanBy, range } from 'es-toolkit';
import { createRandom } from '../../dev/athletes/random.js';
import { anAttempt, atAnySize } from './attempts.js';

// A repeat at an easy pace and one left out look alike, and are the same miss.
const missOf = outcome => (outcome === 'missing' ? 'under' : outcome);

function judge({ session, recording, context, truth }) {
  const { grade, legs } = debriefSession(session, [recording], context);
  const [{ repeats, verdict }] = legs;
  const told = place => repeats?.[place].outcome ?? (verdict === 'noRepeats' && 'missing');
  return {
    wasRight: truth.every(outcome => outcome === 'hit'),
    isFaulted: grade === 'off' || grade === 'wrong',
    agreements: truth.map((outcome, place) => missOf(told(place)) === missOf(outcome)),
  };
}

/** Every second attempt is flawed. Each workout has its own seed, so a new one disturbs no other. */
const debriefAttempts = (workouts, count, habits) =>
  workouts.flatMap(each => {
    const seed = createHash('sha256')
      .update(JSON.stringify([each.title, habits]))
      .digest();
    const random = createRandom(seed.readUInt32BE());
    return range(count).map(index =>
      judge(
        anAttempt(random, {
          ...habits,
          workout: atAnySize(each, random),
          isFlawed: index % 2 === 1,
        }),
      ),
    );
  });

/** The shares of repeats that are told right, and of good sessions that are faulted. */
export function accuracyOf(workouts, count, habits) {
  const attempts = debriefAttempts(workouts, count, habits);
  const agreements = attempts.flatMap(each => each.agreements);
  const good = attempts.filter(each => each.wasRight);
  return {
    repeatCount: agreements.length,
    told: meanBy(agreements, Number),
    faulted: meanBy(good, each => Number(each.isFaulted)),
  };
}
