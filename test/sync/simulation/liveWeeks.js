import assert from 'node:assert/strict';
import { addDays } from '@tercet/core';
import { range } from 'es-toolkit';
import { createRandom } from '../../../dev/athletes/random.js';
import { CHOICES, makePlan } from './choices.js';
import { MISHAPS, backup } from './mishaps.js';
import { FIRST_DATE, viewOf } from './screens.js';
import { SEASON_TAPS } from './season.js';
import { TRAINING_TAPS, importAll, trainToday } from './training.js';
import { createWorld } from './world.js';

const LONG = { days: 38, drawerDays: 30, raceDate: '2027-03-07' };
const SHORT = { days: 14, drawerDays: 7, raceDate: '2027-02-21' };
const TAPS = { ...TRAINING_TAPS, ...CHOICES, ...SEASON_TAPS };

/** The athlete picks up a phone, which syncs unless it is out of reach. */
async function pickUp(hand, ...tapNames) {
  const { world, phone, dice } = hand;
  const isInReach = () => phone.isOnline && dice.chance(0.7);
  world.log(`${phone.name} is picked up`);
  await world.onScreen(phone, async () => {
    if (isInReach() || !world.isUsable(phone)) await world.sync(phone);
    for (const name of tapNames) {
      world.log(`${phone.name}: ${name}`);
      world.remember(phone);
      await { ...TAPS, trainToday, makePlan }[name](hand);
    }
    world.remember(phone);
    if (isInReach()) await world.sync(phone);
    world.remember(phone);
    world.judge(phone);
  });
}

async function liveDay(world, dice, atHand) {
  const handOn = index => ({ world, dice, phone: world.phones[index] });
  const someTaps = () => range(dice.oneOf([1, 1, 2])).map(() => dice.oneOf(Object.keys(TAPS)));

  for (const phone of world.phones) if (dice.chance(0.12)) phone.isOnline = !phone.isOnline;
  if (dice.chance(0.08) || !atHand.includes(world.favourite)) world.favourite = dice.oneOf(atHand);
  if (dice.chance(0.45)) await pickUp(handOn(dice.oneOf(atHand)), ...someTaps());
  if (dice.chance(0.9)) {
    await pickUp(handOn(world.favourite), ...(dice.chance(0.4) ? someTaps() : []), 'trainToday');
  }
  if (dice.chance(0.25)) {
    const hand = handOn(dice.oneOf(atHand));
    world.log(`${hand.phone.name} runs in the background`);
    await world.open(hand.phone);
    if (hand.phone.isOnline && (await world.sync(hand.phone))) await importAll(hand);
  }
  if (dice.chance(0.5)) {
    const [mishap, index] = [dice.oneOf(MISHAPS), dice.oneOf(atHand)];
    world.log(`${world.phones[index].name}: ${mishap.name}`);
    if (!world.isUsable(world.phones[index])) await world.sync(world.phones[index]);
    await mishap(handOn(index));
    world.judge(world.phones[index]);
  }
}

/** Once all have synced, each phone shows all that was ever said, and the same as the others. */
async function checkEnd(world) {
  for (const phone of range(3).flatMap(() => world.phones)) {
    // What a sync brings can give the phone something more to send.
    assert((await world.sync(phone)) || (await world.sync(phone)), `${phone.name} can't sync`);
    world.judge(phone);
  }
  const shown = phone =>
    viewOf(phone).sessions.map(({ id, date, status, doneS }) => [id, date, status, doneS].join());
  for (const phone of world.phones) {
    assert.deepEqual(shown(phone), shown(world.phones[0]));
    assert.deepEqual(phone.services.crashReports.errors, []);
  }
}

/** Weeks of training on three phones, one of which lies in a drawer: for a month, in every fifth seed. */
export async function liveWeeks(server, seed) {
  // Neighbouring seeds would begin with the same numbers.
  const dice = createRandom(Math.imul(seed, 0x9e3779b1) + 2 ** 31);
  const { days, drawerDays, raceDate } = seed % 5 ? SHORT : LONG;
  const story = [];
  const world = createWorld(server, line => story.push(line));
  const drawerFrom = dice.oneOf([1, 3, 6]);
  Object.assign(world, { raceDate, shareRecorded: dice.oneOf([0, 0.5, 1]) });
  try {
    await backup({ world });
    for (const index of range(3)) {
      world.phones[index] = await world.newPhone();
      await world.sync(world.phones[index]);
      if (index === 0) await pickUp({ world, dice, phone: world.phones[0] }, 'makePlan');
    }
    for (const day of range(days)) {
      world.date = addDays(FIRST_DATE, day);
      const third = { world, dice, phone: world.phones[2] };
      if (day === drawerFrom) {
        third.phone.isOnline = false;
        await pickUp(third, dice.oneOf(Object.keys(TAPS)), 'changeSchedule');
      }
      const isInDrawer = day >= drawerFrom && day < drawerFrom + drawerDays;
      await liveDay(world, dice, isInDrawer ? [0, 1] : [0, 1, 2]);
    }
    await checkEnd(world);
  } catch (error) {
    const records = world.phones.map(phone => [phone.name, phone.state().records]);
    throw Object.assign(error, { story, records: Object.fromEntries(records) });
  } finally {
    await Promise.all(world.phones.map(world.shutDown));
  }
  return story;
}
