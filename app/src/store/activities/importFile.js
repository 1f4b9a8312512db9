import {
  Refusal,
  addDays,
  checkFileSize,
  decideRestored,
  fileRecords,
  readActivityFile,
} from '@tercet/core';
import { selectToday } from '../device/selectors.js';
import { paced } from '../pacing.js';
import { write } from '../records/write.js';
import { selectActivity } from './selectors.js';
import { saveSources } from './sources.js';

/**
 * Imports a picked file, or throws a Refusal. `sport` answers an earlier `needsSport`.
 * @returns `{status: 'added' | 'known', sourceIds}` or `{status: 'needsSport', leg}`
 */
export const importFile =
  (file, { sport, onProgress } = {}) =>
  async (dispatch, getState) => {
    checkFileSize(file.size, file.name);
    const bytes = await file.read().catch(() => {
      throw new Refusal('fileUnreadable');
    });
    const legs = await readActivityFile(bytes, file.name, { sport, onProgress: paced(onProgress) });
    // Tomorrow has already begun on the far side of the date line.
    const tomorrow = addDays(selectToday(getState()), 1);
    if (legs.some(leg => leg.localDate > tomorrow)) throw new Refusal('fileInFuture');

    const items = legs.map(fileRecords);
    const fresh = items.filter(({ source }) => !selectActivity(getState(), source.id));
    const unnamed = fresh.find(({ source }) => !source.sport);
    if (unnamed) return { status: 'needsSport', leg: unnamed.source };
    await dispatch(saveSources(fresh));
    const sourceIds = items.map(({ source }) => source.id);
    return { status: fresh.length ? 'added' : 'known', sourceIds };
  };

/** Takes back the deletes that hide these sources. */
export const restoreSources = ids => (dispatch, getState) => {
  const { source, sourceDecision } = getState().records;
  const restored = decideRestored(ids, Object.values(source), sourceDecision);
  return dispatch(write({ put: { sourceDecision: restored } }));
};
