import { Refusal } from '@tercet/core';
import { isDamage } from './damage.js';

/** For the `catch` of any write to the phone's storage: reports it, and tells the athlete. */
export const failedWrite = crashReports => error => {
  crashReports.record(error);
  throw Object.assign(new Refusal(isDamage(error) ? 'databaseDamaged' : 'writeFailed'), {
    cause: error,
  });
};
