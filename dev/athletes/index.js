import { addDays, daysBetween, TEST_TYPES } from '@tercet/core';
import dayjs from 'dayjs';
import { compact, omit, pick, range } from 'es-toolkit';
import { abilityAt, testRecord } from './ability.js';
import { CHARACTERS } from './characters.js';
import { perform } from './effort.js';
import { livedDays, outingsOf, planUnderWay, sessionsDone } from './planned.js';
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
const withoutPower = effort => ({
  ...effort,
  avgPowerW: null,
  recording: omit(effort.recording, ['powerW']),
});

function recordAll(outings, today, { goal, recordsWith }, random) {
  let previousEnd;
  return outings.flatMap((outing, number) => {
    const daysAgo = daysBetween(outing.date, today);
    const era = daysAgo <= 365 ? 'recent' : 'earlier';
    const sampleS = daysAgo <= 42 ? SAMPLE_S.lately : SAMPLE_S[era];
    const performed = perform(outing, abilityAt(daysAgo), random, sampleS);
    const effort = goal.equipment.powerMeter ? performed : withoutPower(performed);
    const hour = START_HOURS[outing.order % START_HOURS.length] + random.between(0, 1.2);
    const start = outing.followsOn
      ? previousEnd.add(TRANSITION_S, 'second')
      : dayjs(outing.date).add(Math.round(hour * 3600), 'second');
    previousEnd = start.add(effort.durationS, 'second');
    const upload = each =>
      uploadsOf(each, { number, name: outing.name, start, recordsWith }, random);
    if (era === 'recent') return upload(effort);
    const recording = pick(effort.recording, ['timeS', 'distanceM', 'powerW']);
    return upload({ ...effort, recording }).map(withoutCurve);
  });
}

/** The log of someone with a watch: the sessions `done`, and their own training before the plan. */
function recordedLog(character, { startDate }, done, options) {
  const { today, years = 1, activityCount = 330 * years, seed = 1 } = options;
  const random = createRandom(seed);
  const planned = outingsOf(done, random);
  const from = addDays(today, -Math.round(365 * years));
  const days = daysBetween(from, startDate);
  const earlier = routine({ from, days, count: activityCount - planned.length }, random);
  const uploads = recordAll([...earlier, ...planned], today, character, random);

  const earlierTests = range(0, days, DAYS_BETWEEN_TESTS).flatMap(day =>
    TEST_TYPES.map((test, index) => ({ test, date: addDays(from, day + 2 * index) })),
  );
  return {
    test: [...earlierTests, ...planned]
      .filter(({ test }) => TEST_TYPES.includes(test))
      .filter(({ test }) => test !== 'ftp20' || character.goal.equipment.powerMeter)
      .map(({ test, date }) => testRecord(test, date, abilityAt(daysBetween(date, today)))),
    source: uploads.map(({ source }) => source),
    sourceDetail: uploads.map(({ detail }) => detail),
    sourceCurve: uploads.flatMap(({ curve }) => curve ?? []),
  };
}

/**
 * One of the invented `CHARACTERS`, as `{kind: [records]}`. Their log ends yesterday. If they
 * record, it holds exactly `activityCount` activities (100 or more) over `years`, once merged.
 */
export function sampleAthlete({ who = 'ageGrouper', ...options }) {
  const character = CHARACTERS[who];
  const { plan, sessions, ownWeeks, waiting } = planUnderWay(options.today, character);
  const done = sessionsDone(sessions, options.today);
  return {
    plan: compact([plan, waiting]),
    ownWeek: ownWeeks,
    day: livedDays({ plan, sessions }, options.today),
    following: [{ id: plan.startDate, planId: plan.id, startDate: plan.startDate }],
    ...(character.recordsWith.length
      ? recordedLog(character, plan, done, options)
      : { mark: done.map(session => ({ id: session.id, session, status: 'done' })) }),
  };
}
