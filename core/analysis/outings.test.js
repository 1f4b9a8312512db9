import { outingsOf } from './outings.js';

const done = {
  sport: 'run',
  date: '2027-01-05',
  status: 'done',
  activityId: null,
  plannedDurationS: 3600,
  doneS: 3600,
  plannedTss: 60,
  blocks: [],
};

test('a session marked Done counts with its planned time and load', () => {
  expect(outingsOf([], [done])).toMatchObject([
    { sport: 'run', localDate: '2027-01-05', durationS: 3600, tss: 60 },
  ]);
});

test('the actual minutes scale the load', () => {
  expect(outingsOf([], [{ ...done, doneS: 1800 }])).toMatchObject([{ durationS: 1800, tss: 30 }]);
});

test('an activity replaces the session that it matches', () => {
  const activity = { id: 'a', sport: 'run', localDate: '2027-01-05', durationS: 3000, tss: 55 };
  expect(outingsOf([activity], [{ ...done, activityId: 'a' }])).toEqual([activity]);
});

test.each(['planned', 'skipped', 'missed'])('a %s session counts for nothing', status => {
  expect(outingsOf([], [{ ...done, status }])).toEqual([]);
});

test('a brick is shared between its ride and its run', () => {
  const blocks = [
    { sport: 'bike', repeat: 3, durationS: 600, recovery: { durationS: 300 } },
    { sport: 'run', repeat: 1, durationS: 900 },
  ];
  expect(outingsOf([], [{ ...done, sport: 'brick', blocks }])).toMatchObject([
    { sport: 'bike', durationS: 2700, tss: 45 },
    { sport: 'run', durationS: 900, tss: 15 },
  ]);
});
