import { jest } from '@jest/globals';
import axios from 'axios';
import { createNativeStore } from './nativeStore.js';

const Platform = {};
const nativeModule = {};
jest.unstable_mockModule('react-native', () => ({ Platform }));
jest.unstable_mockModule('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => nativeModule },
}));

const { endConnection } = await import('react-native-iap');
const { createBilling } = await import('../../app/src/native/billing/index.js');

/** A new phone with the real Billing, between a fake of the store's app and the real server. */
export async function openStorePhone(shop) {
  await endConnection();
  Platform.OS = shop.store === 'apple' ? 'ios' : 'android';
  const { module, ...controls } = createNativeStore(Platform.OS, shop);
  Object.assign(nativeModule, module);

  async function signIn() {
    const { token, user } = await shop.signIn();
    const headers = { Authorization: `Bearer ${token}` };
    return createBilling({ user, backend: axios.create({ baseURL: shop.url, headers }) });
  }

  return { ...controls, nativeModule, signIn };
}
