import { saveSources } from '../../app/src/store/activities/index.js';
import { selectRequestedScreen } from '../../app/src/store/device/selectors.js';
import { archivePlans } from '../../app/src/store/plans/index.js';
import {
  selectLogWeeks,
  selectTotals,
  selectWeekTotal,
} from '../../app/src/store/progress/index.js';
import { write } from '../../app/src/store/records/write.js';
import { switchNotifications } from '../../app/src/store/reminders/index.js';
import {
  acknowledgeChange,
  markDone,
  selectPlanChanges,
} from '../../app/src/store/training/index.js';
import { aDetail, aSource } from '../support/sources.js';
import { setUpAthlete } from './athlete.js';

const TODAY = '2027-01-12';
const athlete = setUpAthlete();

const runs5k = (id, localDate, fastest5k, at = '05:00:00') =>
  athlete.does(
    saveSources([
      { source: aSource(id, { localDate, at }), detail: aDetail(id, { bests: { fastest5k } }) },
    ]),
  );

function screenOpenedBy({ id }) {
  athlete.services.notifier.tap(id);
  return selectRequestedScreen(athlete.store.getState());
}

describe('a record', () => {
  test('is announced once, also when its twin arrives, and opens its activity', async () => {
    await runs5k('health:old', '2026-10-04', 1500);
    await runs5k('health:new/1', TODAY, 1440);
    await runs5k('strava:twin', TODAY, 1438);
    await athlete.waitsUntil('2027-01-13T06:00');

    const news = athlete.showing('record');
    expect(news).toMatchObject([
      { title: 'New personal record', body: 'Fastest 5K: 24:00 (was 25:00)' },
    ]);
    expect(screenOpenedBy(news[0])).toMatchObject({
      name: 'Activity',
      params: { activityId: 'health:new/1' },
    });
  });

  test('is not a first effort, a slower one, or one from the history', async () => {
    await runs5k('health:first', TODAY, 1500);
    await runs5k('health:older', '2026-10-04', 1400);
    await runs5k('health:old', '2026-12-06', 1300);
    await runs5k('health:slower', '2027-01-11', 1350);
    expect(athlete.showing('record')).toEqual([]);
  });

  test('is not claimed while a faster run may still be on its way', async () => {
    await runs5k('health:old', '2026-10-04', 1500);
    await athlete.does(write({ local: { healthConnection: { status: 'connected' } } }));
    await runs5k('health:new', TODAY, 1440);
    expect(athlete.showing('record')).toEqual([]);
  });

  test('is kept quiet when progress updates are off', async () => {
    await athlete.does(switchNotifications('progressNotifications', false));
    await runs5k('health:old', '2026-10-04', 1500);
    await runs5k('health:new', TODAY, 1440);
    expect(athlete.tray().delivered).toEqual([]);
  });
});

test('a week with any training is summed up on Sunday evening, and is still there on Monday', async () => {
  expect(athlete.waiting('week')).toEqual([]);
  await athlete.does(markDone(athlete.sessionsOn(TODAY)[0].id, 2700));
  expect(athlete.waiting('week')).toMatchObject([{ atMs: Date.parse('2027-01-17T20:00') }]);

  await athlete.waitsUntil('2027-01-18T00:30');
  const [summary] = athlete.showing('week');
  expect(summary.body).toMatch(/^1 of \d sessions, 45\smin in all\.$/);
  expect(screenOpenedBy(summary)).toEqual({ tab: 'Progress' });
});

test('a week has one total everywhere, with what was unplanned or only marked Done', async () => {
  await athlete.does(markDone(athlete.sessionsOn(TODAY)[0].id, 2400));
  const extras = [
    aSource('file:ride', { sport: 'bike', localDate: '2027-01-11', durationS: 7800 }),
    aSource('file:hike', { sport: 'other', localDate: '2027-01-11', at: '14:00:00' }),
  ];
  await athlete.does(saveSources(extras.map(source => ({ source }))));

  const state = athlete.store.getState();
  const [log] = selectLogWeeks(state, null, 60);
  expect(log.map(({ durationS }) => durationS)).toEqual([2400, 3600, 7800]);
  expect(selectWeekTotal(state, '2027-01-11').doneS).toBe(10_200);
  expect(selectTotals(state, 'week').durationS).toBe(10_200);
  expect(athlete.waiting('week')[0].body).toMatch(/^1 of \d sessions, 2:50\sh in all/);
  expect(athlete.services.widget.timeline.get().days[TODAY].week.caption).toMatch(/2:50\sh/);
});

test('a plan dropped after one session earns no praise for a full week', async () => {
  await athlete.does(markDone(athlete.sessionsOn(TODAY)[0].id, 2400));
  await athlete.does(archivePlans([athlete.plan.id]));
  expect(athlete.waiting('week')).toMatchObject([
    { title: 'Your week in training', body: '40\u00a0min of training in all.' },
  ]);
});

test('a reminder opens the session that it names', () => {
  const [{ id: sessionId }] = athlete.sessionsOn('2027-01-13');
  const [reminder] = athlete.waiting('session');
  expect(screenOpenedBy(reminder)).toEqual({
    tab: 'Today',
    name: 'Session',
    params: { sessionId },
  });
});

test('an adapted week is explained the evening before, unless Today already has', async () => {
  for (const date of [TODAY, '2027-01-16', '2027-01-20', '2027-01-23']) {
    await athlete.waitsUntil(`${date}T19:00`);
    await athlete.does(markDone(athlete.sessionsOn(date)[0].id, 1200));
  }
  const [news] = athlete.waiting('change');
  expect(news.atMs).toBe(Date.parse('2027-01-24T18:00'));
  expect(news.body).toMatch(/next week is \d+% lighter/);
  expect(screenOpenedBy(news).name).toBe('PlanChanges');

  const cut = selectPlanChanges(athlete.store.getState()).find(({ reason }) => reason === 'cut');
  await athlete.does(acknowledgeChange(cut));
  expect(athlete.waiting('change')).toEqual([]);
});
