import { premiumReducer } from './premiumSlice.js';
import { refreshPremium } from './status.js';

export { watchPremium as watch } from './status.js';

export const reducers = { premium: premiumReducer };

/** Not awaited: a slow store must not hold up imports, adaptation and reminders. */
export const catchUp = () => dispatch => {
  dispatch(refreshPremium());
};
