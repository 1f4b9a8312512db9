export { decideDeleted, decideUnmerged } from './decisions.js';
export { activityLoad } from './load.js';
export { manualEntryRefusals, manualRecords, startClockOf } from './manualEntry.js';
export { isDoubtfulMatch, matchDay } from './match.js';
export { mergeSources } from './merge.js';
export { personalRecords } from './personalRecords.js';
export { summariseRecording } from './recording.js';
export { sourceId } from './sourceId.js';
