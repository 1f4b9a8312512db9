import { range } from 'es-toolkit';
import { write } from '../../app/src/store/records/write.js';
import { selectIsRestoring, selectRestoreProgress } from '../../app/src/store/sync/index.js';
import { sampleRecord, sampleReplan } from '../support/sampleRecords.js';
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

test('half a re-plan never shows', async () => {
  const tablet = await world.newPhone();
  const replan = name =>
    write(
      sampleReplan(
        name,
        range(600).map(n => `${name}${n}`),
      ),
    );
  await tablet.dispatch(replan('Old'));
  await tablet.sync();
  const phone = await world.newPhone();
  const { records } = phone.state();
  await tablet.dispatch(replan('New'));
  await tablet.sync();

  await cutAfterOnePage(phone);
  expect(phone.state().records).toEqual(records);

  phone.mend();
  await phone.sync();
  expect(phone.state().records).toEqual(tablet.state().records);
});

test('phones make good what a server restored from a backup has lost', async () => {
  const { pool } = world.server;
  const tables = ['users', 'auth_sessions', 'applied_entries', 'records.test', 'record_versions'];
  const [phone, tablet] = [await world.newPhone(), await world.newPhone()];
  const syncBoth = async () => {
    for (const each of [phone, tablet, phone]) await each.sync();
  };
  await phone.put('test', { id: 'before' });
  await syncBoth();
  await pool.query(tables.map((table, n) => `CREATE TABLE backup${n} AS TABLE ${table}`).join(';'));
  await phone.put('test', { id: 'lost' });
  await tablet.put('test', { id: 'lost too' });
  await syncBoth();

  // Servers are stopped for a restore.
  phone.wire = tablet.wire = request => Promise.reject(networkError(request));
  await syncBoth();
  await pool.query(`DELETE FROM users; DELETE FROM auth_sessions;
    INSERT INTO users TABLE backup0;
    INSERT INTO auth_sessions TABLE backup1;
    INSERT INTO applied_entries TABLE backup2;
    INSERT INTO records.test (user_id, data) SELECT user_id, data FROM backup3;
    DELETE FROM record_versions; INSERT INTO record_versions TABLE backup4`);
  // A third phone takes the versions past the others' cursors before they notice.
  const third = await world.newPhone();
  for (const id of ['a', 'b', 'c']) await third.put('test', { id });
  await third.sync();
  [phone, tablet].forEach(each => each.mend());
  await syncBoth();
  await third.sync();

  for (const each of [phone, tablet, third]) {
    const ids = Object.keys(each.state().records.test);
    expect(ids.sort()).toEqual(['a', 'b', 'before', 'c', 'lost', 'lost too']);
  }
});
