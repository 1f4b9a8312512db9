export { KeyTargets } from './KeyTargets.js';
export { PairedLines } from './PairedLines.js';
export { useBlockTexts } from './useBlockTexts.js';
export { WorkoutBlocks } from './WorkoutBlocks.js';
export { WorkoutProfile } from './WorkoutProfile.js';
export { ZoneBadge } from './ZoneBadge.js';
