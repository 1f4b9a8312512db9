import { randomUUID } from 'node:crypto';
import { noop } from 'es-toolkit';
import { createRuntime } from '../../app/src/runtime.js';
import { selectActivities } from '../../app/src/store/activities/index.js';
import {
  connect,
  importActivities,
  selectConnection,
  selectIsAtWork,
} from '../../app/src/store/imports/index.js';
import { signInAs } from '../../dev/panel/signInAs.js';
import { phoneServices } from '../support/phone.js';
import { startTestServer } from '../support/server.js';

const atRest = store =>
  new Promise(resolve => {
    const isBusy = provider => selectIsAtWork(store.getState(), 'backfill', provider);
    const check = () => ['health', 'strava'].some(isBusy) || resolve(unsubscribe());
    const unsubscribe = store.subscribe(check);
    check();
  });

async function startPhone(server, clock, subject = randomUUID()) {
  const services = await phoneServices({ apiUrl: server.url, clock });
  let runtime = createRuntime(services);
  await signInAs(runtime, { subject });

  const phone = {
    ...services,
    subject,
    strava: server.standIns.strava.athletes.get(services.stravaAuth.login),
    select: (selector, ...rest) => selector(runtime.getStore().getState(), ...rest),
    activities: () => phone.select(selectActivities),
    connection: provider => phone.select(selectConnection, provider),
    dispatch: thunk => runtime.getStore().dispatch(thunk),
    /** Dispatches, and waits for the backfill that may follow. */
    run: thunk => phone.dispatch(thunk).then(() => atRest(runtime.getStore())),
    connect: provider => phone.run(connect(provider)),
    sync: () => phone.run(importActivities()),
    close: () => runtime.close(),
    async restart() {
      await runtime.close();
      runtime = createRuntime(services);
      await runtime.start();
      await phone.sync();
    },
  };
  return phone;
}

/** The server, the local Strava and signed-in phones, on one clock that stands still until set. */
export async function startWorld() {
  let now;
  const clock = { now: () => now, subscribe: () => noop, set: at => (now = new Date(at)) };
  clock.set(Date.now());
  const server = await startTestServer({ clock });
  return { clock, close: server.close, startPhone: subject => startPhone(server, clock, subject) };
}
