import { catchUp } from '../../app/src/store/catchUp.js';
import { createPlan } from '../../app/src/store/plans/index.js';
import { selectPlanChanges } from '../../app/src/store/training/index.js';
import { selectSessions } from '../support/sessions.js';
import { OLYMPIC_GOAL } from '../support/training.js';
import { beforeEachPhone } from './eachPhone.js';
import { stravaActivity } from './stravaSamples.js';

const SPORT_TYPES = { swim: 'Swim', bike: 'Ride', brick: 'Ride', run: 'Run' };

let phone;
beforeEachPhone(given => (phone = given));

const reasons = () => phone.select(selectPlanChanges).map(({ reason }) => reason);

function openAt(instant) {
  phone.clock.set(instant);
  return phone.run(catchUp());
}

async function trainUnseenUntil(lastDate) {
  await phone.dispatch(createPlan(OLYMPIC_GOAL));
  phone.strava.activities = phone
    .select(selectSessions)
    .filter(({ date }) => date <= lastDate)
    .map(({ date, order, sport, plannedDurationS: durationS }) =>
      stravaActivity(`${date}T1${4 * order}:00:00Z`, { durationS, sport_type: SPORT_TYPES[sport] }),
    );
}

test('ten weeks that the app never saw are judged with all their training', async () => {
  await phone.connect('strava');
  await trainUnseenUntil('2027-03-17');
  await openAt('2027-03-18T12:00:00Z');
  expect(reasons()).toEqual([]);
});

test('no week is judged while a first import waits for Strava', async () => {
  await trainUnseenUntil('2027-01-27');
  phone.clock.set('2027-01-28T12:00:00Z');
  await phone.stravaAuth.control('useUpQuota');
  await phone.connect('strava');
  await openAt('2027-01-28T12:01:00Z');
  expect(reasons()).toEqual([]);

  await openAt('2027-01-28T12:16:00Z');
  expect(reasons()).toEqual([]);
});

test('connecting late takes back the easy weeks, once the history is in', async () => {
  await trainUnseenUntil('2027-04-14');
  await openAt('2027-04-15T12:00:00Z');
  expect(reasons()).toContain('comeback');

  await phone.connect('strava');
  await openAt('2027-04-15T12:01:00Z');
  expect(reasons()).toEqual([]);
});
