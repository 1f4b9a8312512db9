import * as accountRecords from './accountRecords.js';
import * as activityRecords from './activityRecords.js';
import * as seasonRecords from './seasonRecords.js';
import { plan } from './planRecords.js';
import * as releasedRecords from './releasedRecords.js';
import * as trainingRecords from './trainingRecords.js';
import * as zoneRecords from './zoneRecords.js';

export * from './vocabulary.js';
export { Refusal } from './Refusal.js';

/** The schema of each kind of record that is stored on the phone and synced. */
export const recordSchemas = {
  ...accountRecords,
  plan,
  ...releasedRecords,
  ...trainingRecords,
  ...seasonRecords,
  ...zoneRecords,
  ...activityRecords,
};

export const RECORD_KINDS = Object.keys(recordSchemas);
export const RELEASED_KINDS = Object.keys(releasedRecords);

export const idsOf = (records = []) => records.map(record => record.id);
