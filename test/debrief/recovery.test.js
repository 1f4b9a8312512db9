import {
  selectRecovery,
  selectRecoveryAccess,
  selectRecoveryTrend,
  switchRecoveryOff,
  switchRecoveryOn,
} from '../../app/src/store/recovery/index.js';
import { createRuntime } from '../../app/src/runtime.js';
import { startOfflinePhone } from '../support/phone.js';

let runtime, services, store;
const select = (selector, ...args) => selector(store.getState(), ...args);
const states = () => select(selectRecovery).readings.map(({ state }) => state);

async function sleep(nights) {
  await services.health.recovery.nights.set(nights);
  await runtime.catchUp();
}

beforeEach(async () => {
  ({ runtime, services, store } = await startOfflinePhone());
});

afterEach(async () => {
  await runtime.close();
  expect(services.crashReports.errors).toEqual([]);
});

test('nothing is read until the athlete switches it on', async () => {
  await sleep('strained');
  expect(states()).toEqual(['unread', 'unread', 'unread']);
  await store.dispatch(switchRecoveryOn());
  expect(select(selectRecovery).isStrained).toBe(true);
  expect(select(selectRecoveryTrend, 'sleep')).toHaveLength(84);
});

test('readings outlast a restart, are in no record or outbox entry, and go with the switch', async () => {
  await store.dispatch(switchRecoveryOn());
  const before = select(selectRecovery);
  await runtime.close();

  const [name] = services.database.files.keys();
  const file = await services.database.open(name);
  const tables = await file.query("SELECT name FROM sqlite_master WHERE type = 'table'");
  const holders = [];
  for (const table of tables) {
    const rows = await file.query(`SELECT * FROM ${table.name}`);
    if (JSON.stringify(rows).includes('restingHr')) holders.push(table.name);
  }
  await file.close();
  expect(holders).toEqual(['local_values']);

  runtime = createRuntime(services);
  store = await runtime.start();
  expect(select(selectRecovery)).toEqual(before);
  await store.dispatch(switchRecoveryOff());
  expect(select(selectRecoveryAccess).logs).toEqual({});
});

test('a read that is under way when the athlete switches off keeps nothing', async () => {
  await store.dispatch(switchRecoveryOn());
  const { read } = services.health.recovery;
  services.health.recovery.read = async (...args) => {
    await store.dispatch(switchRecoveryOff());
    return read(...args);
  };
  await sleep('strained');
  expect(select(selectRecoveryAccess)).toEqual({ isOn: false, problem: null, logs: {} });
});

test('access that is denied, then given in the settings, is noticed with its history', async () => {
  await sleep('denied');
  await store.dispatch(switchRecoveryOn());
  expect(select(selectRecoveryAccess).problem).toBe('healthDenied');
  await sleep('steady');
  expect(select(selectRecoveryAccess).problem).toBeNull();
  expect(select(selectRecovery).readings.every(({ usual }) => usual > 0)).toBe(true);
});

test('a launch with the clock a year ahead costs no baseline', async () => {
  await store.dispatch(switchRecoveryOn());
  const before = select(selectRecovery);
  for (const now of ['2028-01-12T08:00', '2027-01-12T09:00']) {
    await services.clock.set(now);
    await runtime.catchUp();
  }
  expect(select(selectRecovery)).toEqual(before);
});
