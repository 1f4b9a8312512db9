import { memoize } from 'es-toolkit';
import {
  MIN_SESSION_S,
  easeWorkout,
  limitWorkoutRun,
  resizeWorkout,
  roundToStepS,
  sportSeconds,
  swapWorkoutSport,
} from '../workouts/index.js';
import { hindranceOn } from './timeOff.js';

// Building workouts is most of the work of deriving a season, and few change from tap to tap.
const sizesOf = memoize(session => memoize(durationS => resizeWorkout(session, durationS)), {
  cache: new WeakMap(),
});
const resized = (session, durationS) => sizesOf(session)(durationS);

/**
 * Rounds the sessions of a comeback so that they add up to their share. Half of a short session is
 * less than any session can be, so some of those become rest: a length of 0.
 */
export function createComebackRounding() {
  let owedS = 0;
  return wantedS => {
    owedS += wantedS;
    const lengthS = owedS < MIN_SESSION_S / 2 ? 0 : Math.max(MIN_SESSION_S, roundToStepS(owedS));
    owedS -= lengthS;
    return lengthS;
  };
}

function aroundTimeOff({ plan, timeOff }, date, coached) {
  const hindrance = hindranceOn(date, coached, timeOff);
  if (!hindrance) return undefined;
  const [sport] = hindrance.openSports;
  if (!sport || coached.tuneUpId) return { coached, excused: hindrance.reason };
  const leg = resized(swapWorkoutSport(coached, sport, plan), sportSeconds(coached, sport));
  return { coached: leg, adjustment: 'oneLeg' };
}

function afterTimeOff({ comebackSteps, roundComeback }, { coached, excused }) {
  const step = comebackSteps.get(coached.id);
  if (!step || excused) return undefined;
  if (coached.tuneUpId) return { coached, excused: 'comeback' };
  const lengthS = roundComeback(step.share * coached.plannedDurationS);
  const eased = easeWorkout(coached, 'easy');
  if (!lengthS) return { coached: eased, excused: 'comeback' };
  return {
    coached: resized(eased, Math.min(lengthS, coached.plannedDurationS)),
    adjustment: 'comeback',
  };
}

/** `{coached, adjustment?, excused?}`: the session that the coach now asks for, and why. */
export function coachSession(context, { prescribed, mark, date }, lengthS) {
  if (mark.status === 'done') return { coached: mark.session };

  const limitS = context.runLog.limitS(prescribed, date);
  const safe = limitWorkoutRun(prescribed, limitS);
  const coached = limitWorkoutRun(resized(safe, lengthS), limitS);
  const isHeldBack = safe !== prescribed && sportSeconds(coached, 'run') >= limitS;
  const change = Math.sign(coached.plannedDurationS - prescribed.plannedDurationS);
  const adjustment = isHeldBack ? 'runLimit' : ['lighter', undefined, 'longer'][change + 1];

  const result = aroundTimeOff(context, date, coached) ?? { coached, adjustment };
  return afterTimeOff(context, result) ?? result;
}
