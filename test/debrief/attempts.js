// An athlete's attempts at the library's workouts, with the truth about each repeat.
import { HOUR_S, MINUTE_S, blockTargets, racePacing, zoneSets } from '@tercet/core';
import { buildWorkout } from '../../core/workouts/buildWorkout.js';
import { WORKOUTS } from '../../core/workouts/library/index.js';
import { recordOuting } from './outing.js';

const MINUTES = { swim: [35, 45, 60], bike: [50, 75, 120], run: [40, 55, 80] };
// How far a missed repeat lies outside its band.
const MISSED_BY = { swim: [0.04, 0.07], bike: [0.08, 0.15], run: [0.04, 0.08] };

const TESTED = { power: false, hr: false, pace: false, swim: false };
const THRESHOLDS = {
  ftpW: 250,
  lthrBpm: 168,
  bikeLthrBpm: 162,
  runSpeedMps: 1000 / 260,
  cssMps: 100 / 105,
};

export function targetContext(sport, { type = 'half', estimated = TESTED } = {}) {
  const thresholds = { ...THRESHOLDS, estimated };
  const pacing = racePacing({ type, level: 'intermediate' }, thresholds);
  return { sport, zones: zoneSets(thresholds), pacing };
}

export function aWorkout(title, minutes, step = 2) {
  const zone = WORKOUTS[title].racePace === 'fast' ? 'Z4' : 'Z3';
  const raceZones = { swim: zone, bike: zone, run: zone };
  const recipe = { step, level: 'intermediate', raceZones, runS: 20 * MINUTE_S };
  return buildWorkout(WORKOUTS[title], minutes * MINUTE_S, recipe);
}

export const WITH_TARGETS = Object.values(WORKOUTS).filter(
  ({ sport, kind }) => MINUTES[sport] && !['test', 'learn', 'regular'].includes(kind),
);

export function atAnySize(workout, random) {
  const { title, sport, lastStep } = workout;
  const step = Math.floor(random.between(0, lastStep + 1));
  return aWorkout(title, random.oneOf(MINUTES[sport]), step) ?? atAnySize(workout, random);
}

function partsOf(block, outcome, { context, random, restsStanding }) {
  const place = random.between(0.1, 0.9);
  const missedBy = random.between(...MISSED_BY[context.sport]);
  function effortIn({ zone, racePace }, result = 'hit') {
    const levelIn = ({ kind, low, high }) => {
      const by = kind === 'hr' ? 0.05 : missedBy;
      return { hit: low + place * (high - low), over: high * (1 + by), under: low * (1 - by) }[
        result
      ];
    };
    const [effort, hr] = blockTargets({ zone, racePace, durationS: HOUR_S }, context).map(levelIn);
    return { effort, hr };
  }
  const work = effortIn(block, outcome);
  const durationS = block.distanceM / work.effort || random.around(block.durationS, 0.02);
  const recoveryS = block.recovery?.durationS ?? (context.sport === 'swim' ? 20 : 0);
  if (!recoveryS) return [{ ...work, durationS }];
  const rest = { ...effortIn({ zone: 'Z1' }), ...(restsStanding && { effort: 0 }) };
  const restS = recoveryS * random.between(0.95, 1.4);
  return [
    { ...work, durationS },
    { ...rest, durationS: restS },
  ];
}

function withStop(parts, random) {
  const part = random.oneOf(parts.filter(({ durationS }) => durationS > 100));
  const beforeS = part.durationS * random.between(0.1, 0.9);
  const stop = {
    effort: 0,
    hr: 115,
    durationS: random.between(10, 70),
    isPaused: random.chance(0.5),
  };
  const halted = [
    { ...part, durationS: beforeS },
    { ...stop, sameLap: true },
    { ...part, durationS: part.durationS - beforeS, sameLap: true },
  ];
  return parts.flatMap(each => (each === part ? halted : each));
}

/** `truth` holds each repeat's outcome. An attempt that is not `isFlawed` hits them all. */
export function anAttempt(random, { workout, lapping, isFlawed, hasPower }) {
  const { sport, blocks, title } = workout;
  const type = WORKOUTS[title].racePace === 'fast' ? 'sprint' : 'half';
  const context = targetContext(sport, { type });
  const habits = { context, random, restsStanding: sport === 'swim' || random.chance(0.15) };

  const efforts = blocks.flatMap(block => Array(block.repeat).fill(block));
  const hasTarget = block => block.part === 'main' && block.zone > 'Z2' && !block.byFeel;
  const count = efforts.filter(hasTarget).length;
  const doneCount =
    isFlawed && random.chance(0.4) ? Math.ceil(count * random.between(0.4, 0.8)) : count;
  const truth = [];
  let parts = efforts.flatMap(block => {
    if (!hasTarget(block)) return partsOf(block, 'hit', habits);
    const misses = block.zone === 'Z6' ? ['under'] : ['under', 'over'];
    const tried = isFlawed && random.chance(0.3) ? random.oneOf(misses) : 'hit';
    truth.push(truth.length < doneCount ? tried : 'missing');
    return truth.at(-1) === 'missing' ? [] : partsOf(block, tried, habits);
  });

  // A longer warm-up, or a watch that was started late.
  parts[0].durationS = Math.max(MINUTE_S, parts[0].durationS + random.between(-5, 12) * MINUTE_S);
  while (sport !== 'swim' && random.chance(0.55)) parts = withStop(parts, random);
  if (random.chance(0.2)) random.oneOf(parts).sameLap = true;

  const { activity, ...recorded } = recordOuting(sport, parts, random, { lapping, hasPower });
  return { session: { ...workout, activities: [activity] }, ...recorded, context, truth };
}
