import { mondayOf, sessionDistanceM } from '@tercet/core';
import { groupBy, sumBy, takeWhile } from 'es-toolkit';
import { startTraining } from '../../../../test/support/training.js';
import { addTest, removeTest, selectTests } from '../zones/index.js';

const LESSONS = ['swimFirstLengths', 'swimWaterConfidence'];

let phone;
const swims = () => phone.sessions().filter(({ sport }) => sport === 'swim');
const coming = () => swims().filter(({ date }) => date >= phone.today());
const past = () => swims().filter(({ date }) => date < phone.today());
const unbrokenM = ({ blocks }) => Math.max(...blocks.map(block => block.distanceM));
const addSwimTest = (t400, t200) =>
  phone.dispatch(addTest({ type: 'css', date: phone.today(), values: { t400, t200 } }));

afterEach(() => phone.close());

describe('after a CSS test', () => {
  beforeEach(async () => {
    phone = await startTraining();
    await phone.trainUntil('2027-01-25');
  });

  test.each([
    ['slower', 600, 290, 0.76],
    ['faster', 350, 170, 1.22],
  ])(
    'a %s swimmer’s swims keep their time and change their distance',
    async (_, t400, t200, share) => {
      const [before, swum] = [coming(), past()];
      await addSwimTest(t400, t200);
      const outline = ({ plannedDurationS, test }) => [plannedDurationS, test];
      expect(coming().map(outline)).toEqual(before.map(outline));
      expect(sumBy(coming(), sessionDistanceM) / sumBy(before, sessionDistanceM)).toBeCloseTo(
        share,
        1,
      );
      expect(past()).toEqual(swum);

      await phone.dispatch(removeTest(phone.select(selectTests)[0].id));
      expect(coming()).toEqual(before);
    },
  );
});

describe('someone who cannot swim yet', () => {
  beforeEach(async () => {
    phone = await startTraining({ sportLevels: { swim: 'beginner' }, longestRecent: { swimM: 0 } });
  });

  test('follows the plan as written while they do its swims', async () => {
    await phone.trainUntil('2027-03-29');
    expect(swims().filter(swim => swim.adjustment)).toEqual([]);
    expect(coming().map(({ title }) => title)).toEqual(
      expect.arrayContaining(['swimTest', 'swimOpenWater']),
    );
  });

  test('takes the steps that they missed before any test or open water', async () => {
    await phone.trainUntil(
      '2027-03-29',
      ({ sport, date }) => sport !== 'swim' || date < '2027-01-25',
    );
    const lessons = () => takeWhile(coming(), ({ title }) => LESSONS.includes(title));
    const weeks = Object.values(groupBy(lessons(), swim => mondayOf(swim.date)));
    expect(weeks.map(week => Math.max(...week.map(unbrokenM))).slice(0, 4)).toEqual([
      25, 50, 100, 100,
    ]);
    expect(lessons()).toEqual(coming());

    await addSwimTest(640, 300);
    expect(lessons()).toEqual([]);
  });
});
