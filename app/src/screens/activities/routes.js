import { ActivityScreen } from './detail/ActivityScreen.js';
import { FileImportScreen } from './files/FileImportScreen.js';
import { ActivityFormScreen } from './form/ActivityFormScreen.js';
import { ActivitiesScreen } from './list/ActivitiesScreen.js';

export const routes = {
  Activities: ActivitiesScreen,
  Activity: ActivityScreen,
  ActivityForm: ActivityFormScreen,
  FileImport: FileImportScreen,
};
