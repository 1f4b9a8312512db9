import { createRuntime } from '../../app/src/runtime.js';
import {
  buyPremium,
  refreshPremium,
  restorePremium,
  selectIsPremium,
} from '../../app/src/store/premium/index.js';
import { startPhoneWithStore } from './localPhone.js';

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
  await settled();
  expect(isPremium()).toBe(false);

  await shop.network.online.set(false);
  expect(await store.dispatch(refreshPremium())).toMatchObject({ premium: false });
});

test('restoring says so when there is nothing to restore', async () => {
  await expect(store.dispatch(restorePremium())).rejects.toMatchObject({
    code: 'nothingToRestore',
  });
});
