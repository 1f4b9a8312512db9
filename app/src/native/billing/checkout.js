import { purchaseErrorListener, purchaseUpdatedListener, requestPurchase } from 'react-native-iap';

/** Shows the store's payment sheet. Its outcome comes through listeners, not from the request. */
export function checkOut(request) {
  const listeners = [];
  return new Promise((resolve, reject) => {
    listeners.push(
      purchaseUpdatedListener(resolve, {
        // Apple answers an athlete who is subscribed already with a transaction seen before.
        dedupeTransactionIOS: false,
      }),
      purchaseErrorListener(reject),
    );
    requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => listeners.forEach(listener => listener.remove()));
}
