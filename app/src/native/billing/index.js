import { PREMIUM_PRODUCTS, Refusal } from '@tercet/core';
import { compact, findKey, noop } from 'es-toolkit';
import { Platform } from 'react-native';
import * as iap from 'react-native-iap';
import { claimPurchase, fetchPremiumStatus } from '../../api/billing.js';
import { appStore } from './appStore.js';
import { checkOut, dropStrayErrors } from './checkout.js';
import { playStore } from './playStore.js';

const ANDROID_PACKAGE = 'app.tercet';

const ERROR_OUTCOMES = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
};

const isPaid = purchase => purchase.purchaseState === 'purchased';

async function fetchProducts(skus) {
  await iap.initConnection();
  return iap.fetchProducts({ skus, type: 'subs' });
}

export function createBilling({ backend, user }) {
  const store = Platform.OS === 'ios' ? appStore : playStore;
  let isBuying = false;
  dropStrayErrors();

  /** A purchase stays unfinished, and so comes back, until our server has credited its owner. */
  async function confirm(purchase) {
    const finish = () => iap.finishTransaction({ purchase, isConsumable: false }).catch(noop);
    try {
      await claimPurchase(backend, store.name, purchase.purchaseToken);
    } catch (refusal) {
      if (refusal.code === 'purchaseOfOtherAccount') await finish();
      throw refusal;
    }
    await finish();
  }

  const confirmAll = purchases => Promise.all(purchases.filter(isPaid).map(confirm));

  async function buy(productId) {
    const [product] = await fetchProducts([productId]);
    try {
      return [await checkOut({ [store.name]: store.orderOf(product, user.id) })];
    } catch (error) {
      if (error.code === 'already-owned') return iap.getAvailablePurchases();
      throw error;
    }
  }

  return {
    async getStatus() {
      await iap.initConnection().then(store.unfinishedPurchases).then(confirmAll).catch(noop);
      return fetchPremiumStatus(backend);
    },

    async getOffers() {
      const products = await fetchProducts(Object.values(PREMIUM_PRODUCTS));
      const offers = products.map(async product => {
        const terms = await store.termsOf(product);
        return terms && { plan: findKey(PREMIUM_PRODUCTS, id => id === product.id), ...terms };
      });
      return compact(await Promise.all(offers));
    },

    async purchase(plan) {
      isBuying = true;
      try {
        const purchases = await buy(PREMIUM_PRODUCTS[plan]);
        await confirmAll(purchases);
        return purchases.some(isPaid) ? 'purchased' : 'pending';
      } catch (error) {
        if (error.code in ERROR_OUTCOMES) return ERROR_OUTCOMES[error.code];
        throw error instanceof Refusal ? error : new Refusal('purchaseFailed');
      } finally {
        isBuying = false;
      }
    },

    async restore() {
      try {
        await iap.initConnection();
        await iap.restorePurchases();
      } catch (error) {
        // Without the password that Apple asks for, the phone still has the purchases it knew of.
        if (error.code !== 'user-cancelled') throw new Refusal('storeUnreachable');
      }
      await confirmAll(await iap.getAvailablePurchases());
      return fetchPremiumStatus(backend);
    },

    manage: plan =>
      iap.deepLinkToSubscriptions({
        skuAndroid: PREMIUM_PRODUCTS[plan],
        packageNameAndroid: ANDROID_PACKAGE,
      }),

    /** Calls when a purchase arrives unasked: a renewal, an offer code, a payment that cleared. */
    subscribe(listener) {
      const updates = iap.purchaseUpdatedListener(purchase => {
        if (!isBuying) confirmAll([purchase]).then(() => listener(), noop);
      });
      return () => updates.remove();
    },
  };
}
