export { changeProblems } from './change/changeProblems.js';
export { previewReschedule } from './change/previewReschedule.js';
export { reschedulePlan } from './change/reschedulePlan.js';
export { restartPlan } from './change/restartPlan.js';
export { generatePlan } from './generatePlan.js';
export { defaultSessionsPerWeek } from './goal/defaults.js';
export { hasLongTaper } from './goal/demands.js';
export { goalProblems } from './goal/problems.js';
export {
  dayLimitS,
  HARD_GAP_DAYS,
  MAX_SESSIONS_PER_DAY,
  MAX_WEEKLY_GROWTH,
  RACE_WEEKS_AHEAD,
  RUN_LOOKBACK_DAYS,
  runLimitS,
  SESSIONS_PER_WEEK,
} from './limits.js';
export { planWeeks } from './season/weeks.js';
export { summarisePlan } from './summary.js';
export { tuneUpChoices } from './tuneUps.js';
