export { selectConsistencyBreakdown, selectRecentTally } from './consistency.js';
export { selectFitnessForecast, selectFitnessHistory, selectLoadTrend } from './fitness.js';
export { prepareHistory } from './history.js';
export { shareProgressImage } from './share.js';
export { selectHasProgress, selectTotals, selectWeeklyLoad } from './volume.js';
