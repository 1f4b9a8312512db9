export { selectActivePlans, selectCanAddPlan, selectCanFollowPlan } from './selectors.js';
export { archivePlans, createPlan, switchToPlan } from './thunks.js';
