import { createAction, createSlice } from '@reduxjs/toolkit';
import { changeQueued } from '../records/recordsSlice.js';

/** Another phone's changes have all arrived. */
export const changesPulled = createAction('sync/changesPulled');

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    // Nothing is known to be backed up until the outbox has been counted.
    hasDoubts: true,
    unsentCount: 0,
    refusedCount: 0,
    refusedKinds: [],
    failures: 0,
    problem: null,
  },
  reducers: {
    outboxCounted: (state, { payload }) => Object.assign(state, payload),
    syncFailed(state, { payload: problem }) {
      state.problem = problem;
      state.failures += 1;
    },
    syncSucceeded(state) {
      state.problem = null;
      state.failures = 0;
    },
  },
  extraReducers: builder =>
    builder.addCase(changeQueued, state => {
      state.unsentCount += 1;
    }),
});

export const syncReducer = syncSlice.reducer;
export const { outboxCounted, syncFailed, syncSucceeded } = syncSlice.actions;
