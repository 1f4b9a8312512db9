import { range, retry } from 'es-toolkit';
import { deleteAccount } from '../../app/src/store/account/signOut.js';
import { readCurve } from '../../app/src/store/activities/index.js';
import { write } from '../../app/src/store/records/write.js';
import { changeProfile } from '../../app/src/store/settings/index.js';
import { selectRescue, selectSyncStatus } from '../../app/src/store/sync/index.js';
import { sampleRecord } from '../support/sampleRecords.js';
import { backUp } from './backups.js';
import { cutOff, setUpPhones } from './phones.js';

const PAGE_BYTES = 4096;
const speedSeries = range(600).map(t => ({ t, v: 3.25 }));

const world = setUpPhones();

/** Closed, with 60 activities backed up, and a test and a name that are not. */
async function phoneWithUnsentChanges() {
  const phone = await world.newPhone();
  const source = range(60).map(n => sampleRecord('source', { id: `${n}` }));
  await phone.dispatch(write({ put: { source, sourceCurve: [{ id: '0', speedSeries }] } }));
  await phone.dispatch(changeProfile({ displayName: 'Old' }));
  await phone.sync();
  await cutOff(phone);
  await phone.put('test');
  await phone.dispatch(changeProfile({ displayName: 'New' }));
  await phone.close();
  return phone;
}

/** Reads and writes all over the file, again if that finds the damage. */
const touchEverything = phone =>
  retry(
    async () => {
      await phone.dispatch(write({ remove: { timeOff: ['none'] } }));
      expect(await phone.sync()).toBe(true);
      expect(await phone.dispatch(readCurve('0'))).toMatchObject({ speedSeries });
    },
    { delay: 20, retries: 100 },
  );

test('with any one page of the file zeroed, the app starts and the training is all there', async () => {
  const phone = await phoneWithUnsentChanges();
  const { records } = phone.state();
  const { database, storage, crashReports } = phone.services;
  const [[name, sound]] = database.files;
  const [accounts, restore] = [
    await storage.getItem('accounts'),
    await backUp(world.server, world.subject),
  ];
  const lostWith = [];

  for (const page of range(sound.length / PAGE_BYTES)) {
    await Promise.all([storage.setItem('accounts', accounts), restore()]);
    database.files.set(name, sound.slice().fill(0, page * PAGE_BYTES, (page + 1) * PAGE_BYTES));
    phone.mend();
    await phone.launch();
    await touchEverything(phone);

    const state = phone.state();
    expect(selectSyncStatus(state)).toBe('synced');
    expect(state.records.source).toEqual(records.source);
    if (state.records.test.test) expect(state.records).toEqual(records);
    else lostWith.push({ page, ...selectRescue(state) });
    await phone.close();
  }
  // Without the first page, SQLite reads nothing.
  expect(lostWith).toEqual([{ page: 0, mayHaveLost: true }]);
  crashReports.errors.length = 0;
}, 120_000);

test('the damaged file is kept until the account is deleted', async () => {
  const phone = await phoneWithUnsentChanges();
  const { database, crashReports } = phone.services;
  const [[name, sound]] = database.files;
  database.files.set(name, sound.fill(0, PAGE_BYTES, 2 * PAGE_BYTES));
  await phone.launch();
  expect(selectRescue(phone.state())).toEqual({ mayHaveLost: false });
  expect([...database.files.keys()]).toEqual([name, `${name}-2`]);
  expect(crashReports.errors.splice(0)).toHaveLength(1);

  phone.mend();
  await phone.dispatch(deleteAccount());
  expect(database.files.size).toBe(0);
});
