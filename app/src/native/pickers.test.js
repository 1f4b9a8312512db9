import { Platform } from 'react-native';
import {
  chooseFiles,
  disk,
  documentPicker,
  imagePicker,
} from '../../../test/fakes/modules/files.js';
import { nativeError } from '../../../test/fakes/modules/install.js';
import { createPickers } from './pickers.js';

const pickers = createPickers();
const inOurFolders = () => [...disk.keys()].filter(path => path.startsWith('/app/'));

const photosAnswer = result =>
  imagePicker.launchImageLibrary.mockImplementation((_options, answer) => answer(result));

beforeEach(() => {
  jest.useFakeTimers();
  disk.clear();
});

test('a chosen file can still be read ten minutes later', async () => {
  chooseFiles({ 'Côte #2.fit': [14, 32], 'run.gpx': [60] });
  const files = await pickers.files();
  jest.advanceTimersByTime(600_000);
  expect(files).toMatchObject([
    { name: 'Côte #2.fit', size: 2 },
    { name: 'run.gpx', size: 1 },
  ]);
  expect([...(await files[0].read())]).toEqual([14, 32]);
  expect([...(await files[0].read(1, 2))]).toEqual([32]);
});

test('a file without a name is named after its address', async () => {
  chooseFiles({ 'run.gpx': [60] }, { name: null });
  expect(await pickers.files()).toMatchObject([{ name: 'run.gpx' }]);
});

test.each([
  ['once it is discarded', file => file.discard()],
  ['after the next launch', createPickers],
])('no copy of a file is left %s, and the original is', async (_name, finish) => {
  chooseFiles({ 'run.gpx': [60] });
  await finish(...(await pickers.files()));
  expect(inOurFolders()).toEqual([]);
  expect(disk.size).toBe(Platform.select({ ios: 0, android: 1 }));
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
