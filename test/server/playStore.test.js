import { DAY_MS, startShop } from '../support/shop.js';

let shop, athlete;
beforeAll(async () => (shop = await startShop('google')));
beforeEach(async () => (athlete = await shop.customer()));
afterAll(() => shop.close());

test('a pending payment grants nothing, and is acknowledged once it clears', async () => {
  const purchase = await athlete.subscribe({ state: 'pending' });
  await shop.change(purchase, {});
  expect(await athlete.status()).toMatchObject({ premium: false });
  expect(purchase.finished).toBeUndefined();

  await shop.change(purchase, { state: 'active' });
  expect(await athlete.status()).toMatchObject({ premium: true });
  expect(purchase.finished).toBe(true);
});

test('a change of plan stays with the account, and the token that it replaces is dead', async () => {
  const monthly = await athlete.subscribe();
  const yearly = athlete.buy({
    accountId: undefined,
    productId: 'premium.yearly',
    replaces: monthly.id,
  });

  await shop.change(yearly, { state: 'pending' });
  expect(await athlete.status()).toMatchObject({ premium: true, plan: 'monthly' });

  await shop.change(yearly, { state: 'active' });
  expect(await athlete.status()).toMatchObject({ premium: true, plan: 'yearly' });

  await shop.change(yearly, { state: 'refunded' });
  const { body } = await athlete.claim(shop.receiptOf(monthly));
  expect(body.premium).toBe(false);
});

test('each resubscription in the Play Store is credited and acknowledged with the app closed', async () => {
  let latest = await athlete.subscribe();
  for (const time of ['first', 'second']) {
    await shop.change(latest, { state: 'expired', renews: false });
    latest = athlete.buy({ accountId: undefined, follows: latest });
    await shop.change(latest, {});
    expect([time, (await athlete.status()).premium, latest.finished]).toEqual([time, true, true]);
  }
  shop.clock.advance(2 * DAY_MS);
  expect(await athlete.status()).toMatchObject({ premium: true });
});

test('a purchase that Play no longer knows runs to the end of what was paid', async () => {
  shop.standIns.stores.forget(await athlete.subscribe());
  shop.clock.advance(2 * DAY_MS);
  expect(await athlete.status()).toMatchObject({ premium: true });
  shop.clock.advance(29 * DAY_MS);
  expect(await athlete.status()).toMatchObject({ premium: false });
});

test.each([
  { email: 'someone@else.example' },
  { email_verified: false },
  { aud: 'https://else.example' },
  { exp: 1 },
])('a notification from a sender with %j is refused', async claims => {
  await shop.deliver(shop.notificationOf(athlete.buy(), claims)).expect(401);
  expect(await athlete.status()).toMatchObject({ premium: false });
});

test('a notification with no sender is refused', async () => {
  const { body } = shop.notificationOf(athlete.buy());
  await shop.deliver({ body }).expect(401);
  expect(await athlete.status()).toMatchObject({ premium: false });
});
