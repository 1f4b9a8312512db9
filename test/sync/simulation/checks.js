import { expect } from '@jest/globals';
import { RECORD_KINDS } from '@tercet/core';
import { keyBy, noop, omit } from 'es-toolkit';
import { readSessions } from '../../../app/src/api/sessionTokens.js';
import { signOut } from '../../../app/src/store/account/signOut.js';
import { pullAll } from '../../server/syncCalls.js';
import { withChange } from './ledger.js';
import { databaseOf, userOn } from './world.js';

async function recordsOnDisk(phone) {
  const records = {};
  for (const kind of RECORD_KINDS) {
    records[kind] = keyBy(await databaseOf(phone).readRecords(kind), record => record.id);
  }
  return records;
}

/** What must hold after every step. */
export async function checkPhone(world, phone) {
  const user = userOn(phone);
  if (!user) return;
  const records = await recordsOnDisk(phone);
  expect(phone.state().records).toEqual(omit(records, ['sourceCurve']));

  const stranger = world.people.find(person => person !== user.authSubject);
  expect(JSON.stringify(records).includes(stranger)).toBe(false);

  const unsent = world.ledgerOf(user.id).waitingOn(phone);
  expect(unsent.reduce(withChange, records)).toEqual(records);

  const sessions = Object.values(records.session).map(({ stamp, of }) => ({ stamp, of }));
  const ofOneReplan = { stamp: records.plan.plan?.raceName, of: sessions.length };
  expect(sessions).toEqual(sessions.map(() => ofOneReplan));
}

async function comeBack(world, phone, person) {
  await world.online(phone, async () => {
    await phone.sync();
    if (userOn(phone)?.authSubject !== person) {
      await phone.dispatch(signOut());
      await phone.signIn(person);
    }
    expect(await phone.sync()).toBe(true);
  });
}

/** What must hold once the network has calmed and each person has used each phone again. */
export async function checkOutcome(world) {
  for (const arrive of world.lateRequests) await arrive().catch(noop);

  const liveFiles = [];
  for (const person of world.people) {
    for (const phone of [...world.phones, ...world.phones]) await comeBack(world, phone, person);
    const athlete = await world.server.signIn({ subject: person });
    const ledger = world.ledgerOf(athlete.user.id);
    liveFiles.push(`tercet-${athlete.user.id}`);

    expect(await pullAll(athlete)).toEqual(ledger.records);
    for (const phone of world.phones) {
      await checkPhone(world, phone);
      expect(await recordsOnDisk(phone)).toEqual(ledger.records);
      expect(ledger.waitingOn(phone)).toEqual([]);
      expect(phone.state().sync).toMatchObject({ unsentCount: 0, refusedCount: 0 });
      expect(await readSessions(phone.services.keychain)).toHaveLength(1);
    }
  }
  for (const { services } of world.phones) {
    expect(liveFiles).toEqual(expect.arrayContaining([...services.database.files.keys()]));
    expect(services.crashReports.errors).toEqual([]);
  }
}
