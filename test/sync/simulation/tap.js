import { Refusal } from '@tercet/core';
import { isEqual } from 'es-toolkit';
import { viewOf } from './screens.js';

/** Runs a thunk. The athlete remembers each of these topics that it changed on the screen. */
export async function tap({ world, phone }, thunk, ...topics) {
  const before = viewOf(phone);
  const result = await phone
    .dispatch(async dispatch => dispatch(thunk))
    .catch(error => {
      if (!(error instanceof Refusal)) throw error;
    });
  const after = viewOf(phone);
  for (const topic of topics) {
    const [was = topic.whenGone, is = topic.whenGone] = [before, after].map(topic.read);
    if (is === undefined || isEqual(was, is)) continue;
    world.log(`  ${topic.name} is ${JSON.stringify(is)}`);
    world.memory.said(phone, topic, is, was);
  }
  return result;
}

/** Now and then the tap was a slip, and Undo follows. */
export async function tapOrSlip(hand, thunk, ...topics) {
  const result = await tap(hand, thunk, ...topics);
  if (result?.undo && hand.dice.chance(0.12)) await tap(hand, result.undo, ...topics);
}
