export { selectConsistencyBreakdown, selectRecentTally } from './consistency.js';
export { selectFitnessForecast, selectFitnessHistory, selectLoadTrend } from './fitness.js';
export { prepareProgress } from './prepareProgress.js';
export { shareProgressImage } from './share.js';
export { selectTotals } from './totals.js';
export { selectHasProgress, selectWeeklyLoad } from './volume.js';
