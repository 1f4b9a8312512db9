import { addListener } from '@reduxjs/toolkit';
import { Refusal } from '@tercet/core';
import { readDevice } from './device/watchDevice.js';
import { FEATURES } from './features.js';
import { changesPulled } from './sync/index.js';

/**
 * Runs at launch, on foreground, at midnight, in the background and when another phone's changes
 * arrive. Twice is the same as once.
 */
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

export const watchForCatchUps =
  () =>
  (dispatch, _getState, { clock }) => {
    const effect = () => dispatch(catchUp());
    dispatch(addListener({ actionCreator: changesPulled, effect }));
    return clock.subscribe(effect);
  };
