import { selectDisplayName, selectUser } from '../../app/src/store/account/selectors.js';
import { signIn } from '../../app/src/store/account/signIn.js';
import { signOut } from '../../app/src/store/account/signOut.js';
import { selectIsStalled } from '../../app/src/store/imports/index.js';
import { rename } from '../../app/src/store/settings/index.js';
import { syncEverything } from '../../app/src/store/sync/index.js';
import { beforeEachPhone } from '../imports/eachPhone.js';
import { healthEntry } from '../imports/healthSamples.js';
import { dailyRuns } from '../imports/stravaSamples.js';

const SAYS_SO = { code: 'writeFailed' };

let phone;
let world;
beforeEachPhone((...given) => ([phone, world] = given));

async function whileFull(act) {
  phone.database.isFull = true;
  await act();
  phone.database.isFull = false;
  expect(phone.crashReports.errors.splice(0)).not.toEqual([]);
}

test.each([
  ['strava', () => (phone.strava.activities = dailyRuns(1))],
  [
    'health',
    () => phone.health.add(healthEntry({ startAt: '2026-06-01T07:00:00.000Z', durationS: 600 })),
  ],
])('an import from %s says why it stopped, and misses nothing', async (provider, upload) => {
  await phone.connect(provider);
  await whileFull(async () => {
    await upload();
    await phone.sync();
    expect(phone.connection(provider).problem).toBe('writeFailed');
    expect([phone.select(selectIsStalled), phone.activities()]).toEqual([true, []]);
  });
  await phone.sync();
  expect([phone.select(selectIsStalled), phone.activities().length]).toEqual([false, 1]);
});

test('a backup blames the disk and not the server, and later brings what it missed', async () => {
  const other = await world.startPhone(phone.subject);
  await other.dispatch(rename('Sam'));
  await other.dispatch(syncEverything());
  await other.close();

  await whileFull(() => expect(phone.dispatch(syncEverything())).rejects.toMatchObject(SAYS_SO));
  await phone.dispatch(syncEverything());
  expect(phone.select(selectDisplayName)).toBe('Sam');
});

test('a first sign-in says so, and stays signed out', async () => {
  await phone.dispatch(signOut());
  await phone.signIn.login.set({ subject: `${phone.subject}-new` });
  await whileFull(() => expect(phone.dispatch(signIn('google'))).rejects.toMatchObject(SAYS_SO));
  expect(phone.select(selectUser)).toBeNull();
  await phone.dispatch(signIn('google'));
  expect(phone.select(selectUser)).not.toBeNull();
});
