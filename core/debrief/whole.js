import { chunk, maxBy, pick, sumBy } from 'es-toolkit';
import { MINUTE_S } from '../calendar/index.js';
import { ENDURANCE_SPORTS } from '../model/index.js';
import { guidesOf, outcomeOf } from './guides.js';
import { meanOf, movingSteps, swimEfforts } from './stretches.js';

const HARD_FROM_S = 15 * MINUTE_S;
// Recoveries may be walked or coasted.
const SLOWEST_EASY = 0.9;

const workS = block => block.repeat * block.durationS;

/** A swimmer's rests are no part of their pace. */
const averageOf = (activity, recording, guide) =>
  (guide.kind === 'swim' && recording && meanOf(swimEfforts(recording))) ||
  guide.averageOf(activity);

/** The time at threshold or above, by whole minutes, so that a surge out of a corner is none. */
function hardSeconds(activity, recording, guide) {
  const { sport, durationS } = activity;
  const threshold = guide.targetOf({ zone: 'Z4' }).low;
  const steps = recording ? movingSteps(sport, recording, guide) : [];
  if (!steps.length) return guide.averageOf(activity) >= threshold ? durationS : 0;
  const minutes = chunk(steps, Math.ceil(MINUTE_S / recording.stepS));
  return minutes.filter(minute => meanOf(minute) >= threshold).flat().length * recording.stepS;
}

/**
 * `{hardS}` if an activity was hard training, whatever was planned. The best tested guide decides.
 * An estimate may be far too low, so without a test it takes two guides that agree.
 */
export function hardEffort(activity, recording, context) {
  // A game of football tells only by the pulse.
  if (!ENDURANCE_SPORTS.includes(activity.sport)) {
    const pulse = recording && pick(recording, ['stepS', 'hr']);
    return hardEffort({ ...activity, sport: 'run', distanceM: 0 }, pulse, context);
  }
  const guides = guidesOf(activity, context);
  const judges = guides[0]?.isEstimated === false ? [guides[0]] : guides.length > 1 && guides;
  const hardS = judges && Math.min(...judges.map(guide => hardSeconds(activity, recording, guide)));
  return hardS >= HARD_FROM_S ? { hardS } : undefined;
}

/** The averages that the workout can give in this time, however long its easy parts became. */
function averageBand(blocks, durationS, guide) {
  const work = blocks.filter(({ zone }) => zone >= 'Z3');
  const easyS = Math.max(0, durationS - sumBy(work, workS));
  const easyZone = blocks.every(({ zone }) => zone === 'Z1') ? 'Z1' : 'Z2';
  const edge = (side, easy) =>
    (sumBy(work, block => workS(block) * guide.targetOf(block)[side]) + easyS * easy) /
    (sumBy(work, workS) + easyS);
  return {
    kind: guide.kind,
    low: edge('low', SLOWEST_EASY * guide.targetOf({ zone: 'Z1' }).low),
    high: edge('high', guide.targetOf({ zone: easyZone }).high),
  };
}

function judgeAverage({ blocks, activity, recording, isSteady }, guide) {
  const value = averageOf(activity, recording, guide);
  const band = averageBand(blocks, activity.durationS, guide);
  const easyParts = blocks.filter(({ zone }) => zone < 'Z3');
  const easiest = maxBy(easyParts, block => workS(block) * Number(block.part === 'main'));
  const target = isSteady && easiest ? guide.targetOf(easiest) : band;
  const verdicts = {
    over: value > band.high * (1 + guide.farOver) ? 'muchTooHard' : 'tooHard',
    hit: outcomeOf(value, target, guide) === 'under' ? 'gentle' : 'onTarget',
    // A swim's time may include its rests and drills.
    under: guide.kind === 'swim' ? 'gentle' : 'tooEasy',
  };
  const verdict = verdicts[outcomeOf(value, band, guide)];
  return { verdict, value, target, isEstimated: guide.isEstimated };
}

/** `{verdict, value, target, isEstimated}` for an activity's average, by its guides. */
export function judgeWhole(leg, guides) {
  const equals = guides.filter(guide => guide.isEstimated === guides[0].isEstimated);
  const opinions = equals.map(guide => judgeAverage(leg, guide));
  const alarms = opinions.filter(({ verdict }) => verdict === 'muchTooHard');
  const calm = opinions.find(({ verdict }) => ['onTarget', 'gentle'].includes(verdict));
  if (alarms.length > (guides[0].isEstimated ? 1 : 0)) {
    return { ...alarms[0], isCertain: true, ...(calm && { verdict: 'tooHard' }) };
  }
  // Wind, heat and ground move pace and pulse a little apart, so either one on target will do.
  return calm ?? opinions[0];
}
