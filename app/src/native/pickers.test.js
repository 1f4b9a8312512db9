import { documentPicker, imagePicker } from '../../../test/fakes/modules/files.js';
import { nativeError } from '../../../test/fakes/modules/install.js';
import { pickers } from './pickers.js';

const photosAnswer = result =>
  imagePicker.launchImageLibrary.mockImplementation((_options, answer) => answer(result));

test('lists the chosen files, and reads one only when asked', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockResolvedValue(new Response(Uint8Array.of(14, 32)));
  documentPicker.pick.mockResolvedValue([
    { uri: 'content://downloads/41', name: 'ride.fit', size: 2 },
    { uri: 'content://documents/primary%3ADownload%2Frun.gpx', name: null, size: 9 },
  ]);

  const files = await pickers.files();
  expect(files).toMatchObject([
    { name: 'ride.fit', size: 2 },
    { name: 'run.gpx', size: 9 },
  ]);
  expect([...(await files[0].read())]).toEqual([14, 32]);
  expect(fetch.mock.calls).toEqual([['content://downloads/41']]);
});

test('gives a photo with its real MIME type', async () => {
  photosAnswer({ assets: [{ type: 'image/jpg', base64: '/9j/' }] });
  expect(await pickers.image()).toEqual({ type: 'image/jpeg', base64: '/9j/' });
});

test('a cancel gives nothing', async () => {
  documentPicker.pick.mockRejectedValue(nativeError('OPERATION_CANCELED'));
  photosAnswer({ didCancel: true });
  expect([await pickers.files(), await pickers.image()]).toEqual([[], null]);
});

test('a failure is thrown', async () => {
  documentPicker.pick.mockRejectedValue(nativeError('NULL_PRESENTER'));
  photosAnswer({ errorCode: 'others' });
  await expect(pickers.files()).rejects.toThrow('NULL_PRESENTER');
  await expect(pickers.image()).rejects.toThrow('others');
});
