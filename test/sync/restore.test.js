import { range } from 'es-toolkit';
import { write } from '../../app/src/store/records/write.js';
import { selectIsRestoring, selectRestoreProgress } from '../../app/src/store/sync/index.js';
import { sampleRecord } from '../support/sampleRecords.js';
import { networkError, setUpPhones } from './phones.js';

const world = setUpPhones();

function cutAfterOnePage(phone) {
  phone.wire = (first, send) => {
    phone.wire = request => Promise.reject(networkError(request));
    return send(first);
  };
  return phone.sync();
}

test('a new athlete never waits for a restore, even offline from the start', async () => {
  const phone = await world.newPhone({ syncs: false });
  await phone.close();
  await phone.launch();
  expect(selectIsRestoring(phone.state())).toBe(false);
});

test('a restore shows its progress, and carries on where it was cut off', async () => {
  const old = await world.newPhone();
  const source = range(2500).map(n => sampleRecord('source', { id: `${n}` }));
  await old.dispatch(write({ put: { source } }));
  await old.sync();

  const phone = await world.newPhone({ syncs: false });
  await cutAfterOnePage(phone);
  await phone.close();
  await phone.launch();
  expect([selectIsRestoring, selectRestoreProgress].map(of => of(phone.state()))).toEqual([
    true,
    0.4,
  ]);

  phone.mend();
  await phone.sync();
  expect(selectIsRestoring(phone.state())).toBe(false);
  expect(phone.state().records.source).toEqual(old.state().records.source);
});

test('half a change never shows', async () => {
  const [phone, tablet] = [await world.newPhone(), await world.newPhone()];
  const { records } = phone.state();
  const test = range(1200).map(n => sampleRecord('test', { id: `${n}` }));
  await tablet.dispatch(write({ put: { test } }));
  await tablet.sync();

  await cutAfterOnePage(phone);
  expect(phone.state().records).toEqual(records);

  phone.mend();
  await phone.sync();
  expect(phone.state().records).toEqual(tablet.state().records);
});
