export { selectConsistencyBreakdown, selectRecentTally } from './consistency.js';
export { selectFitnessForecast, selectFitnessHistory, selectLoadTrend } from './fitness.js';
export { selectHasProgress, selectTotals, selectWeeklyLoad } from './volume.js';
export { shareProgressImage } from './share.js';
