import { getPendingTransactionsIOS, isEligibleForIntroOfferIOS } from 'react-native-iap';

async function trialOf({ subscriptionOffers, subscriptionGroupIdIOS }) {
  const offer = subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  // Apple lists the trial for everyone, also for those who have had theirs.
  if (!offer || !(await isEligibleForIntroOfferIOS(subscriptionGroupIdIOS))) return null;
  return { unit: offer.period.unit, count: offer.period.value * (offer.periodCount ?? 1) };
}

export const appStore = {
  name: 'apple',
  termsOf: async product => ({
    displayPrice: product.displayPrice,
    price: product.price,
    trial: await trialOf(product),
  }),
  orderOf: (product, accountId) => ({ sku: product.id, appAccountToken: accountId }),
  unfinishedPurchases: () => getPendingTransactionsIOS(),
};
