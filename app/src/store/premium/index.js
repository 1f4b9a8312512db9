export { selectIsPremium, selectPremiumStatus } from './premiumSlice.js';
export { buyPremium, loadOffers, manageSubscription, restorePremium } from './purchases.js';
export { refreshPremium } from './status.js';
