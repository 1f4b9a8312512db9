import { randomUUID } from 'node:crypto';
import { delay, noop } from 'es-toolkit';
import { connect, importActivities, selectConnection } from '../../app/src/store/imports/index.js';
import { startOnlinePhone } from '../support/onlinePhone.js';
import { startTestServer } from '../support/server.js';
import { selectActivities } from '../support/sources.js';

async function startPhone(server, clock, subject = randomUUID()) {
  const app = await startOnlinePhone(server.url, services => Object.assign(services, { clock }));
  await app.signIn(subject);
  await app.sync();

  const phone = {
    ...app.services,
    subject,
    strava: server.standIns.strava.athletes.get(app.services.stravaAuth.login),
    dispatch: app.dispatch,
    close: app.close,
    select: (selector, ...rest) => selector(app.state(), ...rest),
    activities: () => phone.select(selectActivities),
    connection: provider => phone.select(selectConnection, provider),
    connect: provider => phone.run(connect(provider)),
    sync: () => phone.run(importActivities()),

    /** Dispatches, and waits for the backfill that may follow. */
    async run(thunk) {
      await app.dispatch(thunk);
      while (Object.values(app.state().imports.backfill).some(Boolean)) await delay(5);
    },

    async restart() {
      await app.close();
      await app.launch();
      await phone.sync();
    },
  };
  return phone;
}

/** The server, the local Strava and signed-in phones, on one clock that stands still until set. */
export async function startWorld() {
  let now = new Date();
  const clock = { now: () => now, subscribe: () => noop, set: at => (now = new Date(at)) };
  const server = await startTestServer({ clock });
  return { clock, close: server.close, startPhone: subject => startPhone(server, clock, subject) };
}
