export * from './selectors.js';
export { syncEverything, syncNow } from './syncNow.js';
export { changesPulled } from './syncSlice.js';
