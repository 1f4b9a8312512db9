import {
  WEEKDAYS,
  addDays,
  mondayOf,
  sessionsBetween,
  sportSeconds,
  weekdayOf,
} from '@tercet/core';
import { sumBy } from 'es-toolkit';
import { startTraining } from '../../../../test/support/training.js';
import {
  changeWeeks,
  markDone,
  moveSession,
  placeSession,
  previewOwnWeeks,
  selectMoveJudge,
  selectSession,
  selectSwaps,
} from './index.js';

const MONDAY = '2027-02-22';
const FREE = null;

let phone;
beforeEach(async () => (phone = await startTraining()));
afterEach(() => phone.close());

/** `minutes` run from Monday to Sunday. */
const wish = (minutes, { poolDays = WEEKDAYS, mondays = [MONDAY] } = {}) => ({
  planId: phone.planId,
  mondays,
  days: minutes && { minutes: [minutes[6], ...minutes.slice(0, 6)], poolDays },
});
const WEEKEND_SHIFTS = [FREE, FREE, FREE, FREE, FREE, 0, 0];
const change = (...asked) => phone.dispatch(changeWeeks(wish(...asked)));
const week = (monday = MONDAY) => sessionsBetween(phone.sessions(), monday, addDays(monday, 6));
const timeS = sessions => sumBy(sessions, session => session.plannedDurationS);
const outline = sessions => sessions.map(each => [each.date, each.sport, each.plannedDurationS]);
const otherWeeks = () => outline(phone.sessions().filter(({ date }) => mondayOf(date) !== MONDAY));

test('a weekend of shifts keeps the week’s time, and leaves every other week alone', async () => {
  const [usual, others] = [week(), otherWeeks()];
  const preview = phone.select(previewOwnWeeks, wish(WEEKEND_SHIFTS));
  const { undo } = await change(WEEKEND_SHIFTS);

  expect(phone.sessions()).toEqual(preview);
  expect(week().filter(({ date }) => date > '2027-02-26')).toEqual([]);
  expect([timeS(week()), otherWeeks()]).toEqual([timeS(usual), others]);
  await phone.dispatch(undo);
  expect(week()).toEqual(usual);
});

test('a week too short for all keeps its long sessions, each within its day', async () => {
  await change([0, 30, 0, 60, 0, 90, 0]);
  expect(week().map(({ long, plannedDurationS }) => [long, plannedDurationS / 60])).toEqual([
    [true, 30],
    [true, 60],
    [true, 90],
  ]);
});

test('a closed pool gives its time to easy riding, and adds no running', async () => {
  const runS = () => sumBy(week(), session => sportSeconds(session, 'run'));
  const usual = [timeS(week()), runS()];
  await change([0, FREE, FREE, FREE, FREE, FREE, FREE], { poolDays: [] });
  expect(week().filter(({ sport }) => sport === 'swim')).toEqual([]);
  expect([timeS(week()), runS()]).toEqual(usual);
});

test('changed twice while under way, it keeps its past, and then holds as it is lived', async () => {
  await change(WEEKEND_SHIFTS);
  await phone.trainUntil('2027-02-24');
  const past = week().filter(({ status }) => status === 'done');
  await change([FREE, FREE, 0, 0, FREE, FREE, FREE]);
  const planned = outline(week());

  expect(week().slice(0, past.length)).toEqual(past);
  expect(week().filter(({ date }) => ['2027-02-24', '2027-02-25'].includes(date))).toEqual([]);
  await phone.trainUntil('2027-03-01');
  expect(outline(week())).toEqual(planned);
});

test('a roster repeats, and one of its weeks can go back to the usual days', async () => {
  const mondays = [MONDAY, '2027-03-15', '2027-04-05'];
  await change(WEEKEND_SHIFTS, { mondays });
  await change(null, { mondays: [mondays[1]] });
  const hasSunday = monday => week(monday).some(({ date }) => weekdayOf(date) === 0);
  expect(mondays.map(hasSunday)).toEqual([false, true, false]);
});

test('its days off refuse a move, the usual rest day takes one, and a move onto a later day off is taken back', async () => {
  const [first] = week();
  await phone.dispatch(moveSession(first.id, '2027-02-27'));
  await change(WEEKEND_SHIFTS);
  const again = week().find(({ id }) => id === first.id);
  const judge = phone.select(selectMoveJudge, again);
  expect([judge('2027-02-28').refusal, judge(MONDAY).refusal]).toEqual(['moveOntoRestDay', null]);
  expect(again.date < '2027-02-27').toBe(true);
});

test('today’s session stays done when today is then taken off', async () => {
  await phone.trainUntil('2027-02-23');
  const [done, ...rest] = week();
  await phone.dispatch(markDone(done.id));
  await change([0, 0, FREE, FREE, FREE, FREE, FREE]);
  expect(outline(week())).toEqual(outline([done, ...rest]));
});

test('a week that is made bigger keeps its brick within its day', async () => {
  await phone.close();
  phone = await startTraining({ level: 'advanced', weeklyHours: 12, sessionsPerWeek: 5 });
  const monday = '2027-01-25';
  await change([0, 60, 60, 60, 60, 60, 60], { mondays: [monday] });
  for (const { date, sport, plannedDurationS } of week('2027-01-11').concat(week('2027-01-18'))) {
    await phone.openOn(date);
    await phone.record(sport, Math.round(1.15 * plannedDurationS));
  }
  await phone.openOn(monday);
  const brick = week(monday).find(({ sport }) => sport === 'brick');
  expect(brick.plannedDurationS).toBeLessThanOrEqual(3600);
});

test('a week without a day off is refused', () =>
  expect(change(Array(7).fill(60))).rejects.toMatchObject({ code: 'ownWeekNeedsRest' }));

test('a week changed again after a swap comes out as its preview showed it', async () => {
  await change([FREE, 0, 60, 60, FREE, 0, 0]);
  const { id } = week()[0];
  await phone.dispatch(moveSession(id, addDays(MONDAY, 8)));
  const swaps = phone.select(selectSwaps, phone.select(selectSession, id));
  await phone.dispatch(placeSession(swaps.find(({ way }) => way === 'easier')));
  const again = [FREE, 60, 0, 0, 60, FREE, FREE];
  const preview = phone.select(previewOwnWeeks, wish(again));
  await change(again);
  expect(outline(phone.sessions())).toEqual(outline(preview));
});
