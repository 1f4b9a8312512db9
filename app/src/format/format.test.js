import { RACE_DISTANCES_M, parseNumber } from '@tercet/core';
import { createI18n } from '../i18n/createI18n.js';
import { selectFormat } from '../store/device/selectors.js';
import { createFormat } from './createFormat.js';

const i18n = createI18n();
const metric = createFormat(i18n, 'metric', 'en-GB');
const imperial = createFormat(i18n, 'imperial', 'en-US');
const german = createFormat(i18n, 'metric', 'de');

test('rounding never shows sixty seconds or sixty minutes', () => {
  expect(metric.pace(3.337, 'run')).toMatchObject({ value: '5:00', unit: '/km' });
  expect(metric.duration(3590)).toMatchObject({ value: '1:00', unit: 'h' });
});

test('races go by their usual names in imperial units too', () => {
  const names = (format, type) =>
    RACE_DISTANCES_M[type].map(raceDistanceM =>
      format.raceKind({ type, raceDistanceM }).replace(/\s/g, ' '),
    );
  expect(names(imperial, 'bike')).toEqual(['25 mi ride', '62 mi ride', '100 mi ride']);
  expect(names(metric, 'bike')).toEqual(['40 km ride', '100 km ride', '160 km ride']);
  expect(names(imperial, 'swim')).toContain('1,500 m swim');
});

test('a typed distance is shown again as it was typed', () => {
  const metres = Math.round(parseNumber('3.1') * imperial.distanceUnit('run').metres);
  expect(metres).toBe(4989);
  expect(imperial.distance(metres, 'run')).toMatchObject({ value: '3.1', unit: 'mi' });
  expect(german.distance(7500, 'run').value).toBe('7,5');
});

test('imperial reaches speeds, climbs and the pool', () => {
  expect(imperial.speed(10)).toMatchObject({ value: '22.4', unit: 'mph' });
  expect(imperial.elevation(100)).toMatchObject({ value: '328', unit: 'ft' });
  expect(imperial.pace(1, 'swim')).toMatchObject({ value: '1:31', unit: '/100\u00a0yd' });
});

test('what was not measured is a dash', () => {
  const values = [metric.pace(0, 'run'), metric.elevation(null), metric.power(undefined)];
  expect([...values.map(figure => figure.value), metric.percent(null)]).toEqual(Array(4).fill('–'));
});

test('dates follow the language', () => {
  expect(german.date('2027-01-07', 'long')).toBe('Donnerstag, 7. Januar');
  expect(metric.weekday(0)).toBe('Sunday');
});

test.each([
  ['en-US', true, '00:05', '19:30'],
  ['en-US', false, '12:05 AM', '7:30 PM'],
  ['en-GB', false, '12:05 am', '7:30 pm'],
  ['de-DE', true, '00:05', '19:30'],
])('in %s, times follow a 24-hour switch that is %s', (languageTag, uses24HourClock, ...shown) => {
  const state = {
    records: { profile: {}, plan: {}, following: {}, planChange: {} },
    device: { locale: { languageTag, uses24HourClock } },
  };
  const { time } = selectFormat(state, i18n);
  expect(['00:05', '19:30'].map(clock => time(clock).replace(/\s/, ' '))).toEqual(shown);
});
