// What both engines run. It may use only what the app itself has on a phone.
import {
  addDays,
  automaticChanges,
  calendarOf,
  checkedTimeOff,
  daysToStore,
  generatePlan,
  localDateOf,
  mergeWeek,
  raceReadiness,
  readActivityFile,
  weekNumberOf,
} from '@tercet/core';
import { keyBy, range, uniq } from 'es-toolkit';
import { pickedValue, pickerProps } from '../../../app/src/native/pickerValues.js';

// The clocks go forward in Los Angeles on 14 March, and back in Auckland on 4 April.
const FIRST_DATE = '2027-03-08';
const DAYS = 35;
const ILLNESS = { id: 'ill', reason: 'illness', startDate: '2027-03-24', endDate: '2027-03-27' };

function trained({ id, date, sport, plannedDurationS }, time) {
  const start = new Date(`${date}T${time}`);
  return {
    id: `file:${id}`,
    provider: 'file',
    sport: sport === 'brick' ? 'bike' : sport,
    startAt: start.toISOString(),
    localDate: localDateOf(start),
    durationS: plannedDurationS,
    elapsedS: plannedDurationS,
  };
}

const activitiesOf = sources =>
  uniq(sources.map(({ localDate }) => weekNumberOf(localDate))).flatMap(week =>
    mergeWeek(week, sources, {}),
  );

/** Trains around midnight, misses every third day and falls ill. */
function liveWeeks(plan) {
  const sources = [];
  let facts = {
    plan,
    periods: [{ from: FIRST_DATE, to: plan.raceDate }],
    today: FIRST_DATE,
    replies: {},
    ...Object.fromEntries(
      ['days', 'marks', 'activities', 'timeOff', 'earlierRaces', 'tests'].map(name => [name, []]),
    ),
  };
  const dayOf = {};
  for (const day of range(DAYS)) {
    const openedOn = facts.today;
    const due = calendarOf(facts).sessions.filter(
      each => each.date === openedOn && each.status === 'planned',
    );
    if (day % 3) sources.push(...due.map(session => trained(session, day % 2 ? '23:30' : '00:30')));

    const today = addDays(openedOn, 1);
    const timeOff = today >= ILLNESS.startDate ? [checkedTimeOff(ILLNESS)] : [];
    facts = { ...facts, today, timeOff, activities: activitiesOf(sources) };
    Object.assign(
      dayOf,
      keyBy(daysToStore({ ...facts, dayOf, openedOn }), ({ id }) => id),
    );
    facts.days = Object.values(dayOf);
  }
  const calendar = calendarOf(facts);
  return {
    sessions: calendar.sessions,
    changes: automaticChanges(facts, calendar),
    readiness: raceReadiness(calendar.season),
  };
}

export async function live({ goal, files }) {
  const made = generatePlan(goal, FIRST_DATE);
  const picker = pickerProps({ mode: 'time', value: '07:00' });
  return {
    plan: made,
    weeks: liveWeeks(made.plan),
    files: await Promise.all(
      Object.entries(files).map(([name, bytes]) => readActivityFile(Uint8Array.from(bytes), name)),
    ),
    picker: { ...picker, saved: pickedValue('time', picker.value) },
  };
}
