export { selectConsistencyBreakdown, selectRecentTally } from './consistency.js';
export { selectFitnessForecast, selectFitnessHistory, selectLoadTrend } from './fitness.js';
export { prepareFitness, prepareTotals } from './prepare.js';
export { selectLogWeeks } from './log.js';
export { selectIntensityReader, selectPeaksReader } from './recordings.js';
export { shareProgressImage } from './share.js';
export { selectTotals, selectWeekTotal } from './totals.js';
export { selectOutings, selectHasProgress, selectWeeklyLoad } from './volume.js';
