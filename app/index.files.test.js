import { launch, launchWithPlan } from '../test/fakes/launch.js';
import { fitBytes, gpxText } from '../test/support/activityFiles.js';

const copiesOn = ({ disk }) => [...disk.keys()].filter(path => path.startsWith('/app/'));

async function pick(files) {
  const phone = await launchWithPlan();
  await phone.press('Activities', 'tab');
  await phone.press('Import files');
  phone.chooseFiles(files);
  await phone.press('Choose files');
  return phone;
}

const UNNAMED = { 'outing.gpx': Buffer.from(gpxText({ type: '' })) };

test('a picked file becomes an activity, and no copy of its track stays', async () => {
  const phone = await pick({ 'Morning run.fit': fitBytes() });
  expect(phone.screen.getByText('Imported')).toBeTruthy();
  expect(copiesOn(phone)).toEqual([]);
  expect(phone.recordError).not.toHaveBeenCalled();
});

test('a file is still there when its sport is named ten minutes later', async () => {
  const phone = await pick(UNNAMED);
  await phone.settled(() => jest.advanceTimersByTime(600_000));
  await phone.press('Run', 'radio');
  expect(phone.screen.getByText('Imported')).toBeTruthy();
  expect(copiesOn(phone)).toEqual([]);
});

test('a file whose sport is never named goes when the screen is left', async () => {
  const phone = await pick(UNNAMED);
  expect(copiesOn(phone)).toHaveLength(phone.isIphone ? 1 : 0);
  await phone.press('Back');
  await phone.press('Discard');
  expect(copiesOn(phone)).toEqual([]);
});

test('a file left by an app that was closed goes at the next launch', async () => {
  const phone = await launch({ after: await pick(UNNAMED) });
  await phone.openApp();
  expect(copiesOn(phone)).toEqual([]);
});

test('a picture of the progress reaches the share sheet, offline too', async () => {
  const phone = await launchWithPlan();
  await phone.press('Done');
  await phone.press('Progress', 'tab');
  await phone.press('Share progress');
  // The test renderer gives a view no native handle.
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 12);
  phone.viewShot.captureRef.mockResolvedValue('iVBORw0K');
  phone.shareSheet.open.mockResolvedValue({ success: true, message: 'OK' });
  await phone.press('Share image');

  const [{ url, urls = [url], type }] = phone.shareSheet.open.mock.lastCall;
  expect([urls, type]).toEqual([['data:image/png;base64,iVBORw0K'], 'image/png']);
  expect(phone.recordError).not.toHaveBeenCalled();
});
