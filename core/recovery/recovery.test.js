import { mapValues, meanBy, range } from 'es-toolkit';
import { sampleNights } from '../../dev/athletes/nights.js';
import { createRandom } from '../../dev/athletes/random.js';
import { HOUR_S, addDays, datesBetween } from '../calendar/index.js';
import { recoveryLog, recoveryOn, recoveryTrend, renewedLog } from './index.js';

const TODAY = '2027-03-10';
const at = local => new Date(local).toISOString();
const lastDays = (count, last = TODAY) => datesBetween(addDays(last, 1 - count), last);
const daysOf = (dates, ...values) =>
  Object.fromEntries(dates.map((date, index) => [date, values[index % values.length]]));
const statesOf = logs => recoveryOn(logs, TODAY).readings.map(({ state }) => state);

const athlete = ({ hrv, restingHr, sleep }) => ({
  hrv: { watch: { ...daysOf(lastDays(40), 55, 65), ...hrv } },
  restingHr: { watch: { ...daysOf(lastDays(40), 49, 51), ...restingHr } },
  sleep: { watch: { ...daysOf(lastDays(40), 7.5 * HOUR_S), ...sleep } },
});

describe('a log', () => {
  test('gives a night to its morning, and counts overlapping stages once', () => {
    const stretch = (from, to) => ({ source: 'watch', at: at(from), endAt: at(to) });
    const night = [
      stretch('2027-03-10T03:00', '2027-03-10T06:30'),
      stretch('2027-03-09T22:30', '2027-03-10T02:30'),
      stretch('2027-03-09T23:00', '2027-03-09T23:45'),
    ];
    expect(recoveryLog('sleep', night)).toEqual({ watch: { [TODAY]: 7.5 * HOUR_S } });
  });

  test('takes HRV from the night and the morning, and no zero as a reading', () => {
    const samples = [
      ['2027-03-09T23:30', 40],
      ['2027-03-10T04:00', 0],
      ['2027-03-10T06:00', 90],
      ['2027-03-10T17:00', 12],
    ].map(([time, value]) => ({ source: 'watch', at: at(time), value }));
    expect(recoveryLog('hrv', samples)).toEqual({ watch: { [TODAY]: 60 } });
  });

  test('forgets what is old, and what the health store no longer holds', () => {
    const log = { ring: { '2026-01-01': 50 }, watch: { '2027-03-01': 51, '2027-03-09': 80 } };
    const span = { keptFrom: '2027-01-01', freshFrom: '2027-03-03' };
    expect(renewedLog(log, { watch: { '2027-03-01': 1, [TODAY]: 52 } }, span)).toEqual({
      watch: { '2027-03-01': 51, [TODAY]: 52 },
    });
  });
});

describe('a morning', () => {
  const lowHrv = daysOf(lastDays(7), 54);

  test('with one sign brings no offer, and with two it does', () => {
    expect(recoveryOn(athlete({ hrv: lowHrv }), TODAY).isStrained).toBe(false);
    expect(recoveryOn(athlete({ hrv: lowHrv, restingHr: { [TODAY]: 55 } }), TODAY)).toMatchObject({
      isStrained: true,
      readings: [{ state: 'sign' }, { state: 'sign', value: 55, usual: 50 }, { state: 'usual' }],
    });
  });

  test('just short of each limit shows no sign', () => {
    const nearly = { restingHr: { [TODAY]: 54 }, sleep: { [TODAY]: 5.6 * HOUR_S } };
    const logs = athlete({ ...nearly, hrv: daysOf(lastDays(7), 58) });
    expect(statesOf(logs)).toEqual(['usual', 'usual', 'usual']);
    expect(statesOf(athlete({ sleep: { [TODAY]: 5.5 * HOUR_S } }))[2]).toBe('sign');
  });

  test('needs three HRV readings in the week, and last night’s sleep', () => {
    const before = lastDays(30, addDays(TODAY, -7));
    const logs = {
      hrv: { watch: { ...daysOf(before, 55, 65), ...daysOf(lastDays(2), 30) } },
      sleep: { watch: { ...daysOf(before, 8 * HOUR_S), [addDays(TODAY, -1)]: 4 * HOUR_S } },
    };
    expect(statesOf(logs)).toEqual(['unread', 'unread', 'unread']);
  });

  test('never holds one way of measuring against another', () => {
    const rmssd = daysOf(lastDays(30, addDays(TODAY, -7)), 80, 90);
    expect(statesOf({ hrv: { rmssd, sdnn: daysOf(lastDays(7), 45) } })[0]).toBe('learning');
  });
});

test('the trend starts with the first reading, and has its baseline once there is one', () => {
  const trend = recoveryTrend(athlete({}), 'restingHr', TODAY);
  expect(trend).toHaveLength(40);
  expect(trend[0]).toMatchObject({ value: 49, state: 'learning' });
  expect(trend.at(-1)).toMatchObject({ date: TODAY, value: 51, usual: 50, limit: 55 });
  expect(recoveryTrend({}, 'hrv', TODAY)).toEqual([]);
});

describe('simulated athletes', () => {
  function offersTo(random, days, options) {
    const samples = sampleNights(lastDays(days + 40), random, options);
    const logs = mapValues(samples, (ofKind, kind) => recoveryLog(kind, ofKind));
    return lastDays(days).filter(date => recoveryOn(logs, date).isStrained).length;
  }

  test('who are steady are offered an easier day on under 5% of days', () => {
    const random = createRandom(1);
    const share = meanBy(range(60), () => offersTo(random, 120) / 120);
    expect(share).toBeLessThan(0.05);
  });

  test('whose HRV falls while their pulse rises get the offer within a week, nine times in ten', () => {
    const random = createRandom(2);
    const strainedFrom = addDays(TODAY, -6);
    const share = meanBy(range(300), () => Math.sign(offersTo(random, 7, { strainedFrom })));
    expect(share).toBeGreaterThanOrEqual(0.9);
  });
});
