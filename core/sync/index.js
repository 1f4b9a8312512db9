export { changeSchema, PLAN_PART_KINDS } from './changes.js';
export { MAX_IMAGE_BYTES, MAX_SYNC_ENTRIES } from './limits.js';
