import { noop } from 'es-toolkit';
import { purchaseErrorListener, purchaseUpdatedListener, requestPurchase } from 'react-native-iap';

/** The library keeps errors that nobody hears for the next listener, which would be a checkout. */
export const dropStrayErrors = () => purchaseErrorListener(noop);

/** Shows the store's payment sheet. Its outcome comes through listeners, not from the request. */
export function checkOut(request) {
  const listeners = [];
  return new Promise((resolve, reject) => {
    listeners.push(
      purchaseUpdatedListener(resolve, {
        // Apple answers an athlete who is subscribed already with a transaction seen before.
        dedupeTransactionIOS: false,
      }),
      // Prices that fail to load meanwhile are announced here too.
      purchaseErrorListener(error => error.code !== 'query-product' && reject(error)),
    );
    requestPurchase({ type: 'subs', request }).catch(reject);
  }).finally(() => listeners.forEach(listener => listener.remove()));
}
