import { jest } from '@jest/globals';
import { startShop } from '../support/shop.js';
import { openStorePhone } from './storePhone.js';

const { playStore } = await import('../../app/src/native/billing/playStore.js');

describe.each(['apple', 'google'])('Billing with %s', store => {
  let shop, phone, billing;
  beforeAll(async () => (shop = await startShop(store)));
  beforeEach(async () => {
    phone = await openStorePhone(shop);
    billing = await phone.signIn();
  });
  afterAll(() => shop.close());

  test('a purchase is finished only once the server has verified it, however late', async () => {
    shop.setDown(true);
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'purchaseUnconfirmed' });
    expect(phone.sales[0].finished).toBeUndefined();

    shop.setDown(false);
    expect(await billing.getStatus()).toMatchObject({ premium: true });
    expect(phone.sales[0].finished).toBe(true);
  });

  test("a second account can neither restore nor buy the first one's subscription", async () => {
    await billing.purchase('yearly');
    const second = await phone.signIn();

    const refusal = { code: 'purchaseOfOtherAccount' };
    await expect(second.restore()).rejects.toMatchObject(refusal);
    await expect(second.purchase('yearly')).rejects.toMatchObject(refusal);
    expect(await second.getStatus()).toMatchObject({ premium: false });
  });

  test('buying what is owned already charges nothing more', async () => {
    await billing.purchase('yearly');
    expect(await billing.purchase('yearly')).toBe('purchased');
    expect(phone.sales).toHaveLength(1);
  });

  describe('prices that fail to load are no failed purchase', () => {
    async function failToLoadPrices() {
      const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
      phone.setHasPrices(false);
      await expect(billing.getOffers()).rejects.toThrow();
      phone.setHasPrices(true);
      logged.mockRestore();
    }

    test('before it', async () => {
      await failToLoadPrices();
      expect(await billing.purchase('yearly')).toBe('purchased');
    });

    test("while the store's sheet is open", async () => {
      const { requestPurchase } = phone.nativeModule;
      phone.nativeModule.requestPurchase = order =>
        failToLoadPrices().then(() => requestPurchase(order));
      expect(await billing.purchase('yearly')).toBe('purchased');
    });
  });

  test('an error from before a purchase is not its outcome', async () => {
    phone.fail('init-connection');
    expect(await billing.purchase('yearly')).toBe('purchased');
  });

  test('the status is read on a phone whose store is switched off', async () => {
    await billing.purchase('yearly');
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    phone.nativeModule.initConnection = () => Promise.reject(new Error('Billing is unavailable'));

    expect(await billing.getStatus()).toMatchObject({ premium: true });
    await expect(billing.restore()).rejects.toMatchObject({ code: 'storeUnreachable' });
    logged.mockRestore();
  });
});

test.each([
  ['P7D', { unit: 'day', count: 7 }],
  ['P4W2D', { unit: 'day', count: 30 }],
  ['P1M', { unit: 'month', count: 1 }],
])("Play's trial period %s is read", (billingPeriod, trial) => {
  const pricingPhaseList = [
    { priceAmountMicros: '0', billingPeriod, billingCycleCount: 1 },
    { priceAmountMicros: '7990000' },
  ];
  const product = { subscriptionOffers: [{ pricingPhasesAndroid: { pricingPhaseList } }] };
  expect(playStore.termsOf(product).trial).toEqual(trial);
});
