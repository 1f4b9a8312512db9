import { createSlice } from '@reduxjs/toolkit';
import { FREE_STATUS } from '@tercet/core';

const premiumSlice = createSlice({
  name: 'premium',
  initialState: FREE_STATUS,
  reducers: { statusRead: (state, { payload }) => Object.assign(state, payload) },
});

export const premiumReducer = premiumSlice.reducer;
export const { statusRead } = premiumSlice.actions;

export const selectPremiumStatus = state => state.premium;
export const selectIsPremium = state => state.premium.premium;
