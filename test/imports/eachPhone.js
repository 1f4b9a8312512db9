import { afterAll, afterEach, beforeAll, beforeEach, expect } from '@jest/globals';
import { startWorld } from './world.js';

/** Hands each test a new athlete's phone on a Thursday noon, and fails it on any crash report. */
export function beforeEachPhone(take) {
  let world;
  let phone;
  beforeAll(async () => (world = await startWorld()));
  afterAll(() => world.close());
  beforeEach(async () => {
    world.clock.set('2027-01-07T12:00:00Z');
    phone = await world.startPhone();
    take(phone, world);
  });
  afterEach(async () => {
    await phone.close();
    expect(phone.crashReports.errors).toEqual([]);
  });
}
