import { createRuntime } from '../../app/src/runtime.js';
import {
  buyPremium,
  manageSubscription,
  refreshPremium,
  restorePremium,
  selectIsPaymentPending,
  selectIsPremium,
} from '../../app/src/store/premium/index.js';
import { phonesWithStore } from './localPhone.js';

const startPhoneWithStore = phonesWithStore();
let runtime, services, store, shop;
const isPremium = () => selectIsPremium(store.getState());
const settled = () => new Promise(resolve => setTimeout(resolve, 20));

beforeEach(async () => ({ runtime, services, store, shop } = await startPhoneWithStore()));
afterEach(() => runtime.close());

test('offline, Premium outlasts a restart and holds until three days after its end', async () => {
  await store.dispatch(buyPremium('monthly'));
  await shop.network.online.set(false);
  await settled();
  await runtime.close();

  await services.clock.set('2027-01-29T07:00');
  runtime = createRuntime(services);
  store = await runtime.start();
  expect(isPremium()).toBe(true);
  expect(await store.dispatch(refreshPremium())).toMatchObject({ premium: true });

  await services.clock.set('2027-01-29T09:00');
  await settled();
  expect(isPremium()).toBe(false);
});

test('a lapse that the store confirms gets no such grace', async () => {
  await store.dispatch(buyPremium('monthly'));
  await shop.localStore.lapse();
  await store.dispatch(refreshPremium());
  expect(isPremium()).toBe(false);

  await shop.network.online.set(false);
  expect(await store.dispatch(refreshPremium())).toMatchObject({ premium: false });
});

test('restoring says so when there is nothing to restore', async () => {
  await expect(store.dispatch(restorePremium())).rejects.toMatchObject({
    code: 'nothingToRestore',
  });
});

test('a pending payment is remembered until it clears, or could no longer', async () => {
  const isPending = () => selectIsPaymentPending(store.getState());
  await shop.localStore.outcome.set('pending');
  await store.dispatch(buyPremium('monthly'));
  await runtime.close();
  runtime = createRuntime(services);
  store = await runtime.start();
  expect(isPending()).toBe(true);

  await services.clock.set('2027-01-16T08:00');
  expect(isPending()).toBe(false);

  await store.dispatch(buyPremium('monthly'));
  for (const control of ['approve', 'lapse']) {
    await shop.localStore[control]();
    await store.dispatch(refreshPremium());
    expect(isPending()).toBe(false);
  }
});

test('the server learns of a purchase, its renewal and its lapse, and a second phone restores it', async () => {
  const [first, second] = [await startPhoneWithStore('kim'), await startPhoneWithStore('kim')];
  const { api } = await first.server.signIn({ subject: 'kim' });
  async function statusesOn(date) {
    await first.shop.clock.set(`${date}T09:00`);
    const onPhone = await first.store.dispatch(refreshPremium());
    return [onPhone, (await api.get('/billing/status')).body];
  }

  await first.store.dispatch(buyPremium('monthly'));
  expect(await statusesOn('2027-01-13')).toMatchObject([{ trial: true }, { trial: true }]);
  await second.store.dispatch(restorePremium());
  expect(selectIsPremium(second.store.getState())).toBe(true);
  await second.runtime.close();

  expect(await statusesOn('2027-01-27')).toMatchObject([
    { premiumUntil: expect.stringMatching('2027-02-26') },
    { premium: true, trial: false },
  ]);
  await first.store.dispatch(manageSubscription('monthly'));
  expect(await statusesOn('2027-02-27')).toMatchObject([{ premium: false }, { premium: false }]);
  await first.runtime.close();
});
