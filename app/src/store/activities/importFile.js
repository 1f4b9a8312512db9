import { createSelector } from '@reduxjs/toolkit';
import { Refusal, addDays, fileRecords, forEachFile, readActivityFile } from '@tercet/core';
import { attemptAsync, noop, throttle } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { paced } from '../pacing.js';
import { selectAll } from '../records/selectors.js';
import { saveSources } from './sources.js';

// Every write has the screens look at the history again, and a long one would hold them up.
const BATCH_SIZE = 20;
const TELLING_MS = 400;

const startKey = ({ startAt, device }) => `${startAt} ${device ?? ''}`;

const selectFileSourcesByStart = createSelector(
  [selectAll('source')],
  sources =>
    new Map(sources.filter(each => each.provider === 'file').map(each => [startKey(each), each])),
);

/** A recording is stored again when the first release kept less of it, or its file ended earlier. */
function statusOf(leg, stored, { sourceDetail }) {
  if (!stored) return 'added';
  const isLonger = stored.incomplete && (!leg.incomplete || leg.elapsedS > stored.elapsedS);
  const isFuller = !leg.incomplete && sourceDetail[stored.id]?.hasRecording === undefined;
  return isLonger || isFuller ? 'updated' : 'known';
}

/** A file's outcome, with the `items` to store. */
async function readFile(file, { sport, onProgress }, getState) {
  const legs = await readActivityFile(await file.read(), file.name, { sport, onProgress });
  const state = getState();
  // Tomorrow has already begun on the far side of the date line.
  const tomorrow = addDays(selectToday(state), 1);
  if (legs.some(leg => leg.localDate > tomorrow)) throw new Refusal('fileInFuture');

  const found = legs.map(leg => {
    const stored =
      state.records.source[fileRecords(leg).source.id] ??
      selectFileSourcesByStart(state).get(startKey(leg));
    return { ...fileRecords(leg, stored), stored, status: statusOf(leg, stored, state.records) };
  });
  const items = found.filter(({ status }) => status !== 'known');
  const unnamed = items.find(({ source }) => !source.sport);
  if (unnamed?.stored) return readFile(file, { sport: unnamed.stored.sport, onProgress }, getState);
  if (unnamed) return { status: 'needsSport', leg: unnamed.source };
  return {
    status: ['added', 'updated', 'known'].find(each => found.some(({ status }) => status === each)),
    sourceIds: found.map(({ source }) => source.id),
    items,
  };
}

/** A zip of one activity, as Garmin Connect exports it, fares as that file does. */
function outcomeOf(files, error) {
  const relevant = files.filter(each => each.error?.code !== 'fileWithoutActivity');
  if (relevant.length > (error ? 0 : 1)) return { status: 'unpacked', files: relevant, error };
  const [only = { error: error ?? files[0]?.error ?? new Refusal('archiveWithoutActivity') }] =
    relevant;
  if (only.error) throw only.error;
  return only;
}

/**
 * Imports a picked file, or throws a Refusal. `sport` answers an earlier `needsSport`, and
 * `onProgress` is told `{share, fileCount}`.
 * @returns `{status: 'added' | 'updated' | 'known', sourceIds}` or `{status: 'needsSport', leg}`.
 *   A zip gives `{status: 'unpacked', files, error?}`, with such an outcome or an `error` for each
 *   file. One that needs its sport comes with its `packedFile`, to be imported by itself.
 */
export const importFile =
  (picked, { sport, onProgress = noop } = {}) =>
  async (dispatch, getState) => {
    const settled = [];
    const unsaved = [];
    let share = 0;
    const tell = throttle(onProgress, TELLING_MS, { edges: ['leading'] });
    const pause = paced({
      onBreak: () => tell({ share, fileCount: settled.length + unsaved.length }),
    });
    const reach = reached => pause((share = reached));

    async function save() {
      // An export can hold one recording twice.
      const items = new Map(
        unsaved.flatMap(each => each.items ?? []).map(item => [item.source.id, item]),
      );
      await dispatch(saveSources([...items.values()]));
      settled.push(...unsaved.splice(0).map(({ items: _saved, ...outcome }) => outcome));
      await pause();
    }

    async function visit(file) {
      const options = { sport, onProgress: file.isPacked ? pause : reach };
      const [error, outcome] = await attemptAsync(() => readFile(file, options, getState));
      const isKept = file.isPacked && outcome?.status === 'needsSport';
      unsaved.push({
        name: file.name,
        ...(outcome ?? { error }),
        ...(isKept && { packedFile: file }),
      });
      if (unsaved.length >= BATCH_SIZE) await save();
    }

    const [error] = await attemptAsync(() => forEachFile(picked, visit, reach));
    await save();
    return outcomeOf(settled, error);
  };
