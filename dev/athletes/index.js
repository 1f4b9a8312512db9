import { addDays, daysBetween, TEST_TYPES } from '@tercet/core';
import dayjs from 'dayjs';
import { pick, range } from 'es-toolkit';
import { abilityAt, testRecord } from './ability.js';
import { perform } from './effort.js';
import { livedDays, outingsOf, planUnderWay } from './planned.js';
import { createRandom } from './random.js';
import { routine } from './routine.js';
import { uploadsOf } from './uploads.js';

const START_HOURS = [6.5, 17.5, 12, 20.5];
const TRANSITION_S = 150;
const DAYS_BETWEEN_TESTS = 120;

// Earlier years are recorded coarsely, which keeps ten of them to a few megabytes.
const SAMPLE_S = { lately: 5, recent: 15, earlier: 120 };
const withoutCurve = ({ source, detail }) => ({
  source,
  detail: { ...detail, hasCurve: false, hasRecording: false },
});

function recordAll(outings, today, random) {
  let previousEnd;
  return outings.flatMap((outing, number) => {
    const daysAgo = daysBetween(outing.date, today);
    const era = daysAgo <= 365 ? 'recent' : 'earlier';
    const sampleS = daysAgo <= 42 ? SAMPLE_S.lately : SAMPLE_S[era];
    const effort = perform(outing, abilityAt(daysAgo), random, sampleS);
    const hour = START_HOURS[outing.order % START_HOURS.length] + random.between(0, 1.2);
    const start = outing.followsOn
      ? previousEnd.add(TRANSITION_S, 'second')
      : dayjs(outing.date).add(Math.round(hour * 3600), 'second');
    previousEnd = start.add(effort.durationS, 'second');
    const upload = each => uploadsOf(each, { number, name: outing.name, start }, random);
    if (era === 'recent') return upload(effort);
    const recording = pick(effort.recording, ['timeS', 'distanceM', 'powerW']);
    return upload({ ...effort, recording }).map(withoutCurve);
  });
}

/**
 * An invented triathlete in week ten of a half-distance plan, as `{kind: [records]}`. Their log
 * ends yesterday and, once merged, holds exactly `activityCount` activities (100 or more).
 */
export function sampleAthlete({ today, years = 1, activityCount = 330 * years, seed = 1 }) {
  const random = createRandom(seed);
  const { plan, sessions } = planUnderWay(today);
  const planned = outingsOf(sessions, today, random);
  const from = addDays(today, -Math.round(365 * years));
  const days = daysBetween(from, plan.startDate);
  const earlier = routine({ from, days, count: activityCount - planned.length }, random);
  const uploads = recordAll([...earlier, ...planned], today, random);

  const earlierTests = range(0, days, DAYS_BETWEEN_TESTS).flatMap(day =>
    TEST_TYPES.map((test, index) => ({ test, date: addDays(from, day + 2 * index) })),
  );
  return {
    plan: [plan],
    day: livedDays({ plan, sessions }, today),
    following: [{ id: plan.startDate, planId: plan.id, startDate: plan.startDate }],
    test: [...earlierTests, ...planned.filter(({ test }) => test)].map(({ test, date }) =>
      testRecord(test, date, abilityAt(daysBetween(date, today))),
    ),
    source: uploads.map(({ source }) => source),
    sourceDetail: uploads.map(({ detail }) => detail),
    sourceCurve: uploads.flatMap(({ curve }) => curve ?? []),
  };
}
