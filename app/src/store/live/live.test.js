import { stepOn } from '@tercet/core';
import { startTraining } from '../../../../test/support/training.js';
import { selectActivitiesBetween } from '../activities/index.js';
import { write } from '../records/write.js';
import { changeProfile } from '../settings/index.js';
import {
  moveSession,
  selectSession,
  selectSessionsOn,
  selectWeek,
  shortenSession,
} from '../training/index.js';
import { changeCueSettings, finishSession, pressTimer, selectLive, startSession } from './index.js';

const TODAY = '2027-01-12';

let phone, session;
beforeEach(async () => {
  phone = await startTraining({ type: 'bike', raceDistanceM: 100_000 }, TODAY);
  await phone.dispatch(
    write({
      put: {
        test: [
          {
            id: 'ftp',
            type: 'ftp20',
            date: TODAY,
            createdAt: `${TODAY}T06:00:00Z`,
            values: { avgPower20: 250 },
          },
        ],
      },
    }),
  );
  [session] = phone.select(selectSessionsOn, TODAY);
  await phone.dispatch(startSession(session));
});
afterEach(() => phone.close());

const lastCue = () => phone.services.cues.log.get().at(-1);

test('a tested target is spoken, in the athlete’s language', async () => {
  expect(lastCue().text).toMatch(/minutes\. 105 to 131 watts\.$/);
  await phone.dispatch(changeProfile({ locale: 'de' }));
  await phone.dispatch(pressTimer(stepOn));
  expect(lastCue()).toMatchObject({
    language: 'de',
    text: expect.stringMatching(/Du kannst plaudern\. 131 bis 178 Watt\.$/),
  });
});

test('after a sleep, the step is announced with the time that is left of it', async () => {
  const [warmUp, next] = session.blocks;
  await phone.openOn(TODAY, `08:${String(warmUp.durationS / 60 + 1).padStart(2, '0')}`);
  await phone.dispatch(changeCueSettings({ vibration: false }));
  expect(lastCue().text).toContain(`${next.durationS / 60 - 1} minutes`);
});

test('the app runs in the background only while a spoken cue is ahead', async () => {
  expect(phone.services.cues.isRunning).toBe(true);
  await phone.dispatch(changeCueSettings({ voice: false }));
  expect(phone.services.cues.isRunning).toBe(false);
  await phone.dispatch(changeCueSettings({ voice: true }));
  await phone.dispatch(finishSession(1800));
  expect(phone.services.cues.isRunning).toBe(false);
});

test('a recording replaces the timed minutes, and the week counts them once', async () => {
  await phone.dispatch(finishSession(2000));
  expect(phone.select(selectWeek, '2027-01-11').doneS).toBe(2000);
  await phone.record('bike', 2100, { time: '08:00' });
  expect(phone.select(selectWeek, '2027-01-11').doneS).toBe(2100);
});

test('a forgotten timer goes by itself once the recording is there', async () => {
  await phone.record('bike', 2100, { time: '08:00' });
  await phone.openOn(TODAY, '08:36');
  expect(phone.select(selectLive)).not.toBeNull();
  await phone.openOn(TODAY, '20:00');
  expect(phone.select(selectLive)).toBeNull();
  expect(phone.select(selectSession, session.id).doneS).toBe(2100);
});

test('a change of plan leaves the steps under way as they are', async () => {
  await phone.dispatch(shortenSession(session.id, 1200));
  expect(phone.select(selectLive).session.blocks).toEqual(session.blocks);
});

test('training whose session was moved away meanwhile is kept as an activity', async () => {
  await phone.dispatch(moveSession(session.id, '2027-01-14'));
  await phone.dispatch(finishSession(2000));
  expect(phone.select(selectActivitiesBetween, TODAY, TODAY)).toMatchObject([
    { sport: 'bike', durationS: 2000 },
  ]);
  expect(phone.select(selectLive)).toBeNull();
});

test('a Finish that can’t be saved keeps the timer', async () => {
  phone.services.database.isFull = true;
  await expect(phone.dispatch(finishSession(2000))).rejects.toThrow();
  expect(phone.select(selectLive).session.id).toBe(session.id);
});
