import { createFormat } from '../../format/createFormat.js';
import { createI18n } from '../../i18n/createI18n.js';
import { describeChange } from './describeChange.js';

const i18n = createI18n();
const say = (change, today = '2027-01-20') =>
  describeChange(change, { t: i18n.t, format: createFormat(i18n, 'metric', 'en-GB'), today })
    .message;

const cut = afterS => ({
  reason: 'cut',
  date: '2027-01-20',
  weekStart: '2027-01-25',
  factor: 0.9,
  figures: { doneS: 18_600, plannedS: 28_800, days: 14, beforeS: 18_000, afterS },
});

test('a cut is told in the athlete’s figures', () => {
  expect(say(cut(16_200))).toBe(
    'You did 5:10 of 8:00\u00a0h in the 14 days before 20 Jan, so next week is 10% lighter.',
  );
});

test('once the week has begun it is no longer next week', () => {
  expect(say(cut(16_200), '2027-01-25')).toContain('this week is 10% lighter');
  expect(say(cut(16_200), '2027-02-01')).toContain('the week of 25 Jan was 10% lighter');
});

test('a cut that the shortest session held back gives its true size', () => {
  expect(say(cut(17_100))).toContain('5% lighter');
});

test('a change of schedule names what changed', () => {
  const figures = { from: { restDay: 1 }, to: { restDay: 5 } };
  expect(say({ reason: 'schedule', figures })).toContain('from Monday to Friday');
});
