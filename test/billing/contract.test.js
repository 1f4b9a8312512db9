import { FREE_STATUS } from '@tercet/core';
import { phoneServices } from '../support/phone.js';
import { startShop } from '../support/shop.js';
import { localBilling } from './localPhone.js';
import { openStorePhone } from './storePhone.js';

const shops = {};
beforeAll(async () => {
  [shops.apple, shops.google] = await Promise.all(['apple', 'google'].map(startShop));
});
afterAll(() => Promise.all(Object.values(shops).map(shop => shop.close())));

async function openLocalPhone() {
  const services = await phoneServices({ apiUrl: shops.apple.url, now: new Date() });
  return {
    ...services.localStore,
    setOutcome: services.localStore.outcome.set,
    signIn: () => localBilling(shops.apple, services),
  };
}

describe.each([
  ['on the App Store', () => openStorePhone(shops.apple)],
  ['on Google Play', () => openStorePhone(shops.google)],
  ['in development', openLocalPhone],
])('Billing %s', (_, openPhone) => {
  let phone, billing;
  beforeEach(async () => {
    phone = await openPhone();
    billing = await phone.signIn();
  });

  test('a new athlete is free, and is offered both periods with a trial', async () => {
    const trial = { unit: 'week', count: 2 };
    expect(await billing.getStatus()).toEqual(FREE_STATUS);
    expect(await billing.getOffers()).toEqual([
      { plan: 'yearly', displayPrice: '€59.99', price: 59.99, trial },
      { plan: 'monthly', displayPrice: '€7.99', price: 7.99, trial },
    ]);
  });

  test.each(['monthly', 'yearly'])('a first %s purchase starts the trial', async plan => {
    expect(await billing.purchase(plan)).toBe('purchased');
    const status = await billing.getStatus();
    expect(status).toMatchObject({ premium: true, trial: true, renews: true, plan });
    expect(Date.parse(status.premiumUntil)).toBeGreaterThan(Date.now());
  });

  test('a cancelled or failed purchase grants nothing', async () => {
    phone.setOutcome('cancelled');
    expect(await billing.purchase('monthly')).toBe('cancelled');
    phone.setOutcome('failed');
    await expect(billing.purchase('monthly')).rejects.toMatchObject({ code: 'purchaseFailed' });
    expect(await billing.getStatus()).toEqual(FREE_STATUS);
  });

  test('a pending purchase grants nothing until it clears, which is announced', async () => {
    phone.setOutcome('pending');
    expect(await billing.purchase('monthly')).toBe('pending');
    expect(await billing.getStatus()).toEqual(FREE_STATUS);

    const announced = new Promise(billing.subscribe);
    phone.approve();
    await announced;
    expect(await billing.getStatus()).toMatchObject({ premium: true });
  });

  test('after a lapse there is no Premium, and no second trial', async () => {
    await billing.purchase('monthly');
    await phone.lapse();
    expect(await billing.getStatus()).toEqual(FREE_STATUS);
    expect(await billing.getOffers()).toMatchObject([{ trial: null }, { trial: null }]);

    await billing.purchase('yearly');
    expect(await billing.getStatus()).toMatchObject({ premium: true, trial: false });
  });

  test('restoring finds what was bought, and nothing else', async () => {
    expect(await billing.restore()).toEqual(FREE_STATUS);
    await billing.purchase('yearly');
    expect(await billing.restore()).toMatchObject({ premium: true, plan: 'yearly' });
  });

  test('the next account on the phone is free', async () => {
    await billing.purchase('yearly');
    const next = await phone.signIn();
    expect(await next.getStatus()).toEqual(FREE_STATUS);
  });
});
