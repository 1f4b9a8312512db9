import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from '@jest/globals';
import { catchUp } from '../../app/src/store/catchUp.js';
import { applyScheduleChange, previewScheduleChange } from '../../app/src/store/training/index.js';
import { startOnlinePhone } from '../support/onlinePhone.js';
import { startTestServer } from '../support/server.js';
import { networkError, statusError } from './wires.js';

export { networkError, statusError };

/** Resolves once no request of the phone's is under way. */
export function cutOff(phone) {
  phone.wire = request => Promise.reject(networkError(request));
  return phone.sync();
}

export async function syncInTurn(...phones) {
  for (const phone of phones) {
    phone.mend();
    await phone.sync();
  }
}

export async function openOn(date, ...phones) {
  for (const phone of phones) {
    await phone.services.clock.set(`${date}T20:00`);
    await phone.dispatch(catchUp());
  }
}

export const reschedule = (phone, changes) =>
  phone.dispatch(applyScheduleChange(phone.dispatch(previewScheduleChange(changes))));

/** A server for the test file, and for each test a new athlete whose phones report no crash. */
export function setUpPhones(serverOptions) {
  const phones = [];
  const world = {
    async newPhone({ syncs = true, on } = {}) {
      const phone = await startOnlinePhone(world.server.url);
      phones.push(phone);
      if (on) await openOn(on, phone);
      await phone.signIn(world.subject);
      if (syncs) await phone.sync();
      return phone;
    },
  };

  beforeAll(async () => {
    world.server = await startTestServer(serverOptions);
  });
  beforeEach(() => {
    world.subject = randomUUID();
  });
  afterEach(async () => {
    await Promise.all(phones.map(phone => phone.close()));
    expect(phones.splice(0).flatMap(phone => phone.services.crashReports.errors)).toEqual([]);
  });
  afterAll(() => world.server.close());
  return world;
}
