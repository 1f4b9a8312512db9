import { DAY_S, recordingRecords } from '@tercet/core';
import { union } from 'es-toolkit';
import { saveSources } from '../../activities/index.js';
import { updateConnection } from '../connection.js';
import { isSameRecording } from '../detailRecords.js';
import { selectConnection } from '../selectors.js';
import { selectFollowedSources } from './selectors.js';

export const epochS = instant => Math.floor(new Date(instant) / 1000);
const instantOf = seconds => new Date(seconds * 1000).toISOString();

/**
 * Where the next page starts; 0 after an empty one, which alone marks the end. Going by time, no
 * upload or deletion can shift the pages. A full page is overlapped by a day, for activities that
 * start in the same second or whose true start is hidden.
 */
function nextBefore(sources, { before = Infinity, count }) {
  if (!sources.length) return 0;
  const oldest = Math.min(...sources.map(({ startAt }) => epochS(startAt)));
  const overlaps = sources.length === count && oldest + DAY_S < before;
  return overlaps ? oldest + DAY_S : Math.min(oldest, before - 1);
}

/** Outdated best efforts go at once and are fetched anew. */
export const saveListed =
  sources =>
  (dispatch, getState, { clock }) =>
    dispatch(
      saveSources(
        sources.map(source => {
          const stored = getState().records.source[source.id] ?? source;
          return isSameRecording(stored, source)
            ? { source }
            : { source, ...recordingRecords(source.id, { retryAt: clock.now().toISOString() }) };
        }),
      ),
    );

/** Imports a page of the list, notes what it should have held too, and gives the next `before`. */
export const importPage = (strava, page) => async (dispatch, getState) => {
  const sources = await strava.list(page);
  await dispatch(saveListed(sources));

  const next = nextBefore(sources, page);
  const [from, until] = [instantOf(next), page.before && instantOf(page.before)];
  const listed = new Set(sources.map(({ id }) => id));
  const missing = selectFollowedSources(getState())
    .filter(({ id }) => strava.readsPrivate && !listed.has(id))
    .filter(({ startAt }) => startAt >= from && (!until || startAt < until))
    .map(({ id }) => id);
  const { unlistedIds = [] } = selectConnection(getState(), 'strava');
  await dispatch(updateConnection('strava', { unlistedIds: union(unlistedIds, missing) }));
  return next;
};
