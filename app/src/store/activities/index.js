export { deleteActivity, saveManualEntry, unmergeActivity } from './edits.js';
export { importFile, restoreSources } from './importFile.js';
export { findPersonalRecords, prepareHistory } from './prepareHistory.js';
export {
  selectActivities,
  selectActivitiesBetween,
  selectActivity,
  selectHistoryVersion,
  selectLatestWeeks,
  selectPersonalRecords,
} from './selectors.js';
export { readCurve, removeSources, saveSources } from './sources.js';
