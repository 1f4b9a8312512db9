import { RECORD_KINDS } from '@tercet/core';
import * as activities from '../../app/src/store/activities/index.js';
import { connect } from '../../app/src/store/imports/index.js';
import { queueImage } from '../../app/src/store/media/index.js';
import { archivePlans } from '../../app/src/store/plans/index.js';
import { setTargetTime, setTicked } from '../../app/src/store/race/index.js';
import { changeReminderSettings, rename } from '../../app/src/store/settings/index.js';
import * as training from '../../app/src/store/training/index.js';
import { addTest } from '../../app/src/store/zones/index.js';
import { gpxText } from '../support/activityFiles.js';
import { SAMPLE_PNG } from '../support/sampleRecords.js';
import { selectActivities } from '../support/sources.js';
import { startTraining } from '../support/training.js';

const TODAY = '2027-01-12';
const FILE = { name: 'run.gpx', size: 1, read: async () => Buffer.from(gpxText()) };

let phone;
const sessionId = () => phone.sessions()[0].id;

const ACTIONS = {
  Done: () => training.markDone(sessionId()),
  'a move': () => training.moveSession(sessionId(), '2027-01-14'),
  'time off': () => training.saveTimeOff({ reason: 'illness', startDate: TODAY }),
  'a new schedule': () => training.applyScheduleChange({ changes: { sessionsPerWeek: 4 } }),
  archiving: () => archivePlans([phone.planId]),
  'a target time': () => setTargetTime(phone.planId, 9000),
  'a tick': () => setTicked(phone.planId, 'number', true),
  'a test': () => addTest({ type: 'ftp20', date: TODAY, values: { avgPower20: 250 } }),
  'a typed entry': () => activities.saveManualEntry({ sport: 'swim', date: TODAY, durationS: 900 }),
  'a file': () => activities.importFile(FILE),
  'a delete': () => activities.deleteActivity(phone.select(selectActivities)[0]),
  connecting: () => connect('health'),
  'a photo': () =>
    queueImage({ purpose: 'avatar', type: 'image/png', base64: SAMPLE_PNG.toString('base64') }),
  'a name': () => rename('Sam'),
  'a setting': () => changeReminderSettings({ dailyTime: '06:00' }),
};

const shownAndStored = () =>
  phone.dispatch((_dispatch, getState, { db }) =>
    Promise.all([
      getState().records,
      getState().local,
      ...RECORD_KINDS.map(kind => db.readRecords(kind)),
      db.readLocalValues(),
      db.outbox.countUnsent(),
      db.images.list('unsent'),
    ]),
  );

beforeEach(async () => {
  phone = await startTraining({ raceDate: '2027-02-14' }, TODAY);
  await phone.record('other', 600);
  await phone.dispatch(training.keepDiary());
});
afterEach(() => phone.close());

test.each(Object.keys(ACTIONS))('%s says so, changes nothing, and works later', async name => {
  const before = await shownAndStored();
  phone.services.database.isFull = true;
  await expect(phone.dispatch(ACTIONS[name]())).rejects.toMatchObject({ code: 'writeFailed' });
  expect(await shownAndStored()).toEqual(before);
  expect(phone.services.crashReports.errors).not.toEqual([]);

  phone.services.database.isFull = false;
  await phone.dispatch(ACTIONS[name]());
  expect(await shownAndStored()).not.toEqual(before);
});
