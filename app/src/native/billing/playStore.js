import { getAvailablePurchases } from 'react-native-iap';

const PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

const phasesOf = offer => offer.pricingPhasesAndroid.pricingPhaseList;

const isTrial = offer =>
  phasesOf(offer).length === 2 && phasesOf(offer)[0].priceAmountMicros === '0';

/** Play lists only the offers that this customer can have: the trial, else the plain price. */
const bestOffer = ({ subscriptionOffers }) =>
  subscriptionOffers.find(isTrial) ??
  subscriptionOffers.find(offer => phasesOf(offer).length === 1);

function lengthOf({ billingPeriod, billingCycleCount }) {
  const [, count, unit, extraDays] = /^P(\d+)([DWMY])(?:(\d+)D)?$/.exec(billingPeriod);
  // Play writes 30 days as P4W2D.
  return extraDays
    ? { unit: 'day', count: (count * 7 + Number(extraDays)) * billingCycleCount }
    : { unit: PERIOD_UNITS[unit], count: count * billingCycleCount };
}

export const playStore = {
  name: 'google',
  termsOf(product) {
    const offer = bestOffer(product);
    if (!offer) return null;
    const regular = phasesOf(offer).at(-1);
    return {
      displayPrice: regular.formattedPrice,
      price: regular.priceAmountMicros / 1e6,
      trial: isTrial(offer) ? lengthOf(phasesOf(offer)[0]) : null,
    };
  },
  orderOf: (product, accountId) => ({
    skus: [product.id],
    subscriptionOffers: [{ sku: product.id, offerToken: bestOffer(product).offerTokenAndroid }],
    obfuscatedAccountId: accountId,
  }),
  unfinishedPurchases: async () =>
    (await getAvailablePurchases()).filter(purchase => !purchase.isAcknowledgedAndroid),
};
