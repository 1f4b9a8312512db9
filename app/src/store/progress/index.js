export { selectConsistencyBreakdown, selectRecentTally } from './consistency.js';
export { selectFitnessForecast, selectFitnessHistory, selectLoadTrend } from './fitness.js';
export { shareProgressImage } from './share.js';
export { selectHasProgress, selectTotals, selectWeeklyLoad } from './volume.js';
