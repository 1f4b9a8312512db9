import { Refusal, addDays } from '@tercet/core';
import { omit, pick } from 'es-toolkit';
import { statusRead } from '../../app/src/store/premium/premiumSlice.js';
import { keepDiary, markDone, selectSessionsOn } from '../../app/src/store/training/index.js';
import { createRandom } from '../../dev/athletes/random.js';
import { randomGoal } from '../season/athletes.js';
import { startTraining } from '../support/training.js';
import { RELEASED_PHONES, upgradedPhone } from '../upgrade/releasedPhones.js';
import { ACTIVITY_WHIMS, legsOf, recording } from './activityWhims.js';
import { PLAN_WHIMS } from './planWhims.js';
import { PROMISES, viewOf } from './promises.js';
import { SESSION_WHIMS } from './sessionWhims.js';

const DAYS = 56;
const WHIMS = { ...SESSION_WHIMS, ...ACTIVITY_WHIMS, ...PLAN_WHIMS };
const MENU = [...Object.keys(WHIMS), 'move', 'move', 'place', 'place', 'credit', 'recordOnAnyDay'];
const UNLOGGED = ['thunk', 'preview', 'weeks', 'restores'];
const UNTOLD = ['blocks', 'coached', 'zones', 'targets', 'recipe', 'activities', 'sources'];

const briefly = value =>
  JSON.stringify(value, (key, each) => (UNTOLD.includes(key) ? undefined : (each ?? undefined)));

function unlessRefused(error) {
  if (!(error instanceof Refusal)) throw error;
}

/** Runs a step's thunk, which the app is free to refuse, and holds the app to every promise. */
async function take(life, name, step) {
  const { phone, view: before } = life;
  const entry = { date: phone.today(), name, ...omit(step, UNLOGGED) };
  life.log.push({ ...entry, refused: true });
  const result = await phone.dispatch(step.thunk);
  life.log.splice(-1, 1, entry);
  await phone.dispatch(keepDiary());
  life.view = phone.select(viewOf);
  for (const [promise, findBreach] of Object.entries(PROMISES)) {
    const breach = findBreach({ before, after: life.view, step });
    if (breach) throw new Error(`"${promise}" broke after ${name}: ${briefly(breach)}`);
  }
  return result;
}

async function followWhim(life, name) {
  const { phone, random, view } = life;
  const whim = phone.select(WHIMS[name], random, phone.dispatch);
  if (!whim?.thunk) return;
  const rearranges = name in PLAN_WHIMS;
  const { undo } = (await take(life, name, { ...whim, rearranges })) ?? {};
  if (!undo || random.chance(0.85)) return;
  await take(life, 'undo', {
    thunk: undo,
    ...pick(whim, ['touches', 'takesBack']),
    rearranges,
    restores: view,
  });
}

async function train(life) {
  const { phone, random, diligence } = life;
  for (const session of phone.select(selectSessionsOn, phone.today())) {
    if (session.status !== 'planned' || !random.chance(diligence)) continue;
    const thunk = random.chance(0.5)
      ? markDone(session.id)
      : recording(legsOf(session, random.between(0.85, 1.2)), session.date, random);
    await take(life, 'train', { thunk, touches: [session.id] });
  }
}

async function newAthlete(random) {
  const start = addDays('2027-02-01', Math.floor(random.between(0, 28)));
  const raceDate = addDays(start, Math.round(random.between(30, 90)));
  const phone = await startTraining({ ...randomGoal(random, start), raceDate }, start);
  return { phone, lastDate: addDays(start, DAYS) };
}

/** In the middle of a plan that release 1.0 made, and lived to its race. */
async function upgradedAthlete(random) {
  const phone = await upgradedPhone(random.oneOf(RELEASED_PHONES));
  return { phone, lastDate: addDays(phone.records('plan')[phone.planId].raceDate, 3) };
}

/** The weeks of an athlete who tries everything. Gives their `log`, and any `breach`. */
export async function liveOnWhims(seed) {
  const random = createRandom((seed * 2_654_435_761) % 2 ** 32);
  const { phone, lastDate } = await (seed % 5 ? newAthlete : upgradedAthlete)(random);
  const diligence = random.oneOf([0.4, 0.8, 1]);
  // An athlete with a few habits gets deeper into each than one who has them all.
  const habits = MENU.filter(() => random.chance(0.6));
  const life = { phone, random, diligence, log: [], view: phone.select(viewOf) };
  try {
    while (phone.today() < lastDate) {
      phone.dispatch(statusRead({ premium: true }));
      for (const next of [train, sleep]) {
        while (random.chance(0.55))
          await followWhim(life, random.oneOf(habits)).catch(unlessRefused);
        await next(life);
      }
    }
    const [crash] = phone.services.crashReports.errors;
    return { seed, log: life.log, breach: crash?.stack };
  } catch (error) {
    return { seed, log: life.log, breach: error.stack };
  } finally {
    await phone.close();
  }
}

async function sleep(life) {
  const { phone, random, view } = life;
  if (random.chance(0.06)) {
    const wrongDate = addDays(view.today, random.oneOf([-400, -20, -1, 1, 2, 60]));
    const thunk = () => phone.openOn(wrongDate).then(() => phone.openOn(view.today));
    await take(life, 'wrongClock', { thunk, wrongDate, restores: view });
  }
  const date = addDays(view.today, random.chance(0.07) ? 3 : 1);
  return take(life, 'wake', { thunk: () => phone.openOn(date) });
}
