import { omit, range } from 'es-toolkit';
import { exportData } from '../../app/src/store/account/exportData.js';
import { write } from '../../app/src/store/records/write.js';
import { changeProfile } from '../../app/src/store/settings/index.js';
import {
  selectIsAccountFull,
  selectRefusedKinds,
  selectSyncStatus,
  syncEverything,
} from '../../app/src/store/sync/index.js';
import { sampleRecord } from '../support/sampleRecords.js';
import { setUpPhones, statusError } from './phones.js';

const world = setUpPhones({ settings: { RECORD_QUOTA_MB: 1 } });

/** Acts as a server too old to know a kind. */
const notKnowing = kind => (request, send) =>
  send({ ...request, data: request.data?.replaceAll(`"${kind}":[{`, '"unknown":[{') });

test('a refused entry is kept and shown, holds up no other, and is taken later', async () => {
  const phone = await world.newPhone();
  phone.wire = notKnowing('timeOff');
  await phone.put('timeOff');
  await phone.put('test');
  await phone.sync();
  const tablet = await world.newPhone();

  expect(tablet.state().records).toEqual({ ...phone.state().records, timeOff: {} });
  expect(selectRefusedKinds(phone.state())).toEqual(['timeOff']);
  expect(selectIsAccountFull(phone.state())).toBe(false);

  await phone.close();
  phone.mend();
  await phone.launch();
  await phone.dispatch(syncEverything());
  await tablet.sync();
  expect(selectSyncStatus(phone.state())).toBe('synced');
  expect(tablet.state().records.timeOff).toHaveProperty('timeOff');
});

test("the server's older copy does not overwrite a refused edit, and both hold in the end", async () => {
  const [phone, tablet] = [await world.newPhone(), await world.newPhone()];
  await tablet.dispatch(changeProfile({ displayName: 'Old', units: 'imperial' }));
  await tablet.sync();
  phone.wire = notKnowing('profile');
  await phone.dispatch(changeProfile({ displayName: 'New' }));
  await phone.sync();
  expect(phone.state().records.profile.profile.displayName).toBe('New');

  phone.mend();
  await phone.dispatch(syncEverything());
  await tablet.sync();
  for (const { records } of [phone.state(), tablet.state()]) {
    expect(records.profile.profile).toMatchObject({ displayName: 'New', units: 'imperial' });
  }
});

test('one refused record holds back none of the 199 written with it', async () => {
  const phone = await world.newPhone();
  const source = range(200).map(n => sampleRecord('source', { id: `${n}` }));
  source[137].startAt = '0000-01-01T00:00:00.000Z';
  await phone.dispatch(write({ put: { source } }));
  await phone.sync();

  expect(phone.state().sync).toMatchObject({ refusedCount: 1, unsentCount: 0 });
  const { records } = (await world.newPhone()).state();
  expect(records.source).toEqual(omit(phone.state().records.source, ['137']));
});

test('an entry too large for a proxy is refused alone and, taken late, undoes no edit', async () => {
  const phone = await world.newPhone();
  phone.wire = (request, send) =>
    request.data.includes('Refused') ? Promise.reject(statusError(request, 413)) : send(request);
  for (const displayName of ['Refused', 'Taken']) await phone.put('profile', { displayName });
  await phone.sync();
  expect(phone.state().sync).toMatchObject({ refusedCount: 1, unsentCount: 0 });

  phone.mend();
  await phone.dispatch(syncEverything());
  expect((await world.newPhone()).state().records.profile.profile.displayName).toBe('Taken');
});

test('what a full account refuses stays on the phone, and is taken once there is room', async () => {
  const phone = await world.newPhone();
  for (const id of 'abcdef') await phone.put('test', { id, ballast: 'x'.repeat(180_000) });
  await phone.sync();
  await phone.put('timeOff');
  await phone.sync();
  await phone.close();
  await phone.launch();
  await phone.dispatch(syncEverything());
  expect(selectIsAccountFull(phone.state())).toBe(true);
  expect(phone.state().records.timeOff).toHaveProperty('timeOff');

  await phone.dispatch(write({ remove: { test: ['a'] } }));
  await phone.sync();
  await phone.dispatch(syncEverything());
  expect(selectIsAccountFull(phone.state())).toBe(false);
  expect((await world.newPhone()).state().records).toEqual(phone.state().records);
});

test('the export holds what the server refused, and says so', async () => {
  const phone = await world.newPhone();
  const shared = [];
  phone.services.sharing = { shareFile: file => shared.push(file) };
  await phone.close();
  await phone.launch();
  phone.wire = notKnowing('source');
  await phone.put('source', { name: 'Läufchen 🏃' });
  await phone.put('test');

  expect(await phone.dispatch(exportData())).toBe(1);
  expect(JSON.parse(Buffer.from(shared[0].base64, 'base64'))).toMatchObject({
    test: [{ id: 'test' }],
    notBackedUp: { source: [{ name: 'Läufchen 🏃' }] },
  });
});
