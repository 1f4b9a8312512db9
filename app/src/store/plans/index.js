export * from './putAway.js';
export { selectSeasonChart } from './seasonChart.js';
export * from './selectors.js';
export * from './thunks.js';
