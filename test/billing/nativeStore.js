// The native half of react-native-iap (its specs/RnIap.nitro.ts), so that the library's own
// JavaScript runs above it. Sales are made in the dev server's stores.
const PRICES = { 'premium.monthly': 7.99, 'premium.yearly': 59.99 };
const ERRORS = { cancelled: 'user-cancelled', failed: 'purchase-error' };

const phase = (price, billingPeriod, billingCycleCount) => ({
  formattedPrice: price ? `€${price}` : 'Free',
  priceAmountMicros: String(Math.round(price * 1e6)),
  billingPeriod,
  billingCycleCount,
});

function offersOf(os, id, hasBought) {
  if (os === 'ios') {
    const period = { unit: 'week', value: 2 };
    return [{ type: 'introductory', paymentMode: 'free-trial', period, periodCount: 1 }];
  }
  const offer = (offerTokenAndroid, ...phases) => ({
    offerTokenAndroid,
    pricingPhasesAndroid: { pricingPhaseList: [...phases, phase(PRICES[id], 'P1M', 0)] },
  });
  return hasBought ? [offer('plain')] : [offer('plain'), offer('trial', phase(0, 'P2W', 1))];
}

export function createNativeStore(os, shop) {
  const sales = [];
  const updateListeners = [];
  const unheardErrors = [];
  let errorListener;
  let hasPrices = true;
  let outcome = 'purchased';

  const purchaseOf = sale => ({
    id: sale.id,
    transactionId: sale.id,
    productId: sale.productId,
    store: shop.store,
    purchaseToken: shop.receiptOf(sale),
    purchaseState: sale.state === 'pending' ? 'pending' : 'purchased',
    isAcknowledgedAndroid: Boolean(sale.finished),
    isAutoRenewing: sale.renews,
    transactionDate: 1,
    quantity: 1,
  });
  const announce = sale => updateListeners.forEach(listener => listener?.(purchaseOf(sale)));
  const fail = code =>
    errorListener ? errorListener({ code, message: code }) : unheardErrors.push(code);
  const activeSales = () => sales.filter(sale => sale.state === 'active');

  function sell({ apple, google }) {
    if (ERRORS[outcome]) return fail(ERRORS[outcome]);
    const [owned] = activeSales();
    if (owned) return apple ? announce(owned) : fail('already-owned');

    const sale = shop.sell({
      productId: apple?.sku ?? google.skus[0],
      accountId: apple?.appAccountToken ?? google.obfuscatedAccountId,
      trial: apple ? sales.length === 0 : google.subscriptionOffers[0].offerToken === 'trial',
      state: outcome === 'pending' ? 'pending' : 'active',
    });
    sales.push(sale);
    return apple && outcome === 'pending' ? fail('deferred-payment') : announce(sale);
  }

  return {
    sales,
    fail,
    setOutcome: next => (outcome = next),
    setHasPrices: has => (hasPrices = has),
    approve: () => announce(Object.assign(sales.at(-1), { state: 'active' })),
    lapse: () => shop.change(sales.at(-1), { state: 'expired', renews: false }),

    module: {
      initConnection: async () => true,
      endConnection: async () => true,
      syncIOS: async () => true,
      addPurchaseUpdatedListener: listener => updateListeners.push(listener) - 1,
      removePurchaseUpdatedListener: token => (updateListeners[token] = null),
      addPurchaseErrorListener(listener) {
        errorListener = listener;
        queueMicrotask(() => unheardErrors.splice(0).forEach(fail));
      },
      removePurchaseErrorListener: () => (errorListener = null),
      isEligibleForIntroOfferIOS: async group => group === 'premium' && sales.length === 0,
      async fetchProducts(skus) {
        if (!hasPrices) {
          // The failure is announced as a purchase error too.
          fail('query-product');
          throw new Error(JSON.stringify({ code: 'query-product' }));
        }
        return skus.map(id => ({
          id,
          title: id,
          description: id,
          type: 'subs',
          platform: os,
          ...(os === 'ios' && { displayPrice: `€${PRICES[id]}`, price: PRICES[id] }),
          subscriptionGroupIdIOS: 'premium',
          subscriptionOffers: JSON.stringify(offersOf(os, id, sales.length > 0)),
        }));
      },
      async requestPurchase(request) {
        setTimeout(() => sell(request));
      },
      getAvailablePurchases: async ({ android }) =>
        android?.type === 'in-app' ? [] : activeSales().map(purchaseOf),
      getPendingTransactionsIOS: async () =>
        activeSales()
          .filter(sale => !sale.finished)
          .map(purchaseOf),
      async finishTransaction({ ios, android }) {
        const id = ios?.transactionId ?? android.purchaseToken;
        sales.find(sale => sale.id === id).finished = true;
        return true;
      },
    },
  };
}
