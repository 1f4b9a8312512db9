import assert from 'node:assert/strict';
import { addDays, calendarOf, mondayOf } from '@tercet/core';
import { countBy, isEqual, sortBy, sumBy } from 'es-toolkit';
import { createPlan } from '../../app/src/store/plans/index.js';
import { statusRead } from '../../app/src/store/premium/premiumSlice.js';
import {
  keepDiary,
  selectFollowedPlan,
  selectPlan,
  selectPlanChanges,
  selectSeasonSummary,
  selectSeasonWeeks,
  selectSessionsBetween,
} from '../../app/src/store/training/index.js';
import { selectFacts } from '../../app/src/store/training/facts.js';
import { createRandom } from '../../dev/athletes/random.js';
import { selectActivities } from '../support/sources.js';
import { startTraining } from '../support/training.js';
import { ATHLETES, randomGoal } from './athletes.js';
import { tryEdit } from './edits.js';
import { RULES } from './rules.js';

const SHOWN_FIELDS = [
  'date',
  'monday',
  'title',
  'status',
  'intensity',
  'plannedDurationS',
  'adjustment',
];

async function check(day, step) {
  const { phone } = day;
  await phone.dispatch(keepDiary());
  const [days, sessions] = [phone.records('day'), phone.sessions()];
  await phone.dispatch(keepDiary());
  const where = `after ${step} on ${phone.today()}`;
  assert(phone.records('day') === days, `keeping the diary again changed something ${where}`);

  const facts = {
    ...day,
    sessions,
    // A tune-up race takes as long as it takes.
    coming: sessions.filter(session => session.status === 'planned' && !session.tuneUpId),
    plan: phone.select(selectPlan, phone.planId),
    activities: phone.select(selectActivities),
    timeOff: Object.values(phone.records('timeOff')),
    ownWeeks: sortBy(Object.values(phone.records('ownWeek')), ['id']),
    today: phone.today(),
  };
  for (const [rule, findBreach] of Object.entries(RULES)) {
    const breach = findBreach(facts);
    assert(!breach, `"${rule}" broke ${where}: ${JSON.stringify(breach, SHOWN_FIELDS)}`);
  }
  day.past = sessions.filter(s => s.date < phone.today());
  day.finished = countBy(
    sessions.filter(s => s.status === 'done'),
    s => s.date,
  );
}

/** A copy of the plan is one that nothing was remembered for. */
function checkMemory({ phone }) {
  const facts = phone.select(selectFacts, phone.planId);
  const afresh = calendarOf({ ...facts, plan: { ...facts.plan } });
  assert(isEqual(phone.sessions(), afresh.sessions), `stale sessions on ${phone.today()}`);
}

function checkUnannouncedReturn({ phone }) {
  const sessions = phone.select(selectSessionsBetween, phone.today(), addDays(phone.today(), 6));
  const weeks = phone
    .select(selectSeasonWeeks, phone.planId)
    .filter(week => week.monday < phone.today());
  const usualS = Math.max(...weeks.map(week => week.doneS));
  const backS = sumBy(sessions, session => session.plannedDurationS);
  assert(backS <= 0.55 * usualS + 600, `back to a full week on ${phone.today()}`);
}

function planNextRace({ phone, random }, goal) {
  const raceDate = addDays(goal.raceDate, random.oneOf([14, 35, 55]));
  phone.dispatch(statusRead({ premium: true }));
  return phone.dispatch(createPlan({ ...goal, raceDate }, { follow: false }));
}

/** Whether a plan is still followed. The next one is judged as its own, after all that was `earlier`. */
function goesOn(day) {
  const { phone } = day;
  const followed = phone.select(selectFollowedPlan);
  if (followed && followed.id !== phone.planId) {
    Object.assign(day, { earlier: phone.sessions(), finished: {}, past: [] });
    phone.planId = followed.id;
  }
  return Boolean(followed);
}

/** Takes one athlete from a new plan to the day after their last race, and says how it went. */
export async function liveSeason(kind, seed) {
  const { live, isAway = () => false } = ATHLETES[kind];
  const random = createRandom((seed * 2_654_435_761) % 2 ** 32);
  // Every season crosses the clock changes of March and April.
  const start = addDays('2027-01-18', Math.floor(random.between(0, 28)));
  const races = [1, 1, 1, 2, 1, 1, 0][seed % 7];
  const goal = randomGoal(random, start);
  const noRace = { noRace: true, raceDate: addDays(mondayOf(goal.raceDate), 6) };
  const phone = await startTraining(races ? goal : { ...goal, ...noRace }, start);
  const day = {
    phone,
    random,
    confirmed: new Set(),
    confirmedWeeks: new Set(),
    placed: new Set(),
    earlier: [],
    finished: {},
    past: [],
  };
  const reasons = new Map();

  try {
    const last = races > 1 ? await planNextRace(day, goal) : { id: phone.planId };
    for (let index = 0; ; index++) {
      if (isAway(index)) continue;
      await phone.openOn(addDays(start, index), random.oneOf(['00:01', '23:59']));
      if (!goesOn(day)) break;
      await check(day, 'waking');
      if (isAway(index - 1)) checkUnannouncedReturn(day);
      if (random.chance(0.35)) await check(day, await tryEdit(day));
      for (const change of phone.select(selectPlanChanges)) reasons.set(change.id, change.reason);
      await live(day);
      await check(day, 'training');
      if (index % 5 === 0) checkMemory(day);
    }
    assert.equal(phone.select(selectPlan, last.id).status, 'completed');
    assert.deepEqual(phone.services.crashReports.errors, []);
    const { doneS, plannedS, consistency } = phone.select(selectSeasonSummary, phone.planId);
    const changes = countBy([...reasons.values()], reason => reason);
    return { kind, seed, doneS, plannedS, consistency, changes };
  } catch (error) {
    return {
      kind,
      seed,
      breach: error instanceof assert.AssertionError ? error.message : error.stack,
    };
  } finally {
    await phone.close();
  }
}
