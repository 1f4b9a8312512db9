export { connect, disconnect, importActivities, removeImported } from './importActivities.js';
export {
  isOn,
  selectConnection,
  selectHasConnection,
  selectImportedCount,
  selectIsAtWork,
  selectIsStalled,
  selectLastImportAt,
  selectSourcesFrom,
} from './selectors.js';
export { selectIsHistoryArriving } from './selectIsHistoryArriving.js';
export { importDetails } from './importDetails.js';
export { selectDetailProgress } from './strava/selectors.js';
