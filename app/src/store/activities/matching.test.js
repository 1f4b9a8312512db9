import { addDays } from '@tercet/core';
import { activityStore } from '../../../../test/support/activityStore.js';
import { aSource } from '../../../../test/support/sources.js';
import { createPlan } from '../plans/index.js';
import { selectSessions } from '../../../../test/support/sessions.js';
import { linkActivity, markDone, selectSession, unlinkActivity } from '../training/index.js';
import {
  correctActivity,
  deleteActivity,
  removeSources,
  saveManualEntry,
  saveSources,
  unmergeActivity,
} from './index.js';

const { dispatch, activities } = activityStore();
const select = selector => dispatch((_dispatch, getState) => selector(getState()));
const now = session => select(state => selectSession(state, session.id));
const goTo = date => dispatch((_dispatch, _getState, { clock }) => clock.set(`${date}T12:00`));

let first;
let dayAfter;
beforeEach(async () => {
  await dispatch(
    createPlan(
      {
        type: 'run',
        raceDistanceM: 10000,
        raceDate: '2027-05-02',
        level: 'intermediate',
        weeklyHours: 4,
        sessionsPerWeek: 6,
        restDay: 1,
        sportDays: { run: [0, 2, 3, 4, 5, 6] },
      },
      { follow: true },
    ),
  );
  [first, dayAfter] = select(selectSessions);
});

const importRun = fields =>
  dispatch(saveSources([{ source: aSource('strava:a', { localDate: first.date, ...fields }) }]));

test('a late import turns missed into done, and deleting it turns that back', async () => {
  await goTo(addDays(first.date, 2));
  expect(now(first).status).toBe('missed');
  await importRun();
  expect(now(first)).toMatchObject({ status: 'done', activityId: 'strava:a' });
  await dispatch(deleteActivity(activities()[0]));
  expect(now(first).status).toBe('missed');
});

test('an evening run in America counts for its own day, though UTC has moved on', async () => {
  await goTo(dayAfter.date);
  await importRun({ startAt: `${dayAfter.date}T02:30:00.000Z`, utcOffsetS: -25200 });
  expect([now(first).status, now(dayAfter).status]).toEqual(['done', 'planned']);
});

test('a session marked Done takes its activity without counting twice', async () => {
  await dispatch(markDone(first.id));
  await importRun({ durationS: 2000 });
  expect(now(first)).toMatchObject({ status: 'done', activityId: 'strava:a', doneS: 2000 });
});

test.each([
  ['a link', linkActivity, 'bike', { status: 'done', activityId: 'health:a' }],
  ['an unlink', unlinkActivity, 'run', { status: 'planned', activityId: null }],
])('%s by hand passes to a later twin when its source is removed', async (_, edit, sport, kept) => {
  await importRun({ sport });
  await dispatch(edit(first.id, activities()[0]));
  await dispatch(saveSources([{ source: aSource('health:a', { localDate: first.date, sport }) }]));
  await dispatch(removeSources(['strava:a']));
  expect(now(first)).toMatchObject(kept);
});

test('unmerging a ride that was linked by hand leaves the session its time', async () => {
  await importRun({ sport: 'bike' });
  const typed = { sport: 'bike', date: first.date, durationS: 3500 };
  await dispatch(saveManualEntry(typed, undefined, { isSame: true }));
  await dispatch(linkActivity(first.id, activities()[0]));
  await dispatch(unmergeActivity(activities()[0]));
  expect(activities()).toHaveLength(2);
  expect(now(first)).toMatchObject({ status: 'done', doneS: 3600 });
});

test('a linked run that is edited to Strength no longer completes the run', async () => {
  const typed = { sport: 'run', date: first.date, durationS: 1800 };
  await dispatch(saveManualEntry(typed));
  await dispatch(linkActivity(first.id, activities()[0]));
  await dispatch(saveManualEntry({ ...typed, sport: 'strength' }, activities()[0].sources[0]));
  expect(now(first).status).toBe('planned');
});

test('a corrected sport decides what an import completes', async () => {
  await importRun({ sport: 'other' });
  await dispatch(correctActivity(activities()[0], { sport: 'run' }));
  expect(now(first).status).toBe('done');
  await dispatch(linkActivity(first.id, activities()[0]));
  await dispatch(correctActivity(activities()[0], { sport: 'bike' }));
  expect(now(first).status).toBe('planned');
});
