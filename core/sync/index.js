export { changeSchema, PLAN_PART_KINDS } from './changes.js';
export { IMAGE_TYPES, MAX_IMAGE_BYTES, MAX_SYNC_ENTRIES } from './limits.js';
export { filterChange, mergeChanges, splitChange, touchesRecords } from './reshape.js';
