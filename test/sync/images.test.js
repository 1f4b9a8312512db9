import {
  deleteProgressImages,
  listStoredImages,
  queueImage,
  removeAvatar,
  selectAvatarUri,
  selectProgressImageCount,
} from '../../app/src/store/media/index.js';
import {
  selectRefusedKinds,
  selectSyncStatus,
  syncEverything,
} from '../../app/src/store/sync/index.js';
import { SAMPLE_PNG } from '../support/sampleRecords.js';
import { networkError, setUpPhones } from './phones.js';

const world = setUpPhones({ settings: { MEDIA_QUOTA_MB: 1 } });

const PHOTO_URI = `data:image/png;base64,${SAMPLE_PNG.toString('base64')}`;

const image = (purpose, bytes = SAMPLE_PNG.length) => ({
  purpose,
  type: 'image/png',
  base64: Buffer.concat([SAMPLE_PNG], bytes).toString('base64'),
});

test('a photo shows at once, waits out a failing upload, and reaches the other phone', async () => {
  const phone = await world.newPhone();
  phone.wire = (request, send) =>
    request.url === '/media' ? Promise.reject(networkError(request)) : send(request);
  await phone.dispatch(queueImage(image('avatar')));
  await phone.sync();
  const tablet = await world.newPhone();
  expect([phone, tablet].map(each => selectAvatarUri(each.state()))).toEqual([
    PHOTO_URI,
    undefined,
  ]);

  await phone.close();
  phone.mend();
  await phone.launch();
  await phone.sync();
  await tablet.sync();
  expect(selectAvatarUri(tablet.state())).toBe(PHOTO_URI);
});

test('removing the photo can be undone after the server has deleted it', async () => {
  const phone = await world.newPhone();
  await phone.dispatch(queueImage(image('avatar')));
  await phone.sync();
  const { undo } = await phone.dispatch(removeAvatar());
  await phone.sync();
  expect(selectAvatarUri(phone.state())).toBeUndefined();

  await phone.dispatch(undo);
  await phone.sync();
  expect(selectAvatarUri((await world.newPhone()).state())).toBe(PHOTO_URI);
});

test('an image over the quota is kept until there is room', async () => {
  const phone = await world.newPhone();
  await phone.dispatch(queueImage(image('progress', 700_000)));
  await phone.dispatch(queueImage(image('avatar', 700_000)));
  await phone.sync();
  await phone.dispatch(listStoredImages());
  expect(selectRefusedKinds(phone.state())).toEqual(['image']);
  expect(selectProgressImageCount(phone.state())).toBe(1);

  await phone.dispatch(deleteProgressImages());
  await phone.dispatch(syncEverything());
  expect(selectSyncStatus(phone.state())).toBe('synced');
  expect(selectProgressImageCount(phone.state())).toBe(0);
});

test.each([
  ['imageTooLarge', image('avatar', 5 * 1024 * 1024 + 1)],
  ['imageDamaged', image('avatar', 40)],
  ['imageDamaged', { ...image('avatar'), base64: btoa('Not an image at all') }],
  ['notAnImage', { ...image('avatar'), type: 'image/svg+xml' }],
])('the phone refuses by itself, and keeps the photo: %s', async (code, picked) => {
  const phone = await world.newPhone();
  await phone.dispatch(queueImage(image('avatar')));
  await expect(phone.dispatch(queueImage(picked))).rejects.toMatchObject({ code });
  expect(selectAvatarUri(phone.state())).toBe(PHOTO_URI);
});

test('a photo that the server turns down leaves the one before it, on every phone', async () => {
  const phone = await world.newPhone();
  for (const bytes of [undefined, 1_100_000]) {
    await phone.dispatch(queueImage(image('avatar', bytes)));
    await phone.sync();
  }
  for (const each of [phone, await world.newPhone()]) {
    expect(selectAvatarUri(each.state())).toBe(PHOTO_URI);
  }
});
