import { readFileSync } from 'node:fs';
import { sampleRecord } from '../../../test/support/sampleRecords.js';
import { createFormat } from '../format/createFormat.js';
import { createI18n } from '../i18n/createI18n.js';
import { selectKindOfOpenDay } from '../store/training/index.js';
import { faceOn, signedOutTimeline, widgetTimeline } from './timeline.js';

const TODAY = '2027-01-12';
const i18n = createI18n();
const wording = { t: i18n.t, format: createFormat(i18n, 'metric', 'en') };

const session = (status, sport = 'run', doneS = 0) =>
  sampleRecord('session', { status, sport, doneS });

const timelineOf = ({ sessions = [], ...training }) =>
  widgetTimeline(
    {
      today: TODAY,
      plans: [sampleRecord('plan')],
      kindOfDay: (plan, date) => selectKindOfOpenDay({ records: { ownWeek: {} } }, plan, date),
      sessionsOn: date => (date === TODAY ? sessions : []),
      weekOn: monday => ({ doneCount: monday < TODAY ? 2 : 0, plannedCount: 6 }),
      isTimeOff: () => false,
      ...training,
    },
    wording,
  );

test.each([
  ['one to do', [session('planned')], 'Today', 'Run · 30\u00a0min'],
  [
    'two to do',
    [session('planned', 'swim'), session('planned')],
    'Today · +1 more',
    'Swim · 30\u00a0min',
  ],
  ['one of two done', [session('done', 'swim'), session('planned')], 'Today', 'Run · 30\u00a0min'],
  ['none left', [session('done', 'swim', 2400), session('skipped')], 'Done', 'Swim · 40\u00a0min'],
  ['all skipped', [session('skipped')], 'Skipped', 'Run · 30\u00a0min'],
])('a day with %s', (_name, sessions, label, detail) => {
  expect(faceOn(timelineOf({ sessions }), TODAY)).toMatchObject({ label, detail });
});

test('a day without a session says why', () => {
  const title = training => faceOn(timelineOf(training), TODAY).title;
  expect(title({})).toBe('No session');
  expect(faceOn(timelineOf({}), '2027-01-18').title).toBe('Rest day');
  expect(title({ isTimeOff: () => true })).toBe('Time off');
  expect(title({ plans: [] })).toBe('Create a plan');
});

test('the count starts afresh on Monday, and is left out of a week with nothing planned', () => {
  expect(faceOn(timelineOf({}), '2027-01-17').week.count).toBe('2/6');
  expect(faceOn(timelineOf({}), '2027-01-18').week.count).toBe('0/6');
  const weekOn = () => ({ doneCount: 0, plannedCount: 0 });
  expect(faceOn(timelineOf({ weekOn }), TODAY).week).toBeNull();
});

test('race day is followed by the call for a new plan; a plan that runs on asks for the app', () => {
  const racing = timelineOf({ plans: [sampleRecord('plan', { raceDate: '2027-01-17' })] });
  expect(faceOn(racing, '2027-01-17')).toMatchObject({ title: 'Race day', detail: '10K run' });
  expect(faceOn(racing, '2027-01-18').title).toBe('Create a plan');
  expect(faceOn(timelineOf({}), '2027-02-09').title).toBe('Open Tercet');
});

test('every face has just the fields that the iOS widget decodes', () => {
  const swift = readFileSync(require.resolve('../../ios/TercetWidget/Face.swift'), 'utf8');
  const fieldsOf = struct =>
    swift
      .split(`struct ${struct}:`)[1]
      .split('}')[0]
      .match(/(?<=let )\w+/g)
      .sort();
  const keysOf = value => Object.keys(value).sort();

  const plan = sampleRecord('plan', { raceDate: '2027-01-14' });
  const timeline = timelineOf({ plans: [plan], sessions: [session('planned')] });
  expect(keysOf(timeline)).toEqual(fieldsOf('PublishedTimeline'));
  for (const face of [...Object.values(timeline.days), signedOutTimeline(i18n.t).otherwise]) {
    expect(keysOf(face)).toEqual(fieldsOf('Face'));
  }
  expect(keysOf(timeline.days[TODAY].week)).toEqual(fieldsOf('Week'));
  expect(keysOf(timeline.days[TODAY].profile[0])).toEqual(fieldsOf('Bar'));
});
