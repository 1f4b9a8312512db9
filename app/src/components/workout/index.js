export { KeyTargets } from './KeyTargets.js';
export { WorkoutBlocks } from './WorkoutBlocks.js';
export { WorkoutProfile } from './WorkoutProfile.js';
export { ZoneBadge } from './ZoneBadge.js';
