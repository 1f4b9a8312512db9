import { hasPlanWithoutPhases } from '../db/records.js';
import { HttpError } from '../HttpError.js';

/**
 * Release 1.0 can't follow a plan that a later app has made or upgraded. It always names a
 * `lastEntryId`; a script that keeps no copy doesn't, and is served in any version.
 */
const isOutdated = (db, userId, { version, lastEntryId }) =>
  version === 1 && lastEntryId !== undefined && hasPlanWithoutPhases(db, userId);

/** Throws unless the phone can go on from where the account is. */
export async function checkPosition(db, userId, request, position) {
  if (!position) throw new HttpError(410, 'account_deleted');
  if (await isOutdated(db, userId, request)) throw new HttpError(426, 'app_outdated');
  if (position.hasLostHistory) throw new HttpError(409, 'history_lost');
}
