// Runs app/index.js as a phone does: each launch is a new process, and only storage outlives one.
import { jest } from '@jest/globals';
import { aGoal } from '../support/goals.js';

// The library is loaded again within a test, where it may add no hook.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const MODULES = [
  'appAuth',
  'appleAuth',
  'asyncStorage',
  'backgroundFetch',
  'files',
  'keychain',
  'notifyKit',
  'opSqlite',
  'widgets',
];

function loadPhone() {
  const phone = {
    ...require('./phone.js'),
    ...require('./backend.js'),
    ...require('./firebase.js'),
  };
  const writers = require('./healthWriters.js');
  const isIphone = require('react-native').Platform.OS === 'ios';
  return Object.assign(phone, ...MODULES.map(name => require(`./modules/${name}.js`)), {
    isIphone,
    healthStore: require(isIphone ? './healthKit.js' : './healthConnect.js').device,
    recordWorkout: isIphone ? writers.writeToHealthKit : writers.writeToHealthConnect,
  });
}

function inherit(phone, former) {
  former.flushDatabases();
  for (const name of ['storedItems', 'keychainItems', 'databaseFiles', 'disk']) {
    former[name].forEach((value, key) => phone[name].set(key, value));
  }
  const { waiting, status } = former.notificationCentre;
  Object.assign(phone.notificationCentre, { waiting, status });
  const { asked, granted } = former.healthStore;
  Object.assign(phone.healthStore, { asked, granted });
}

/** `after` is the launch whose process has died. `before` sets the phone up before any JavaScript runs. */
export async function launch({ at, after, before } = {}) {
  jest.resetModules();
  const phone = loadPhone();
  await phone.switchOn(at);
  phone.getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  phone.answerOnlySignIn();
  if (after) inherit(phone, after);
  before?.(phone);
  require('../../app/index.js');

  const testing = require('@testing-library/react-native');
  const store = () =>
    testing.screen.UNSAFE_getByType(require('../../app/App.js').App).props.runtime.getStore();
  return {
    ...phone,
    get screen() {
      return testing.screen;
    },
    act: testing.act,
    /** In place of Onboarding, which app/index.test.js goes through. */
    async makePlan(goal) {
      const { createPlan } = require('../../app/src/store/plans/index.js');
      const { screenRequested } = require('../../app/src/store/device/deviceSlice.js');
      await phone.settled(() => store().dispatch(createPlan(aGoal(goal))));
      await phone.settled(() => store().dispatch(screenRequested({ tab: 'Today' })));
    },
    isOnTab: name => Boolean(testing.screen.queryByRole('tab', { name, selected: true })),
  };
}

/** An athlete who has signed in and made a plan on Tuesday 12 January 2027, and has Today open. */
export async function launchWithPlan(goal) {
  const phone = await launch();
  await phone.openApp();
  phone.appleSheet.accept({ token: 'jwt', code: 'once' });
  await phone.press('Continue with Apple');
  await phone.makePlan(goal);
  return phone;
}
