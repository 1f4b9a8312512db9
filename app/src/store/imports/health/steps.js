import { HOUR_S } from '@tercet/core';
import { delay, sumBy } from 'es-toolkit';
import { IMPORT_STRETCH_MS, paced } from '../../pacing.js';

// A disconnect, or an opened activity, waits for the step.
const LONGEST_STEP_MS = 2000;
// Each write makes the app go over the whole history, so many workouts share one. More than this
// would hold up the screen while they are stored, and again while they are sent.
const MOST_LISTED = 400;
const MOST_RECORDED_S = 150 * HOUR_S;

/** However short a workout is, its other figures take as much room as half an hour of curves. */
const recordedS = ({ source }) => Math.max(HOUR_S / 2, source.elapsedS);

export function beginStep({ listsOnly = false } = {}) {
  const endMs = Date.now() + LONGEST_STEP_MS;
  const hasTime = () => Date.now() < endMs;
  const fits = items =>
    listsOnly ? items.length < MOST_LISTED : sumBy(items, recordedS) < MOST_RECORDED_S;
  return {
    listsOnly,
    hasTime,
    hasRoom: items => fits(items) && hasTime(),
    pause: paced({ stretchMs: IMPORT_STRETCH_MS }),
  };
}

/**
 * Imports batches for as long as the step has time and the last one `goesOn`, and resolves to that.
 * SQLite has a thread of its own, so each batch is read while the one before is saved.
 * @param work the thunks `readAfter(batch?)`, `save(batch)` and `notePlace(last saved batch)`
 */
export const inBatches =
  (step, { readAfter, save, notePlace }) =>
  async dispatch => {
    let saved;
    async function store(batch) {
      await delay(0);
      await dispatch(save(batch));
      saved = batch;
      await step.pause();
    }

    try {
      let batch = await dispatch(readAfter());
      while (batch.goesOn && step.hasTime()) {
        const both = [store(batch), dispatch(readAfter(batch))];
        // Neither may outlast the step, even if the other fails.
        await Promise.allSettled(both);
        [, batch] = await Promise.all(both);
      }
      await store(batch);
      return batch;
    } finally {
      if (saved) await dispatch(notePlace(saved));
    }
  };
