import { Refusal } from '@tercet/core';
import { readDevice } from './device/watchDevice.js';
import { FEATURES } from './features.js';

/** Runs at launch, on foreground, at midnight and in the background. Twice is the same as once. */
export const catchUp =
  () =>
  async (dispatch, getState, { signal, crashReports }) => {
    dispatch(readDevice());
    if (!getState().account.user) return;
    for (const feature of FEATURES) {
      try {
        if (feature.catchUp && !signal.aborted) await dispatch(feature.catchUp());
      } catch (error) {
        if (!(error instanceof Refusal || error.isAxiosError)) crashReports.record(error);
      }
    }
  };

export const watchClock =
  () =>
  (dispatch, _getState, { clock }) =>
    clock.subscribe(() => dispatch(catchUp()));
