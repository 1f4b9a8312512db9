export * from './selectors.js';
export * from './thunks.js';
