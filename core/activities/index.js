export { contenders } from './bests.js';
export * from './credit.js';
export {
  decideCorrected,
  decideDeleted,
  decideHandedOn,
  decideMerged,
  decideRestored,
  decideUnmerged,
  linksDropped,
  linksHandedOn,
} from './decisions.js';
export { activityLoad } from './load.js';
export { manualRecords, startClockOf } from './manualEntry.js';
export { canMatch, isDoubtfulMatch, matchDay } from './match.js';
export { mergeWeek } from './merge.js';
export { mergeDoubt } from './mergeDoubts.js';
export { believableSpeedMps } from './metrics.js';
export { asLabel, isRealWorkout, measured } from './outsideValues.js';
export { personalRecords } from './personalRecords.js';
export { sourceId } from './sourceId.js';
export { twinPairs } from './twins.js';
export { entryFieldsOf, readTypedEntry } from './typedEntry.js';
export { sourcesByWeek, weekNumberOf } from './weeks.js';
