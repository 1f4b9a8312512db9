import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { addDays, idsOf } from '@tercet/core';
import { noop, union, uniq } from 'es-toolkit';
import { readDevice } from '../../../app/src/store/device/watchDevice.js';
import { selectIsRestoring, selectSyncStatus } from '../../../app/src/store/sync/index.js';
import { catchUp } from '../../../app/src/store/training/wiring.js';
import { startOnlinePhone } from '../../support/onlinePhone.js';
import { networkError } from '../wires.js';
import { createFuse } from './crashes.js';
import { createMemory } from './memory.js';
import { FIRST_DATE, viewOf } from './screens.js';

const ROUTES = ['/sync', '/auth/session'];

/** A launch, less the widget and the reminders. */
function startDay(dispatch, getState) {
  dispatch(readDevice());
  return getState().account.user && dispatch(catchUp());
}

/** One athlete's phones. A phone is within reach of the server only during `online`. */
export function createWorld(server, log) {
  const memory = createMemory();
  let phoneCount = 0;
  let seconds = 0;
  let lastNumber = 0;

  const world = {
    server,
    memory,
    log: text => log(`${world.date} ${text}`),
    athlete: randomUUID(),
    date: FIRST_DATE,
    phones: [],
    lateRequests: [],
    recordings: [],
    nextNumber: () => (lastNumber += 1),

    async newPhone() {
      const fuse = createFuse();
      const clock = {
        errorDays: 0,
        now: () =>
          new Date(Date.parse(`${addDays(world.date, clock.errorDays)}T19:00`) + seconds * 1000),
        subscribe: () => noop,
      };
      const phone = await startOnlinePhone(server.url, services => ({
        ...fuse.adaptServices(services),
        clock,
      }));
      phone.services.foreground.set(false);
      phone.wire = async (request, send) => {
        if (request.url.endsWith('/dev/identity')) return send(request);
        if (!phone.carry || !ROUTES.includes(request.url)) throw networkError(request);
        phone.openRequests += 1;
        // What has left the phone arrives, even if the app stops waiting for it.
        const reply = phone.carry(request, () => send({ ...request, signal: undefined }));
        return reply
          .then(response => {
            if (request.url === '/sync') phone.cantKnowOfRestore = false;
            return response;
          })
          .finally(() => (phone.openRequests -= 1));
      };
      return Object.assign(phone, {
        name: `phone ${(phoneCount += 1)}`,
        fuse,
        clock,
        openRequests: 0,
        isOnline: true,
      });
    },

    isSignedIn: phone => phone.state().account.user?.authSubject === world.athlete,
    isUsable: phone => world.isSignedIn(phone) && !selectIsRestoring(phone.state()),
    shutDown: phone => phone.close().then(phone.fuse.finish),

    async open(phone) {
      seconds += 1;
      const date = addDays(world.date, phone.clock.errorDays);
      if (phone.openedOn !== date) await phone.dispatch(startDay);
      phone.openedOn = date;
      const hasEndedADay = date === world.date && phone.inHandOn < date && world.isUsable(phone);
      if (hasEndedADay) memory.tell(phone, [phone.inHandOn]);
    },

    /** At all other times the app runs unseen. */
    async onScreen(phone, work) {
      const show = async isShown => {
        phone.services.foreground.set(isShown);
        await phone.dispatch(startDay);
      };
      await show(true);
      await world.open(phone);
      await work();
      await show(false);
    },

    async online(phone, work, carry = (_request, arrive) => arrive()) {
      phone.carry = carry;
      try {
        return await work();
      } finally {
        phone.carry = null;
        while (phone.openRequests) await nextTurn();
      }
    },

    /** Signs in again if the phone asks for it. Resolves to whether the sync got through. */
    async sync(phone, carry) {
      await world.open(phone);
      const news = memory.heard(server);
      const isThrough = await world.online(
        phone,
        async () => {
          const isSynced = await phone.sync();
          if (world.isSignedIn(phone)) return isSynced;
          await phone.signIn(world.athlete).catch(noop);
          return world.isSignedIn(phone) && phone.sync();
        },
        carry,
      );
      world.log(`${phone.name} ${isThrough ? 'syncs' : 'fails to sync'}`);
      if (isThrough) memory.tell(phone, news);
      return world.believe(phone) && isThrough;
    },

    /** The athlete sees what today asks of them. */
    remember(phone) {
      const view = viewOf(phone);
      // Sessions that time off excuses are among them, since the time off may be taken back.
      const sessions = union(view.season, view.sessions).filter(({ date }) => date === world.date);
      phone.inHandOn = world.date;
      memory.wasAsked(world.date, uniq(idsOf(sessions)), view);
    },

    /** The athlete believes a phone that says "backed up". */
    believe(phone) {
      const isBackedUp = world.isUsable(phone) && selectSyncStatus(phone.state()) === 'synced';
      if (isBackedUp && !phone.cantKnowOfRestore) memory.tell(server, memory.heard(phone));
      return isBackedUp;
    },

    judge(phone) {
      if (!world.isUsable(phone)) return;
      world.believe(phone);
      if (phone.state().device.today === world.date) memory.check(phone, viewOf(phone));
    },
  };
  return world;
}
