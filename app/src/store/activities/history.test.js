import { addDays, mergeWeek, weekNumberOf } from '@tercet/core';
import { omit } from 'es-toolkit';
import fc from 'fast-check';
import { aSource, selectActivities, stateWith } from '../../../../test/support/sources.js';
import { selectActivitiesBetween, selectActivity, selectLatestWeeks } from './index.js';

const loadsOf = state =>
  selectActivities(state)
    .map(activity => activity.tss)
    .reverse();
const rideOn = localDate =>
  aSource(`strava:${localDate}`, { sport: 'bike', localDate, avgPowerW: 190 });

test('an activity is scored with the FTP of its date, and the first test covers what came before', () => {
  const ftpTest = (date, avgPower20) => ({ id: date, type: 'ftp20', date, values: { avgPower20 } });
  const state = stateWith({
    source: ['2026-10-01', '2026-12-01', '2027-01-06'].map(rideOn),
    test: [ftpTest('2026-11-01', 200)],
  });
  expect(loadsOf(state)).toEqual([100, 100, 100]);
  expect(loadsOf(stateWith({ test: [ftpTest('2027-01-05', 300)] }, state))).toEqual([100, 100, 44]);
});

describe('without a test', () => {
  const plan = [
    { id: 'first', type: 'olympic', level: 'intermediate', createdAt: '2026-11-01T12:00:00Z' },
    { id: 'faster', type: 'half', level: 'advanced', createdAt: '2026-12-30T12:00:00Z' },
    { id: 'swim', type: 'swim', level: 'beginner', createdAt: '2026-12-31T12:00:00Z' },
  ];
  const source = ['2026-10-01', '2026-12-01', '2027-01-06'].map(rideOn);
  const from = (startDate, planId) => ({ id: startDate, startDate, planId });

  test.each([
    ['a plan that is not followed rescores nothing', [], [90, 90, 90]],
    ['a new plan’s level rescores nothing before it', [from('2027-01-01', 'faster')], [90, 90, 53]],
    ['a swim plan’s level rescores no ride', [from('2027-01-01', 'swim')], [90, 90, 90]],
  ])('%s', (_, later, loads) => {
    const following = [from('2026-11-01', 'first'), ...later];
    expect(loadsOf(stateWith({ plan, following, source }))).toEqual(loads);
  });
});

test('twins either side of Sunday midnight are one activity, found by either id', () => {
  const sunday = aSource('health:a', { localDate: '2027-01-03', at: '23:59:00' });
  const monday = aSource('strava:a', { localDate: '2027-01-04', at: '00:01:00' });
  const state = stateWith({ source: [sunday, monday] });
  expect(selectActivities(state)).toMatchObject([{ localDate: '2027-01-04' }]);
  expect(selectActivity(state, sunday.id)).toBe(selectActivities(state)[0]);
});

test('a new source leaves the other days as the very same objects', () => {
  const before = stateWith({ source: ['2027-01-05', '2026-06-01'].map(rideOn) });
  const tuesday = selectActivitiesBetween(before, '2027-01-05', '2027-01-05');
  const after = stateWith({ source: [rideOn('2027-01-06')] }, before);
  expect(selectActivitiesBetween(after, '2027-01-05', '2027-01-05')).toBe(tuesday);
  expect(selectActivities(after)).toHaveLength(3);
});

test('the list gets whole weeks, of one sport if asked, across the year’s end', () => {
  const rides = ['2026-05-05', '2026-12-31', '2027-01-03', '2027-01-04'].map(rideOn);
  const state = stateWith({ source: [...rides, aSource('file:run', { localDate: '2020-02-02' })] });
  const dates = (...query) =>
    selectLatestWeeks(state, ...query).map(week => week.map(each => each.localDate));
  expect(dates(null, 2)).toEqual([['2027-01-04'], ['2027-01-03', '2026-12-31']]);
  expect(dates('run', 2)).toEqual([['2020-02-02']]);
});

test('merging week by week, as sources arrive, equals merging everything at once', () => {
  const nearMidnight = fc.record({
    provider: fc.constantFrom('strava', 'health', 'file'),
    localDate: fc.nat(3).map(days => addDays('2027-01-02', days)),
    at: fc.constantFrom('00:01:00', '12:00:00', '23:58:00'),
    durationS: fc.constantFrom(3000, 3300, 3600),
  });
  const property = fc.property(fc.array(nearMidnight, { minLength: 8, maxLength: 20 }), drawn => {
    const sources = drawn.map((fields, index) => aSource(`${fields.provider}:${index}`, fields));
    let state;
    for (const source of sources)
      selectActivities((state = stateWith({ source: [source] }, state)));
    expect(selectActivities(state).flatMap(each => each.sources)).toHaveLength(sources.length);
    expect(selectActivities(state).map(each => omit(each, ['tss']))).toEqual(
      ['2027-01-05', '2027-01-02'].flatMap(date => mergeWeek(weekNumberOf(date), sources, {})),
    );
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});
