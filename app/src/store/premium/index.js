export { selectIsPremium, selectPremiumStatus } from './premiumSlice.js';
export * from './purchases.js';
export { refreshPremium } from './status.js';
