// Stands in for the App Store's and Google Play's servers, which the real providers ask.
import { randomUUID } from 'node:crypto';
import { PREMIUM_PRODUCTS } from '@tercet/core';
import { Router } from 'express';
import { createStores } from '../../server/providers/stores.js';
import { devAppStore } from './appStore.js';
import { devPlayStore } from './playStore.js';
import { devStoreFront } from './storeFront.js';

const MONTH_MS = 30 * 86_400_000;

export function devStores({ url, clock }) {
  const purchases = new Map();
  let isDown = false;

  function findPurchase(id) {
    const purchase = purchases.get(id);
    if (purchase?.untilMs <= clock.now()) purchase.state = 'expired';
    return purchase;
  }

  /** Gives the store's own record of the sale: change it to renew, cancel or refund. */
  function sell(fields) {
    const purchase = {
      id: randomUUID(),
      productId: PREMIUM_PRODUCTS.monthly,
      environment: 'Production',
      state: 'active',
      untilMs: clock.now().getTime() + MONTH_MS,
      renews: true,
      ...fields,
    };
    purchases.set(purchase.id, purchase);
    return purchase;
  }

  const shared = { url: `${url}/dev/stores`, clock, findPurchase };
  const [apple, google] = [devAppStore(shared), devPlayStore(shared)];
  const front = devStoreFront({ url, clock, apple, findPurchase, sell });
  const failWhileDown = (_, response, next) => (isDown ? response.sendStatus(503) : next());

  return {
    apple,
    google,
    settings: { ...apple.settings, ...google.settings },
    routes: Router().use('/dev/stores', failWhileDown, apple.routes, google.routes, front),
    createProvider: settings =>
      createStores(settings, clock, { apple: apple.trust, google: google.trust }),
    forget: ({ id }) => purchases.delete(id),
    setDown: down => (isDown = down),
    sell,
  };
}
