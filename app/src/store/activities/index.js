export {
  correctActivity,
  deleteActivity,
  keepApart,
  mergeActivities,
  restoreSources,
  unmergeActivity,
} from './edits.js';
export { importFile } from './importFile.js';
export { saveManualEntry, selectTwinOfEntry } from './manualEntries.js';
export {
  selectActivitiesBetween,
  selectActivity,
  selectLatestMergeDoubt,
  selectLatestWeeks,
  selectMergeDoubt,
  selectPersonalRecords,
} from './selectors.js';
export { readCurve, readCurves, readRecording, removeSources, saveSources } from './sources.js';
