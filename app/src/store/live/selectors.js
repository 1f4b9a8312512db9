import { createSelector } from '@reduxjs/toolkit';
import { liveSteps } from '@tercet/core';
import { selectPlan } from '../training/index.js';

const ALL_CUES = { voice: true, vibration: true };

/**
 * The session under way as `{session, timer}`, or null. Its `session` is a copy made at Start, so
 * that no change of plan can alter the steps under the athlete's feet.
 */
export function selectLive(state) {
  const { live } = state.local;
  return live && selectPlan(state, live.session.planId) ? live : null;
}

export const selectLiveSession = state => selectLive(state)?.session;

export const selectLiveSteps = createSelector(
  [selectLiveSession],
  session => session && liveSteps(session),
);

export const selectCueSettings = state => state.local.cueSettings ?? ALL_CUES;
