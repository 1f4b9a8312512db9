export * from './pastZones.js';
export * from './selectors.js';
export * from './thunks.js';
