import { range } from 'es-toolkit';
import { activityPeaks, bestsByDuration } from './index.js';

const ride = (localDate, powerW, bests = {}) => {
  const activity = { sport: 'bike', localDate, bests };
  return { activity, peaks: activityPeaks(activity, [powerW && { peaks: { powerW } }]) };
};

test('each duration has its best of six weeks and of the year', () => {
  const held = [
    ride('2027-01-02', { 60: 400, 300: 240 }),
    ride('2026-06-01', { 60: 380, 300: 230, 1200: 220, 3600: 200 }),
    ride('2026-05-01', undefined, { best20minPower: 250 }),
  ];
  const rows = bestsByDuration('bike', held, '2027-01-05');
  expect(rows.map(({ durationS, recent, year }) => [durationS, recent?.value, year.value])).toEqual(
    [
      [60, 400, 400],
      [300, 240, 250],
      [1200, undefined, 250],
      [3600, undefined, 200],
    ],
  );
});

test('a run stored by the first release has its paces from its curve', () => {
  const speedSeries = range(20).map(slice => ({ t: 5 + 10 * slice, v: slice < 6 ? 5 : 3 }));
  expect(activityPeaks({ sport: 'run' }, [{ speedSeries }])).toEqual([
    [60, 5],
    [120, 4],
  ]);
});
