export { deleteActivity, saveManualEntry, unmergeActivity } from './edits.js';
export { importFile, restoreSources } from './importFile.js';
export { prepareHistory } from './prepareHistory.js';
export {
  selectActivities,
  selectActivitiesBetween,
  selectActivity,
  selectLatestWeeks,
  selectPersonalRecords,
} from './selectors.js';
export { readCurve, removeSources, saveSources } from './sources.js';
