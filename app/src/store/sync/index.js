export * from './selectors.js';
export { dismissRescue, syncEverything, syncNow } from './syncNow.js';
export { changesPulled } from './syncSlice.js';
