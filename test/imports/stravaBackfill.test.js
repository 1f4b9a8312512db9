import {
  importDetails,
  selectDetailProgress,
  selectIsHistoryArriving,
} from '../../app/src/store/imports/index.js';
import { countReads } from '../../dev/strava/quota.js';
import { beforeEachPhone } from './eachPhone.js';
import { dailyRuns, stravaActivity } from './stravaSamples.js';

let phone;
beforeEachPhone(given => (phone = given));

const othersRead = count => countReads(phone.strava, phone.clock.now(), count);
const usage = () => othersRead(0);
const hasCurves = () => phone.activities().map(activity => Boolean(activity.curveSourceId));

test('a backfill resumes after a 429 and a restart, and fetches nothing twice', async () => {
  phone.strava.activities = dailyRuns(1132);
  othersRead(97);
  await phone.connect('strava');
  const waiting = {
    status: 'connected',
    problem: 'stravaBusy',
    resumeAt: '2027-01-07T12:15:00.000Z',
  };
  expect(phone.connection('strava')).toMatchObject(waiting);
  expect(phone.activities().length).toBeLessThan(500);

  await phone.restart();
  expect(phone.connection('strava')).toMatchObject(waiting);
  expect(usage()).toEqual([101, 101]);

  for (const time of ['12:15', '12:30']) {
    phone.clock.set(`2027-01-07T${time}:05Z`);
    await phone.restart();
  }
  expect(phone.activities()).toHaveLength(1132);
  expect(phone.connection('strava').status).toBe('connected');
  const backfillUrls = phone.strava.servedUrls.filter(url => !url.includes('?per_page'));
  expect(backfillUrls).toEqual([...new Set(backfillUrls)]);
});

test('a 429 met while the clock was months ahead stops nothing once the clock is right', async () => {
  const rightTime = phone.clock.now();
  phone.clock.set('2027-06-20T12:00:00Z');
  othersRead(100);
  await phone.connect('strava');
  expect(phone.connection('strava').problem).toBe('stravaBusy');

  phone.clock.set(rightTime);
  phone.strava.activities = dailyRuns(3);
  await phone.restart();
  expect(phone.activities()).toHaveLength(3);
});

test('details come newest first, stop at half the quota, and at once when opened', async () => {
  phone.strava.activities = dailyRuns(40);
  await phone.connect('strava');
  expect(usage()).toEqual([50, 50]);
  expect(phone.select(selectDetailProgress, 'strava')).toEqual({ done: 24, total: 40 });
  expect(phone.select(selectIsHistoryArriving)).toBe(true);
  expect(hasCurves().indexOf(false)).toBe(24);

  const oldest = () => phone.activities().at(-1);
  await Promise.all([1, 2].map(() => phone.run(importDetails([oldest().id]))));
  expect(oldest()).toMatchObject({ calories: 410, bests: { fastest5k: 1667 } });
  expect(usage()).toEqual([52, 52]);
});

test("half of the day's quota pauses details until midnight UTC", async () => {
  phone.strava.readLimits = [1000, 20];
  phone.strava.activities = dailyRuns(40);
  await phone.connect('strava');
  expect(phone.connection('strava').resumeAt).toBe('2027-01-08T00:00:00.000Z');
  expect(usage()).toEqual([10, 10]);
});

test('streams that answer 404, 500 and 200 give three activities and one curve', async () => {
  const [missing, failing, good] = dailyRuns(3);
  phone.strava.activities = [{ ...missing, streams: 404 }, { ...failing, streams: 500 }, good];
  await phone.connect('strava');
  expect(hasCurves()).toEqual([false, false, true]);
  expect(phone.connection('strava').status).toBe('connected');

  phone.strava.activities[1] = failing;
  phone.clock.set('2027-01-08T13:00:00Z');
  await phone.sync();
  expect(hasCurves()).toEqual([false, true, true]);
});

test('twins that start in the same second survive a page break between them', async () => {
  const runs = dailyRuns(70);
  phone.strava.activities = [...runs, { ...runs[59], id: 1, sport_type: 'Ride' }];
  await phone.connect('strava');
  expect(phone.activities()).toHaveLength(71);
});

test('an entry that cannot be read is passed over, and a manual one costs no stream', async () => {
  phone.strava.activities = [
    stravaActivity('2027-01-06T07:00:00Z', { moving_time: 'long' }),
    stravaActivity('2027-01-05T07:00:00Z', { manual: true }),
  ];
  await phone.connect('strava');
  expect(phone.activities()).toMatchObject([{ localDate: '2027-01-05', calories: 410 }]);
  expect(phone.strava.servedUrls.join()).not.toContain('streams');
});

test('a sync with nothing new costs one read', async () => {
  phone.strava.readLimits = [1000, 1000];
  phone.strava.activities = dailyRuns(70);
  await phone.connect('strava');
  const [before] = usage();
  const activities = phone.activities();
  await phone.sync();
  expect(usage()[0] - before).toBe(1);
  expect(phone.activities()).toBe(activities);
  expect(phone.select(selectIsHistoryArriving)).toBe(false);
});
