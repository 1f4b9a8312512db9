import { addDays, datesBetween, localDateOf, Refusal } from '@tercet/core';
import { sampleNights } from '../athletes/nights.js';
import { createRandom } from '../athletes/random.js';
import { remembered } from './remembered.js';

// From a fixed date, so that a night reads the same whenever it is read.
const FIRST_NIGHT = '2026-01-01';
const SEED = 1234;

/** `nights` are `steady`, `strained` for the last week, `unrecorded` or `denied`. */
export async function createRecovery({ storage, clock }) {
  const nights = await remembered(storage, 'recoveryNights', 'steady');

  async function connect() {
    if (nights.get() === 'denied') throw new Refusal('healthDenied');
  }

  async function read(kind, since) {
    await connect();
    if (nights.get() === 'unrecorded') return [];
    const today = localDateOf(clock.now());
    const state = nights.get() === 'strained' ? { strainedFrom: addDays(today, -6), times: 2 } : {};
    const samples = sampleNights(datesBetween(FIRST_NIGHT, today), createRandom(SEED), state);
    return samples[kind].filter(sample => sample.at >= since);
  }

  return { connect, read, nights };
}
