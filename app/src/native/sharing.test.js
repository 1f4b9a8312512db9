import { Platform } from 'react-native';
import { shareSheet, viewShot } from '../../../test/fakes/modules/files.js';
import { captureView, sharing } from './sharing.js';

const WORKOUT = { name: 'Run/walk.fit', type: 'application/vnd.ant.fit', base64: 'AQID' };

test('shares a file under a name that is no path, from the app’s private cache', async () => {
  shareSheet.open.mockResolvedValue({ success: true, message: 'OK' });
  await sharing.shareFile(WORKOUT);
  expect(shareSheet.open.mock.lastCall[0]).toMatchObject({
    urls: ['data:application/vnd.ant.fit;base64,AQID'],
    filenames: ['Run-walk.fit'],
    useInternalStorage: true,
  });
});

test('Android gets a picture as a single file, to which it adds the extension', async () => {
  shareSheet.open.mockResolvedValue({ success: true, message: 'OK' });
  await sharing.shareFile({ name: 'week.png', type: 'image/png', base64: 'iVBOR' });
  const url = 'data:image/png;base64,iVBOR';
  expect(shareSheet.open.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { urls: [url], filenames: ['week.png'] },
      android: { url, filename: 'week' },
    }),
  );
});

test('closing the share sheet is no error', async () => {
  shareSheet.open.mockResolvedValue({ success: false, message: 'CANCELED' });
  await expect(sharing.shareFile(WORKOUT)).resolves.toBeUndefined();
});

test('a file that can’t be written for sharing is refused in words', async () => {
  shareSheet.open.mockRejectedValue(new Error('ENOSPC'));
  await expect(sharing.shareFile(WORKOUT)).rejects.toMatchObject({ code: 'shareFailed' });
});

test('captures a view as base64 PNG', async () => {
  viewShot.captureRef.mockResolvedValue('iVBOR');
  expect(await captureView({ current: 12 })).toBe('iVBOR');
  expect(viewShot.captureRef.mock.lastCall).toMatchObject([
    12,
    { format: 'png', result: 'base64' },
  ]);
});
