import { premiumReducer } from './premiumSlice.js';

export { refreshPremium as catchUp, watchPremium as watch } from './status.js';

export const reducers = { premium: premiumReducer };
