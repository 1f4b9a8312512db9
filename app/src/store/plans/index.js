export { selectActivePlans, selectCanAddPlan, selectCanFollowPlan } from './selectors.js';
export { archivePlans, createPlan, previewPlan, switchToPlan } from './thunks.js';
