import { createSlice } from '@reduxjs/toolkit';

/** The work under way for each provider. What must outlast the app is in `state.local`. */
const importsSlice = createSlice({
  name: 'imports',
  initialState: { recent: { health: 0, strava: 0 }, backfill: { health: 0, strava: 0 } },
  reducers: {
    workBegan(state, { payload: { stage, provider } }) {
      state[stage][provider] += 1;
    },
    workEnded(state, { payload: { stage, provider } }) {
      state[stage][provider] -= 1;
    },
  },
});

export const importsReducer = importsSlice.reducer;
export const { workBegan, workEnded } = importsSlice.actions;
