export * from './changes.js';
export { namingDone } from './done.js';
export * from './limits.js';
export { latestStamp, mergeCopies } from './merge.js';
export { DEFAULT_REMINDERS } from './mergeRules.js';
export { chosenParts, editedParts, editsOf, partsOf } from './parts.js';
export { partedMarks } from './repeats.js';
