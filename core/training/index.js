export { parseActualTime } from './actualTime.js';
export { dueAdaptations, reopenedCuts } from './adaptation.js';
export { automaticChanges, replyTo } from './changes.js';
export { comebackRamp } from './comeback.js';
export { CURRENT_HOURS_DAYS, currentWeeklyHours } from './currentHours.js';
export { derivePlan, inSessionOrder } from './derivePlan.js';
export { followedPeriods, nextFollowing, withPlanStatus } from './following.js';
export { canMove, moveJudge } from './moves.js';
export { fixedSessions, isFinished, withRebuild } from './rebuild.js';
export { seasonSummary, talliedWeeks } from './seasonSummary.js';
export { unexplainedSilence } from './silence.js';
export {
  CONSISTENCY_DAYS,
  consistencyOf,
  countsAsTraining,
  sessionsBetween,
  tallySessions,
} from './tally.js';
export { TIME_OFF_REASONS, checkedTimeOff, timeOffCovers } from './timeOff.js';
