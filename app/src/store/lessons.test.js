import { startTraining } from '../../../test/support/training.js';
import { dismissLesson, selectLesson } from './lessons.js';

let phone;
beforeEach(async () => {
  phone = await startTraining({ level: 'beginner' });
});
afterEach(() => phone.close());

test('a beginner who has read the week’s lesson gets the next on Monday', async () => {
  const first = phone.select(selectLesson);
  await phone.dispatch(dismissLesson(first));
  await phone.openOn('2027-01-17');
  expect(phone.select(selectLesson)).toBeUndefined();

  await phone.openOn('2027-01-18');
  expect([first, undefined]).not.toContain(phone.select(selectLesson));
});

test('a lesson read while the clock ran ahead holds back none once it is right', async () => {
  const first = phone.select(selectLesson);
  await phone.openOn('2027-04-26');
  await phone.dispatch(dismissLesson('openWater'));
  await phone.openOn('2027-01-11');
  expect([first, phone.select(selectLesson)]).toEqual([expect.any(String), first]);
});
