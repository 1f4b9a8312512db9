import {
  MIN_SESSION_S,
  limitWorkoutRun,
  sportSeconds,
  swapWorkoutSport,
} from '../workouts/index.js';
import { isFinished } from './rebuild.js';
import { resized } from './resized.js';
import { afterTimeOff } from './sessionBack.js';
import { atTestedPace, testedCssMps, withinReach } from './swims.js';
import { hindranceOn } from './timeOff.js';

function aroundTimeOff({ plan, timeOff }, date, coached) {
  const hindrance = hindranceOn(date, coached, timeOff);
  if (!hindrance) return undefined;
  const [sport] = hindrance.openSports;
  if (!sport || coached.tuneUpId) return { coached, excused: hindrance.reason };
  const leg = resized(swapWorkoutSport(coached, sport, plan), sportSeconds(coached, sport));
  return { coached: leg, adjustment: 'oneLeg' };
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
  // What was marked done or linked stays as it was when the athlete did it.
  if (mark.status === 'done') return { coached: mark.session, adjustment: asked.adjustment };
  return isFinished(mark) ? { ...asked, coached: mark.session } : asked;
}
