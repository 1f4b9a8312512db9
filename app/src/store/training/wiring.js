export { adaptPlan as catchUp, watchTraining as watch } from './adapt.js';
