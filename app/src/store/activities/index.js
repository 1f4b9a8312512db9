export {
  selectActivities,
  selectActivitiesBetween,
  selectActivity,
  selectPersonalRecords,
} from './selectors.js';
