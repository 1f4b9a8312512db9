export * from './putAway.js';
export { isWeekOfReturn, selectSeasonChart } from './seasonChart.js';
export * from './selectors.js';
export * from './thunks.js';
