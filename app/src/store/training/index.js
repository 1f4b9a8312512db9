export {
  selectFollowedPlan,
  selectLastPlan,
  selectNextFollowing,
  selectPhases,
  selectPlan,
  selectPlans,
  selectTimeOff,
  selectTimeOffOn,
} from './planSelectors.js';
export * from './sessionSelectors.js';
export { selectPlanChanges, selectSilence, selectUnreadChange } from './changeSelectors.js';
export * from './marks.js';
export * from './replan.js';
export * from './replies.js';
export * from './timeOff.js';
export { adaptPlan } from './adapt.js';
export { describeChange } from './describeChange.js';
