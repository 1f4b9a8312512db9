import '../../app/src/native/polyfills.js';
import { Suspense } from 'react';
import { AppRegistry } from 'react-native';
import app from '../../app/app.json';
import { runInBackground } from '../../app/src/native/backgroundFetch.js';
import { createServices } from '../../app/src/native/services.js';
import { createRuntime } from '../../app/src/runtime.js';
import { createStandIns } from '../standIns/index.js';
import { AppWithPanel } from './AppWithPanel.js';

// The iOS simulator shares this computer's loopback; Android needs `adb reverse tcp:4000 tcp:4000`.
const API_URL = 'http://127.0.0.1:4000';

const real = createServices();

async function createDevRuntime() {
  const standIns = await createStandIns({ storage: real.storage, apiUrl: API_URL });
  const { clock } = standIns;
  // Setting the dev clock is what wakes the app, so a return to the foreground sets it.
  real.clock.subscribe(() => clock.offsetMs.set(clock.offsetMs.get()));
  // These need no account, and only a phone can show them.
  const { notifier, widget, cues, appleWatch } = real;
  return createRuntime({ ...real, ...standIns, notifier, widget, cues, appleWatch });
}

const starting = createDevRuntime();

AppRegistry.registerComponent(app.name, () => () => (
  <Suspense>
    <AppWithPanel starting={starting} />
  </Suspense>
));
runInBackground(async () => (await starting).catchUp(), console.error);
