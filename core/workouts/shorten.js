// Short on time: the easy parts give way first, then the main set, one repeat at a time.
import { compact, mapValues, minBy } from 'es-toolkit';
import { WORKOUTS } from './library/index.js';
import { blocksSeconds } from './measures.js';
import { parseSet } from './notation.js';
import { rebuilt, resizeWorkout, resizing } from './reshape.js';

// These take a swim's odd minutes, which would otherwise lengthen its cool-down.
const SPARE_LENGTHS = parseSet('50 Z2 r15s');

const stepOf = ({ steps }, { step }) => steps[Math.min(step, steps.length - 1)] ?? [];

/** The blocks that a session is for, without the easy time or lengths that fill it out. */
function mainSet({ title, sport, blocks, recipe }) {
  const workout = WORKOUTS[title];
  const main = blocks.filter(({ part }) => part === 'main');
  if (sport === 'swim') return main.slice(0, stepOf(workout, recipe).length);
  return main.filter(
    ({ recovery, racePace, zone, label }) =>
      recovery || racePace || zone !== workout.easyZone || label !== workout.easyLabel,
  );
}

export const mainSetS = session => blocksSeconds(mainSet(session));

const coolDownS = ({ blocks }) => blocksSeconds(blocks.filter(({ part }) => part === 'coolDown'));

/** The session's workout, with the set that it has now as its only step. */
function withItsOwnSet(session) {
  const workout = WORKOUTS[session.title];
  const blocks = mainSet(session);
  const efforts = stepOf(workout, session.recipe).map((effort, at) =>
    effort.fills ? { ...effort, fills: false, repeat: blocks[at].repeat } : effort,
  );
  return {
    ...workout,
    steps: [efforts],
    legs: mapValues(workout.legs, leg => ({ ...leg, steps: [stepOf(leg, session.recipe)] })),
    topUps: [...workout.topUps, ...SPARE_LENGTHS],
  };
}

export function shortenWorkout(session, durationS) {
  const options = resizing(session, durationS);
  const isShorter = options.durationS < session.plannedDurationS && !session.tuneUpId;
  const own = isShorter && withItsOwnSet(session);
  const ways = compact([false, true].map(tight => rebuilt(session, [own], { ...options, tight })));
  const best = minBy(ways, way => Math.max(coolDownS(way), coolDownS(session)));
  return best ? { ...best, recipe: options.recipe } : resizeWorkout(session, durationS);
}
