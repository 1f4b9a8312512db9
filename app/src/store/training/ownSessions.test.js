import { recordSchemas, resizeWorkout } from '@tercet/core';
import { startTraining } from '../../../../test/support/training.js';
import {
  addedSession,
  applyScheduleChange,
  markDone,
  moveSession,
  placeSession,
  previewPlacing,
  selectLibrary,
  selectSession,
  selectSwaps,
  selectWeek,
  unplaceSession,
} from './index.js';

const MONDAY = '2027-02-22';

let phone;
afterEach(() => phone.close());

const week = () => phone.select(selectWeek, MONDAY).sessions;
const shown = ({ id }) => phone.select(selectSession, id);
const lengthened = ({ coached, date }, byS) => ({
  date,
  way: 'lengthened',
  workout: resizeWorkout(coached, coached.plannedDurationS + byS),
});

function adding(date, sport, title) {
  const library = phone.select(selectLibrary, phone.planId, date, sport);
  const workout = library.workouts.find(each => each.title === title) ?? library.plain;
  return addedSession({ planId: phone.planId, date, key: sport }, library.build(workout, 2700));
}

test.each([
  {},
  { type: 'sprint', level: 'beginner', weeklyHours: 2, longestRecent: { swimM: 50, runS: 300 } },
  { type: 'run', raceDistanceM: 42_195, level: 'advanced', strength: true },
  { type: 'swim', raceDistanceM: 1500, sessionsPerWeek: 3 },
])('every session of %j can be swapped, never for a harder one or past a limit', async goal => {
  phone = await startTraining(goal);
  for (const session of phone.sessions().filter((_each, index) => index % 5 === 0)) {
    const swaps = phone.select(selectSwaps, session);
    expect(swaps).toHaveLength(session.sport === 'strength' ? 2 : 3);
    for (const swap of swaps) {
      recordSchemas.session.parse(swap.workout);
      expect(swap.workout.intensity === 'hard' && session.intensity !== 'hard').toBe(false);
      expect(phone.select(previewPlacing, swap).warnings).not.toContain('pastGrowthLimit');
    }
  }
});

describe('an Olympic athlete', () => {
  beforeEach(async () => (phone = await startTraining()));

  test('swaps a swim for a ride as previewed, changes nothing else that week, and takes it back', async () => {
    const usual = week();
    const swim = usual.find(({ sport }) => sport === 'swim');
    const swap = phone.select(selectSwaps, swim).find(({ way }) => way === 'otherSport');
    const { after } = phone.select(previewPlacing, swap);
    await phone.dispatch(placeSession(swap));

    expect(week()).toEqual(after);
    expect(shown(swim)).toMatchObject({ sport: 'bike', date: swim.date });
    const lengths = sessions =>
      sessions.filter(({ id }) => id !== swim.id).map(each => each.plannedDurationS);
    expect(lengths(week())).toEqual(lengths(usual));
    await phone.dispatch(unplaceSession(swim.id));
    expect(week()).toEqual(usual);
  });

  test('is warned of a much longer run, which then lasts through a cut and a new schedule', async () => {
    const run = week().findLast(({ sport }) => sport === 'run');
    const longer = lengthened(run, 1800);
    expect(phone.select(previewPlacing, longer).warnings).toEqual(['pastGrowthLimit', 'steepWeek']);
    await phone.dispatch(placeSession(longer));
    await phone.trainUntil('2027-02-19', ({ sport }) => sport === 'run');
    await phone.dispatch(applyScheduleChange({ changes: { sessionsPerWeek: 5 } }));
    expect(shown(run)).toMatchObject({
      date: run.date,
      plannedDurationS: run.plannedDurationS + 1800,
    });
  });

  test('adds a session beside the coach’s, which counts when done, and removes another', async () => {
    const count = week().length;
    const [gym, swim] = [adding('2027-01-12', 'strength'), adding('2027-02-25', 'swim')];
    for (const each of [gym, swim]) await phone.dispatch(placeSession(each));
    expect(week()).toHaveLength(count + 1);
    await phone.dispatch(unplaceSession(swim.workout.id));
    expect(week()).toHaveLength(count);

    await phone.openOn('2027-01-12');
    await phone.dispatch(markDone(gym.workout.id));
    await phone.openOn('2027-01-13');
    expect(shown(gym.workout)).toMatchObject({ status: 'done', doneS: 2700 });
  });

  test('adds under a move’s rules', () => {
    const { date } = week().find(({ intensity }) => intensity === 'hard');
    const { warnings } = phone.select(previewPlacing, adding(date, 'run', 'runCruise'));
    expect(warnings).toContain('hardTooClose');
    expect(() => phone.select(previewPlacing, adding(MONDAY, 'run'))).toThrow('moveOntoRestDay');
  });
});

test('a lengthened ride that an injury has cut short moves, and counts, at its short length', async () => {
  phone = await startTraining({ dayMinutes: [null, 75, 75, 75, 75, 75, null] });
  const ride = week().find(({ long, sport }) => long && sport !== 'swim' && sport !== 'run');
  await phone.dispatch(placeSession(lengthened(ride, 900)));
  const injury = { reason: 'injury', startDate: '2027-02-15', endDate: '2027-02-23' };
  await phone.takeTimeOff({ ...injury, blockedSports: ['bike', 'run'] });
  await phone.dispatch(moveSession(ride.id, '2027-02-25'));
  expect(shown(ride).date).toBe('2027-02-25');
  expect(shown(ride).plannedDurationS).toBeLessThanOrEqual(75 * 60);

  await phone.trainUntil('2027-02-25');
  const later = () => phone.sessions().filter(({ date }) => date > '2027-02-25');
  const before = later();
  await phone.dispatch(markDone(ride.id));
  expect(later()).toEqual(before);
});
