import { appStoreSettings, createAppStore } from './appStore.js';
import { createPlayStore, playStoreSettings } from './playStore.js';

export const storeSettings = { ...appStoreSettings, ...playStoreSettings };

/**
 * A receipt or a notification only names a purchase, through `identifyReceipt` and
 * `identifyNotification`. What it is worth now always comes from `lookUp`, which asks the store, so
 * that neither can be replayed.
 */
export const createStores = (settings, clock, { apple, google } = {}) => ({
  apple: createAppStore(settings, apple),
  google: createPlayStore(settings, clock, google),
});
