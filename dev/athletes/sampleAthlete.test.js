import { matchDay, personalRecords, RECORD_METRICS, recordSchemas } from '@tercet/core';
import { groupBy, sum, sumBy } from 'es-toolkit';
import { activitiesOf } from '../../test/support/sources.js';
import { CHARACTERS } from './characters.js';
import { sampleAthlete } from './index.js';

const today = '2027-01-12';

test('a seed always gives the same athlete', () => {
  const athlete = sampleAthlete({ today });
  expect(JSON.stringify(sampleAthlete({ today }))).toBe(JSON.stringify(athlete));
  expect(sampleAthlete({ today, seed: 2 }).source[0]).not.toEqual(athlete.source[0]);
});

test.each(Object.keys(CHARACTERS))('the records of the %s are valid', who => {
  const athlete = sampleAthlete({ today, who, activityCount: 150 });
  for (const [kind, records] of Object.entries(athlete)) {
    expect(records.flatMap(record => recordSchemas[kind].safeParse(record).error ?? [])).toEqual(
      [],
    );
  }
});

test('most past sessions are matched, and every record is set', () => {
  const athlete = sampleAthlete({ today });
  const activities = activitiesOf(athlete);
  const past = athlete.day.flatMap(({ sessions }) => sessions);
  const byDate = groupBy(activities, ({ localDate }) => localDate);
  const matched = Object.entries(groupBy(past, ({ date }) => date)).map(
    ([date, sessions]) => matchDay(sessions, byDate[date] ?? []).size,
  );
  expect(sum(matched) / past.length).toBeCloseTo(0.93, 1);
  expect(personalRecords(activities)).toHaveLength(RECORD_METRICS.length);
});

test.each([1000, 10_000])('ten years hold exactly %i activities, in humane weeks', count => {
  const activities = activitiesOf(sampleAthlete({ today, years: 10, activityCount: count }));
  expect(activities).toHaveLength(count);
  expect(sumBy(activities, ({ durationS }) => durationS) / 3600 / 521).toBeLessThan(14);
});
