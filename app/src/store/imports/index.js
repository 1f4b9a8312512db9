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
export { importDetails } from './importDetails.js';
export { selectDetailProgress, selectIsHistoryArriving } from './undetailed.js';
