// Each workout is listed under its title, which is also the key of its texts.
//
//   kind         its job in a week: learn, recovery, easy, steady (zone 3), hard, long, test, and
//                in race week sharpener and opener. A regular one stands in for a group's own
//                session, and its steps are an easy, a moderate and a hard day
//   steps        its main sets (see notation.js), from a beginner's first to an expert's last
//   setAt        how much of the easy time comes before the main set, from 0 to 1
//   phases       where it belongs, if not everywhere. The taper uses Peak's workouts
//   racePace     only for races at threshold or above (fast), or below it (steady)
//   experienced  true if not for beginners, false if only for them
//   rehearses    practises the race, as any set at race pace does, and so comes first in Peak
//   drill        the drill that ends a swim's warm-up
//   topUp        how to swim the repeats that fill the time after the main set, if not with a buoy
import { groupBy, mapValues } from 'es-toolkit';
import { MINUTE_S } from '../../calendar/index.js';
import { parseSet } from '../notation.js';
import { bike } from './bike.js';
import { brick } from './brick.js';
import { run } from './run.js';
import { strength } from './strength.js';
import { swim } from './swim.js';

// Before a test, the warm-up has to raise the pulse too.
const drillOf = ({ drill, test }) => parseSet(`50 ${test ? 'Z3' : 'Z1'} r15s ${drill}`)[0];
const topUpsOf = ({ topUp = 'pull' }) =>
  parseSet(`400 Z2 r30s ${topUp}, 200 Z2 r20s ${topUp}, 100 Z2 r15s ${topUp}`);

function readWorkout(entry, title, sport) {
  const steps = (entry.steps ?? []).map(parseSet);
  const legs = mapValues(entry.legs ?? {}, (leg, legSport) =>
    readWorkout({ ...leg, kind: 'leg' }, title, legSport),
  );
  const efforts = [steps, ...Object.values(legs).map(leg => leg.steps)].flat(2);
  const zones = efforts.flatMap(effort => effort.zone ?? []);
  return {
    title,
    sport,
    kind: entry.kind,
    isDemanding: entry.kind === 'hard' || entry.kind === 'test',
    steps,
    legs,
    lastStep: Math.max(0, steps.length - 1, legs.bike?.lastStep || legs.run?.lastStep || 0),
    topZone: ['Z2', ...zones].sort().pop(),
    rehearses: entry.rehearses ?? efforts.some(effort => effort.racePace),
    phases: entry.phases ?? ['base', 'build', 'peak'],
    racePace: entry.racePace,
    experienced: entry.experienced,
    minS: (entry.minMinutes ?? 0) * MINUTE_S,
    setAt: entry.setAt ?? 0.5,
    easyZone: entry.easyZone ?? 'Z2',
    easyLabel: entry.easyLabel,
    frameLabel: entry.frameLabel,
    drill: entry.drill && drillOf(entry),
    topUps: sport === 'swim' ? topUpsOf(entry) : [],
    test: entry.test,
  };
}

const BY_SPORT = mapValues({ swim, bike, run, brick, strength }, (entries, sport) =>
  Object.entries(entries).map(([title, entry]) => readWorkout(entry, title, sport)),
);

export const WORKOUTS = Object.fromEntries(
  Object.values(BY_SPORT)
    .flat()
    .map(workout => [workout.title, workout]),
);

/** The workouts by sport, then by kind. */
export const WORKOUTS_BY_KIND = mapValues(BY_SPORT, workouts =>
  groupBy(workouts, workout => workout.kind),
);

/** Each sport's easy workout, which fits any length of session. */
export const PLAIN_WORKOUTS = {
  swim: WORKOUTS.swimEasy,
  bike: WORKOUTS.bikeEndurance,
  run: WORKOUTS.runEasy,
  brick: WORKOUTS.brickEasy,
  strength: WORKOUTS.strengthCore,
};
