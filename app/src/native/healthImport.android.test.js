import { storedItems } from '../../../test/fakes/modules/asyncStorage.js';
import dayjs from 'dayjs';
import { delay, range } from 'es-toolkit';
import { device } from '../../../test/fakes/healthConnect.js';
import { writeToHealthConnect } from '../../../test/fakes/healthWriters.js';
import { startOfflinePhone } from '../../../test/support/phone.js';
import {
  connect,
  disconnect,
  importActivities,
  selectConnection,
  selectIsAtWork,
  selectSourcesFrom,
} from '../store/imports/index.js';
import { health } from './health.android.js';

jest.mock('react-native-health-connect', () => require('../../../test/fakes/healthConnect.js'));

let phone;
const select = (selector, ...args) => selector(phone.store.getState(), ...args);
const importedIds = () =>
  select(selectSourcesFrom, 'health')
    .map(source => source.externalId)
    .sort();

function write(id, daysAgo, sports = ['run'], lengthsS = []) {
  const start = dayjs().startOf('day').subtract(daysAgo, 'day');
  const parts = sports.map((sport, leg) => {
    const startAt = start.add(10 * leg, 'minute').toISOString();
    return { sport, startAt, durationS: lengthsS[leg] ?? 600, speedMps: 3 };
  });
  writeToHealthConnect({ id, parts });
}

async function run(thunk) {
  await phone.store.dispatch(thunk);
  while (select(selectIsAtWork, 'backfill', 'health')) await delay(1);
}

function syncAfterExpiry() {
  write('new', 1);
  device.oldestToken = device.changes.length;
  return run(importActivities());
}

function takeAnotherPhone() {
  device.reset();
  storedItems.clear();
}

beforeEach(async () => {
  takeAnotherPhone();
  phone = await startOfflinePhone({ health, now: new Date().toISOString() });
});

afterEach(async () => {
  await phone.runtime.close();
  expect(phone.services.crashReports.errors).toEqual([]);
});

test('what each page stores of the connection does not grow with the history', async () => {
  for (const day of range(1, 91)) write(`run-${day}`, day);
  await run(connect('health'));
  expect(importedIds()).toHaveLength(90);
  expect(JSON.stringify(select(selectConnection, 'health')).length).toBeLessThan(300);
});

describe('a first import', () => {
  const newest = count => range(1, count + 1).map(day => `run-${day}`);
  const withCurves = () =>
    importedIds().filter(
      id => phone.store.getState().records.sourceDetail[`health:${id}`]?.hasCurve,
    );

  beforeEach(() => range(100, 0, -1).forEach(day => write(`run-${day}`, day)));

  test('has the last eight weeks with their curves once it says that it is connected', async () => {
    await phone.store.dispatch(connect('health'));
    expect(withCurves()).toEqual(expect.arrayContaining(newest(55)));
  });

  test('gains ground, newest first, on a quota that is too small for eight weeks', async () => {
    const counts = [];
    for (const thunk of [connect('health'), importActivities(), importActivities()]) {
      device.readsLeft = 200;
      await run(thunk);
      counts.push(importedIds().length);
      expect(withCurves()).toEqual(newest(counts.at(-1)).sort());
    }
    expect(counts).toEqual([20, 40, 60]);

    device.readsLeft = Infinity;
    await run(importActivities());
    expect(withCurves()).toHaveLength(100);
    expect(select(selectConnection, 'health').lastSyncAt).toBeTruthy();
  });
});

test('what was deleted while the connection was off goes on reconnecting', async () => {
  write('kept', 9);
  write('deleted', 3);
  await run(connect('health'));
  await run(disconnect('health'));
  device.delete('deleted');
  await run(connect('health'));
  expect(importedIds()).toEqual(['kept']);
});

test('importing goes on when the last workout lies in a history that is withheld', async () => {
  await phone.services.clock.set(dayjs().subtract(40, 'day').toISOString());
  write('old', 41);
  await run(connect('health'));
  device.refused = ['ReadHealthDataHistory'];
  await health.connect();
  write('new', 1);
  await phone.services.clock.set(new Date().toISOString());
  await run(importActivities());
  expect(importedIds()).toEqual(['new', 'old']);
});

describe('a multisport workout whose first leg was a slip of the finger', () => {
  beforeEach(async () => {
    write('race', 20, ['swim', 'bike', 'run'], [0.5]);
    await run(connect('health'));
  });

  test('keeps its other legs when the list of changes expires', async () => {
    await syncAfterExpiry();
    expect(importedIds()).toEqual(['new', 'race#1', 'race#2']);
  });

  test('goes whole when it is deleted', async () => {
    expect(importedIds()).toEqual(['race#1', 'race#2']);
    device.delete('race');
    await run(importActivities());
    expect(importedIds()).toEqual([]);
  });
});

describe('after the list of changes has expired', () => {
  beforeEach(async () => {
    write('old', 90);
    write('brick', 60, ['bike', 'run']);
    write('recent', 3);
    await run(connect('health'));
  });

  test('what was deleted meanwhile goes, with all its legs', async () => {
    write('announced', 10);
    await run(importActivities());
    expect(importedIds()).toEqual(['announced', 'brick#0', 'brick#1', 'old', 'recent']);
    ['brick', 'announced'].forEach(device.delete);
    await syncAfterExpiry();
    expect(importedIds()).toEqual(['new', 'old', 'recent']);
  });

  test('a history that is now withheld is not taken for deleted', async () => {
    device.refused = ['ReadHealthDataHistory'];
    await health.connect();
    await syncAfterExpiry();
    expect(importedIds()).toEqual(['brick#0', 'brick#1', 'new', 'old', 'recent']);
  });

  test('what only another phone holds stays', async () => {
    takeAnotherPhone();
    write('older', 100);
    await run(connect('health'));
    await syncAfterExpiry();
    expect(importedIds()).toEqual(['brick#0', 'brick#1', 'new', 'old', 'older', 'recent']);
  });

  test('a phone that took the workouts over follows their deletion, without reading their curves again', async () => {
    const readRecordings = jest.spyOn(health, 'readRecordings');
    takeAnotherPhone();
    write('old', 90);
    write('recent', 3);
    await run(connect('health'));
    expect(readRecordings).not.toHaveBeenCalled();
    device.delete('recent');
    await syncAfterExpiry();
    expect(importedIds()).toEqual(['brick#0', 'brick#1', 'new', 'old']);
  });
});
