import { watchStandIns } from './appleWatch.js';
import { billingStandIns } from './billing.js';
import { createClock } from './clock.js';
import { cueStandIns } from './cues.js';
import { createHealth } from './health.js';
import { createNetwork } from './network.js';
import { createNotifier } from './notifier.js';
import { createRecovery } from './recovery.js';
import { remembered } from './remembered.js';
import { createSignIn } from './signIn.js';
import { createStravaAuth } from './stravaAuth.js';
import { createTaps } from './taps.js';

const importStandIns = async world => ({
  health: { ...(await createHealth(world.storage)), recovery: await createRecovery(world) },
  stravaAuth: await createStravaAuth(world),
});

async function createWidget(storage) {
  const timeline = await remembered(storage, 'widgetTimeline', null);
  const isPlaced = await remembered(storage, 'widgetPlaced', true);
  return { timeline, isPlaced, publish: timeline.set, ...createTaps() };
}

const reminderStandIns = async ({ storage, clock }) => ({
  notifier: await createNotifier({ storage, clock }),
  widget: await createWidget(storage),
});

/** The stand-ins for everything that needs an account somewhere. They run in a browser, on a phone and in Node. */
export async function createStandIns({ storage, apiUrl, speaker }) {
  const [clock, { http, network }] = await Promise.all([
    createClock(storage),
    createNetwork(storage),
  ]);
  const world = { storage, apiUrl, speaker, clock, http, network };
  const [signIn, ...features] = await Promise.all(
    [
      createSignIn,
      billingStandIns,
      importStandIns,
      reminderStandIns,
      cueStandIns,
      watchStandIns,
    ].map(create => create(world)),
  );
  const addresses = {
    api: apiUrl,
    stravaApi: `${apiUrl}/dev/strava/api/v3`,
    terms: 'https://tercet.example/terms',
    privacy: 'https://tercet.example/privacy',
    support: 'https://tercet.example/support',
  };
  return Object.assign({ addresses, clock, http, network, signIn }, ...features);
}
