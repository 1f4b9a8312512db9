import { createSlice } from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    today: null,
    hour: null,
    isOnScreen: false,
    online: true,
    locale: null,
    requestedScreen: null,
  },
  reducers: {
    deviceChanged: (state, { payload }) => Object.assign(state, payload),
    /** Opens `{tab, name?, params?}` from outside the screens, as a notification's tap does. */
    screenRequested(state, { payload }) {
      state.requestedScreen = payload;
    },
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { deviceChanged, screenRequested } = deviceSlice.actions;
