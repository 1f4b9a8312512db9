export {
  selectFollowedPlan,
  selectHandovers,
  selectLastPlan,
  selectFollowingFromToday,
  selectPhases,
  selectPlan,
  selectPlans,
  selectTimeOff,
  selectTimeOffOn,
} from './planSelectors.js';
export * from './sessionSelectors.js';
export * from './changeSelectors.js';
export * from './credit.js';
export * from './marks.js';
export * from './ownSessions.js';
export * from './ownWeeks.js';
export * from './schedule.js';
export * from './replies.js';
export * from './timeOff.js';
export { keepDiary, selectMarksAtChange } from './diary.js';
export { selectFactsForNew } from './facts.js';
export { describeChange } from './describeChange.js';
