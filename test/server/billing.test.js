import { FREE_STATUS } from '@tercet/core';
import fc from 'fast-check';
import { listSubscriptions, saveSubscription } from '../../server/db/subscriptions.js';
import { DAY_MS, startShop } from '../support/shop.js';

describe.each(['apple', 'google'])('a purchase from %s', store => {
  let shop, athlete;
  beforeAll(async () => (shop = await startShop(store)));
  beforeEach(async () => (athlete = await shop.customer()));
  afterEach(() => shop.setDown(false));
  afterAll(() => shop.close());

  test('sets premium and premiumUntil on the account', async () => {
    expect(await athlete.status()).toEqual(FREE_STATUS);
    const purchase = await athlete.subscribe({ trial: true });

    const granted = { premium: true, premiumUntil: new Date(purchase.untilMs).toISOString() };
    const details = { trial: true, renews: true, plan: 'monthly', store };
    expect(await athlete.status()).toEqual({ ...granted, ...details });
    expect((await athlete.api.get('/account')).body).toMatchObject(granted);
  });

  test.each([
    ['is expired', { state: 'expired' }, 200],
    ['is on hold', { state: 'onHold' }, 200],
    ['is of another product', { productId: 'stickers' }, 422],
  ])('grants nothing when it %s', async (_, fields, answer) => {
    await athlete.claim(shop.receiptOf(athlete.buy(fields))).expect(answer);
    expect(await athlete.status()).toEqual(FREE_STATUS);
  });

  test('is not made up from any text', async () => {
    const receipts = fc.oneof(
      fc.string({ minLength: 1, unit: 'binary' }),
      fc.constantFrom('..', '../../keys', 'a.b.c', 'e30.e30.', 'unknown'),
    );
    await fc.assert(
      fc.asyncProperty(receipts, async receipt => {
        await athlete.claim(receipt).expect(422, { error: 'invalid_receipt' });
      }),
      { seed: 6, numRuns: 40 },
    );
    expect(await athlete.status()).toEqual(FREE_STATUS);
  });

  test('grants nothing to another account, before or after its buyer claims it', async () => {
    const other = await shop.customer();
    const receipt = shop.receiptOf(athlete.buy());

    await other.claim(receipt).expect(409, { error: 'other_account' });
    await athlete.claim(receipt).expect(200);
    await other.claim(receipt).expect(409);

    expect(await other.status()).toEqual(FREE_STATUS);
    expect(await athlete.status()).toMatchObject({ premium: true });
  });

  test('that names no account goes to one of those who claim it at once', async () => {
    const claimants = [athlete, await shop.customer(), await shop.customer()];
    const receipt = shop.receiptOf(athlete.buy({ accountId: undefined }));

    await Promise.all(claimants.map(claimant => claimant.claim(receipt)));

    const statuses = await Promise.all(claimants.map(claimant => claimant.status()));
    expect(statuses.filter(status => status.premium)).toHaveLength(1);
  });

  test('can be restored by an athlete who deleted their account and came back', async () => {
    const purchase = await athlete.subscribe();
    await athlete.api.delete('/account');
    const returning = await shop.customer();
    const { body } = await returning.claim(shop.receiptOf(purchase));
    expect(body.premium).toBe(true);
  });

  test('ends on a refund, and replaying its receipt or notification brings nothing back', async () => {
    const purchase = await athlete.subscribe();
    const [receipt, notification] = [shop.receiptOf(purchase), shop.notificationOf(purchase)];

    await shop.change(purchase, { state: 'refunded' });
    expect(await athlete.status()).toEqual(FREE_STATUS);

    await athlete.claim(receipt).expect(200, FREE_STATUS);
    await shop.deliver(notification).expect(204);
    expect((await athlete.api.get('/account')).body.premium).toBe(false);
  });

  test.each([
    ['a renewal', { trial: false }],
    ['a cancellation, to the end of the period', { renews: false }],
    ['the grace period of a failed payment', { state: 'grace' }],
  ])('holds through %s', async (_, fields) => {
    const purchase = await athlete.subscribe({ trial: true });
    await shop.change(purchase, { ...fields, untilMs: purchase.untilMs + 16 * DAY_MS });
    expect(await athlete.status()).toMatchObject({
      premium: true,
      premiumUntil: new Date(purchase.untilMs).toISOString(),
      trial: purchase.trial,
      renews: purchase.renews,
    });
  });

  test('is followed through a renewal and a refund whose notifications were lost', async () => {
    const purchase = await athlete.subscribe();
    purchase.untilMs += 30 * DAY_MS;
    shop.clock.advance(31 * DAY_MS);
    expect(await athlete.status()).toMatchObject({ premium: true });

    purchase.state = 'refunded';
    shop.clock.advance(DAY_MS + 1);
    expect(await athlete.status()).toEqual(FREE_STATUS);
  });

  test('stays refunded when an answer from before the refund arrives late', async () => {
    const purchase = await athlete.subscribe();
    const [earlierAnswer] = await listSubscriptions(shop.pool, athlete.user.id);
    shop.clock.advance(1000);
    await shop.change(purchase, { state: 'refunded' });

    await saveSubscription(shop.pool, earlierAnswer);
    expect(await athlete.status()).toEqual(FREE_STATUS);
  });

  test('is neither granted nor ended while the store is down', async () => {
    const purchase = await athlete.subscribe();
    shop.setDown(true);

    await athlete.claim(shop.receiptOf(purchase)).expect(503, { error: 'store_unavailable' });
    shop.clock.advance(2 * DAY_MS);
    expect(await athlete.status()).toMatchObject({ premium: true });
    shop.clock.advance(29 * DAY_MS);
    await athlete.api.get('/billing/status').expect(503);
  });
});
