import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { touchesRecords } from '@tercet/core';
import { memoize, noop, range } from 'es-toolkit';
import { startOnlinePhone } from '../../support/onlinePhone.js';
import { networkError } from '../phones.js';
import { createFuse } from './crashes.js';
import { createLedger } from './ledger.js';

export const userOn = phone => phone.state().account.user;
export const databaseOf = phone => phone.dispatch((_dispatch, _getState, { db }) => db);

async function startFragilePhone(url) {
  const fuse = createFuse();
  const clock = {
    errorMs: 0,
    now: () => new Date(Date.now() + clock.errorMs),
    subscribe: () => noop,
  };
  const phone = await startOnlinePhone(url, services => ({
    ...fuse.adaptServices(services),
    clock,
  }));
  return Object.assign(phone, { fuse, clock, openRequests: 0 });
}

/** Three phones and two people. A phone is within reach of the server only during `online`. */
export async function createWorld(server) {
  const phones = await Promise.all(range(3).map(() => startFragilePhone(server.url)));
  const ledgerOf = memoize(() => createLedger(phones));
  const ownerOfToken = new Map();

  async function deliver(phone, request, send) {
    // What has left the phone arrives, even if the app stops waiting for it.
    const response = await send({ ...request, signal: undefined });
    if (request.url === '/sync') {
      const ledger = ledgerOf(ownerOfToken.get(request.headers.Authorization));
      ledger.arrived(phone, JSON.parse(request.data).entries);
    } else if (request.url === '/auth/session' && request.method === 'post') {
      const { token, user } = JSON.parse(response.data);
      ownerOfToken.set(`Bearer ${token}`, user.id);
    }
    return response;
  }

  for (const phone of phones) {
    phone.wire = async (request, send) => {
      if (!phone.carry) throw networkError(request);
      phone.openRequests += 1;
      const reply = phone.carry(request, () => deliver(phone, request, send));
      return reply.finally(() => (phone.openRequests -= 1));
    };
  }

  return {
    server,
    phones,
    ledgerOf,
    people: [randomUUID(), randomUUID()],
    lateRequests: [],

    async online(phone, work, carry = (_request, arrive) => arrive()) {
      phone.carry = carry;
      await work();
      do await nextTurn();
      while (phone.openRequests);
      phone.carry = null;
    },

    /** Enters in the ledger each write that reaches the open account's disk. */
    noteWrites(phone) {
      const db = databaseOf(phone);
      if (db.isNoted) return;
      const ledger = ledgerOf(userOn(phone).id);
      const { write } = db;
      db.isNoted = true;
      db.write = async change => {
        const crash = await write(change).then(noop, error => error);
        if ((!crash || crash.cause.happened) && touchesRecords(change)) ledger.saved(phone, change);
        if (crash) throw crash;
      };
    },
  };
}
