import { queueImage, selectAvatarUri } from '../../app/src/store/media/index.js';
import { createPlan } from '../../app/src/store/plans/index.js';
import { write } from '../../app/src/store/records/write.js';
import { changeProfile } from '../../app/src/store/settings/index.js';
import { selectSyncStatus } from '../../app/src/store/sync/index.js';
import * as training from '../../app/src/store/training/index.js';
import { SAMPLE_PNG } from '../support/sampleRecords.js';
import { selectActivities } from '../support/sources.js';
import { OLYMPIC_GOAL } from '../support/training.js';
import { backUp } from './backups.js';
import { cutOff, networkError, setUpPhones, syncInTurn } from './phones.js';

const world = setUpPhones();

/** Resolves to the restore, for which the server is stopped. */
async function takeBackup() {
  const restore = await backUp(world.server, world.subject);
  return async (...phones) => {
    await Promise.all(phones.map(cutOff));
    await restore();
  };
}

const logRun = (phone, day) =>
  phone.put('source', {
    id: day,
    localDate: `2027-01-0${day}`,
    startAt: `2027-01-0${day}T07:00:00Z`,
  });
const runsOn = phone => selectActivities(phone.state()).map(({ id }) => id);
const onServer = async () => (await world.newPhone()).state().records;

test('an account newer than the backup takes over the file, photo included', async () => {
  const restore = await takeBackup();
  const phone = await world.newPhone();
  await phone.dispatch(createPlan(OLYMPIC_GOAL));
  const base64 = SAMPLE_PNG.toString('base64');
  await phone.dispatch(queueImage({ purpose: 'avatar', type: 'image/png', base64 }));
  await phone.sync();
  const { records } = phone.state();

  await restore(phone);
  await syncInTurn(phone);
  expect(phone.state().account.signedOutBecause).toBe('expired');
  await phone.signIn(world.subject);
  await phone.sync();

  const replacement = await world.newPhone();
  expect([phone.state().records, replacement.state().records]).toEqual([records, records]);
  expect(selectAvatarUri(replacement.state())).toContain(base64);
});

test('a phone that was closed during the restore notices after another has synced', async () => {
  const [phone, closed] = [await world.newPhone(), await world.newPhone()];
  const restore = await takeBackup();
  await logRun(closed, '1');
  await closed.sync();
  await logRun(phone, '2');
  await syncInTurn(phone, closed);
  await logRun(closed, '3');
  await closed.sync();

  await restore(phone, closed);
  await logRun(phone, '4');
  await logRun(phone, '5');
  await syncInTurn(phone, closed, phone);

  expect([phone, closed].map(runsOn)).toEqual(Array(2).fill([...'54321']));
});

test('a replacement phone offers what its predecessor wrote and deleted', async () => {
  const old = await world.newPhone();
  await old.put('test');
  await old.sync();
  const restore = await takeBackup();
  await old.dispatch(createPlan(OLYMPIC_GOAL));
  await old.dispatch(write({ remove: { test: ['test'] } }));
  await old.sync();
  const replacement = await world.newPhone();

  await restore(old, replacement);
  await syncInTurn(replacement);
  await replacement.signIn(world.subject);
  await replacement.sync();
  expect(await onServer()).toEqual(old.state().records);
});

test.each([
  ['first', (behind, ahead) => [behind, ahead, behind]],
  ['last', (behind, ahead) => [ahead, behind, ahead]],
])('a phone that was behind, and offers %s, undoes nothing', async (_, inOrder) => {
  const [behind, ahead] = [await world.newPhone(), await world.newPhone()];
  const restore = await takeBackup();
  const plan = await ahead.dispatch(createPlan(OLYMPIC_GOAL));
  const [{ id }] = training.selectPlanSessions(ahead.state(), plan.id);
  await ahead.dispatch(changeProfile({ displayName: 'Ana', units: 'imperial' }));
  await ahead.put('test');
  await ahead.dispatch(training.markDone(id));
  await syncInTurn(ahead, behind);
  await ahead.dispatch(changeProfile({ units: 'metric' }));
  await ahead.dispatch(write({ remove: { test: ['test'] } }));
  await ahead.dispatch(training.reopenSession(id));
  await ahead.sync();

  await restore(behind, ahead);
  const newest = await world.newPhone();
  await newest.dispatch(changeProfile({ displayName: 'Anna' }));
  await syncInTurn(newest, ...inOrder(behind, ahead));

  for (const state of [behind.state(), ahead.state()]) {
    expect(state.records.profile.profile).toMatchObject({ displayName: 'Anna', units: 'metric' });
    expect(state.records.test).toEqual({});
    expect(training.selectSession(state, id).status).toBe('planned');
  }
});

test('"backed up" waits until the offers are through, even after a restart', async () => {
  const phone = await world.newPhone();
  const restore = await takeBackup();
  await logRun(phone, '1');
  await phone.sync();
  await restore(phone);

  phone.wire = (request, send) =>
    JSON.parse(request.data).position.cursor
      ? send(request)
      : Promise.reject(networkError(request));
  await phone.sync();
  await phone.close();
  await phone.launch();
  expect(selectSyncStatus(phone.state())).toBe('sending');

  await syncInTurn(phone);
  expect(selectSyncStatus(phone.state())).toBe('synced');
  expect((await onServer()).source).toHaveProperty('1');
});
