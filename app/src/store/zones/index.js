export * from './selectors.js';
export { selectZonesAt } from './thresholds.js';
export * from './thunks.js';
