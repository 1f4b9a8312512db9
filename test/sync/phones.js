import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from '@jest/globals';
import { AxiosError } from 'axios';
import { startOnlinePhone } from '../support/onlinePhone.js';
import { startTestServer } from '../support/server.js';

export const networkError = request => new AxiosError('Network Error', 'ERR_NETWORK', request);

export const statusError = (request, status, data) =>
  new AxiosError(`Status ${status}`, 'ERR_BAD_RESPONSE', request, null, { status, data });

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

/** A server for the test file, and for each test a new athlete whose phones report no crash. */
export function setUpPhones(serverOptions) {
  const phones = [];
  const world = {
    async newPhone({ syncs = true } = {}) {
      const phone = await startOnlinePhone(world.server.url);
      phones.push(phone);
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
