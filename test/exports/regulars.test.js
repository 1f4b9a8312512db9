import { HOUR_S, watchWorkout } from '@tercet/core';
import { shownBlocks } from '../../app/src/format/shownBlocks.js';
import { shareCalendar, shareFitWorkout } from '../../app/src/store/exports/index.js';
import { workoutOf } from '../../app/src/store/exports/workouts.js';
import { selectPlanSessions } from '../../app/src/store/training/index.js';
import { readFitWorkout } from '../support/exportedFiles.js';
import { startSharingPhone } from './sharingPhone.js';

const GOAL = {
  type: 'half',
  weeklyHours: 8,
  fixedSessions: [
    { name: 'Masters', weekday: 2, sport: 'swim', durationS: HOUR_S, intensity: 'moderate' },
    { name: 'Café ride', weekday: 6, sport: 'bike', durationS: 2 * HOUR_S, intensity: 'easy' },
  ],
};

let phone, sessions, clubSwim;
beforeAll(async () => {
  phone = await startSharingPhone(GOAL);
  sessions = selectPlanSessions(phone.store.getState(), phone.plan.id);
  clubSwim = sessions.find(({ regular }) => regular?.name === 'Masters');
});
afterAll(() => phone.runtime.close());

test('a club swim reaches a watch as one hour, with no set of ours', async () => {
  const workout = workoutOf(phone.store.getState(), clubSwim, 'swim', phone.runtime.i18n);
  expect(watchWorkout(workout, { hasPoolSteps: false }).swimGoal).toEqual({ seconds: HOUR_S });
  expect(watchWorkout(workout, { hasPoolSteps: true }).blocks).toEqual([
    { iterations: 1, steps: [{ name: 'Firm, but in control', goal: { seconds: HOUR_S } }] },
  ]);
  const { bytes } = await phone.shared(shareFitWorkout(clubSwim, 'swim'));
  expect((await readFitWorkout(bytes)).steps).toHaveLength(1);
});

test('the calendar gives its length and effort', async () => {
  const text = (await phone.shared(shareCalendar())).bytes.toString().replaceAll('\r\n ', '');
  const event = text.split('BEGIN:VEVENT').find(each => each.includes('Masters'));
  expect(event).toMatch(/DESCRIPTION:1:00\sh · With your group · Effort 5–6[^·]*?\r\n/);
});

test('what follows a group ride is ours: more time alone, and the run', () => {
  const brick = sessions.findLast(
    ({ regular, sport, plannedDurationS }) =>
      regular && sport === 'brick' && plannedDurationS > 3 * HOUR_S,
  );
  const run = brick.blocks.filter(({ sport }) => sport === 'run');
  const aloneS = brick.plannedDurationS - brick.recipe.runS - 2 * HOUR_S;
  expect(shownBlocks(brick)).toEqual([
    expect.objectContaining({ sport: 'bike', durationS: 2 * HOUR_S, withGroup: true }),
    { sport: 'bike', repeat: 1, part: 'main', durationS: aloneS, zone: 'Z2' },
    ...run,
  ]);
});
