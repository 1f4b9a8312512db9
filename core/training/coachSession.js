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
import { atTestedPace, testedCssMps, withinReach } from './swims.js';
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
function comebackLengthS(wantedS, soFar) {
  const dueS = soFar.owedS + wantedS;
  const lengthS = dueS < MIN_SESSION_S / 2 ? 0 : Math.max(MIN_SESSION_S, roundToStepS(dueS));
  soFar.owedS = dueS - lengthS;
  return lengthS;
}

function aroundTimeOff({ plan, timeOff }, date, coached) {
  const hindrance = hindranceOn(date, coached, timeOff);
  if (!hindrance) return undefined;
  const [sport] = hindrance.openSports;
  if (!sport || coached.tuneUpId) return { coached, excused: hindrance.reason };
  const leg = resized(swapWorkoutSport(coached, sport, plan), sportSeconds(coached, sport));
  return { coached: leg, adjustment: 'oneLeg' };
}

function afterTimeOff({ comebacks }, { coached, excused }, soFar) {
  if (excused || !comebacks.has(coached.id)) return undefined;
  const { share, mostS } = comebacks.get(coached.id);
  // Once the easy days are over, only training that is still too long is touched.
  const isTooLong = coached.plannedDurationS > mostS && !coached.tuneUpId;
  if (share === Infinity && !isTooLong) return undefined;
  if (coached.tuneUpId) return { coached, excused: 'comeback' };
  const lengthS = comebackLengthS(Math.min(share * coached.plannedDurationS, mostS), soFar);
  const eased = easeWorkout(coached, 'easy');
  if (!lengthS) return { coached: eased, excused: 'comeback' };
  return {
    coached: resized(eased, Math.min(lengthS, coached.plannedDurationS)),
    adjustment: 'comeback',
  };
}

function beforeTimeOff(context, { prescribed, date }, lengthS, soFar) {
  if (!lengthS) return { coached: resized(prescribed, MIN_SESSION_S), excused: 'tuneUp' };
  const limitS = context.mostRunS(prescribed, date, soFar.runs);
  if (prescribed.tuneUpId && sportSeconds(prescribed, 'run') > limitS) {
    return { coached: prescribed, adjustment: 'unready' };
  }

  const cssMps = testedCssMps(context.swimTests, date);
  const safe = limitWorkoutRun(prescribed, limitS);
  const coached = limitWorkoutRun(resized(atTestedPace(safe, cssMps), lengthS), limitS);
  const lesson = withinReach(coached, soFar.swimM, cssMps);
  if (lesson !== coached) return { coached: lesson, adjustment: 'stillLearning' };

  const isHeldBack = safe !== prescribed && sportSeconds(coached, 'run') >= limitS;
  const change = Math.sign(coached.plannedDurationS - prescribed.plannedDurationS);
  const adjustment = isHeldBack ? 'runLimit' : ['lighter', undefined, 'longer'][change + 1];
  return { coached, adjustment };
}

/** `{coached, adjustment?, excused?}`: the session that the coach now asks for, and why. */
export function coachSession(context, slot, lengthS, soFar) {
  const { mark, date } = slot;
  const usual = beforeTimeOff(context, slot, lengthS, soFar);
  const possible = usual.excused ? usual : (aroundTimeOff(context, date, usual.coached) ?? usual);
  const asked = afterTimeOff(context, possible, soFar) ?? possible;
  // What was marked done stays as it was when the athlete did it.
  return mark.status === 'done' ? { coached: mark.session, adjustment: asked.adjustment } : asked;
}
