import { press, settled, switchOn } from '../test/fakes/phone.js';
import { renderAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Path } from 'react-native-svg';
import { sampleAthlete } from '../dev/athletes/index.js';
import { answerOnlySignIn } from '../test/fakes/backend.js';
import { appleSheet } from '../test/fakes/modules/appleAuth.js';
import { phoneFaults } from '../test/fakes/phoneFaults.js';
import { App } from './App.js';
import { createServices } from './src/native/services.js';
import { createRuntime } from './src/runtime.js';
import * as screens from './src/screens/index.js';
import { screenRequested } from './src/store/device/deviceSlice.js';
import { write } from './src/store/records/write.js';

const TABS = ['Plan', 'Activities', 'Progress', 'Profile'];
const LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 640 } }, persist() {} };
const PREMIUM = { premium: true, premiumUntil: '2028-01-01T00:00:00.000Z', plan: 'yearly' };

const faults = () => [screen.toJSON()].flat().flatMap(phoneFaults);

/** Charts draw nothing until they know their width. */
const layOut = () =>
  settled(() => screen.UNSAFE_getAllByType(View).forEach(view => view.props.onLayout?.(LAYOUT)));

test('what only a browser can draw is found', async () => {
  const style = { width: '2em' };
  await renderAsync(
    <View aria-valuenow={0.5} style={style}>
      {0}
      <Path d="M0 NaN" />
    </View>,
  );
  expect(faults()).toHaveLength(4);
});

test('every screen of an athlete with a year behind them can be drawn by a phone', async () => {
  await switchOn();
  answerOnlySignIn({ '/billing/status': PREMIUM });
  const crashReports = { record: jest.fn() };
  const runtime = createRuntime({ ...createServices(), crashReports });
  await renderAsync(<App runtime={runtime} />);
  await settled(() => appleSheet.accept({ token: 'jwt', code: 'once' }));
  await press('Continue with Apple');

  const { dispatch } = runtime.getStore();
  const records = sampleAthlete({ today: '2027-01-12', years: 1 });
  await settled(() => dispatch(write({ put: records })));
  const params = {
    Activity: { activityId: records.source.at(-1).id },
    EditZones: { kind: 'pace' },
    OwnWeek: { planId: records.plan.at(-1).id, monday: '2027-01-11' },
    RaceResult: { raceId: records.plan[0].id },
    Record: { metric: 'fastest5k' },
    Session: { sessionId: records.day.flatMap(day => day.sessions).at(-1).id },
  };

  for (const [name, Screen] of Object.entries(screens)) {
    const tab = TABS.includes(name) ? name : 'Today';
    await settled(() => dispatch(screenRequested({ tab, name, params: params[name] })));
    expect(screen.UNSAFE_getByType(Screen)).toBeTruthy();
    if (name === 'Progress') await press('Analyses', 'radio');
    await layOut();
    expect({ name, faults: faults() }).toEqual({ name, faults: [] });
    await settled(() => dispatch(screenRequested({ tab: 'Today' })));
  }
  expect(crashReports.record).not.toHaveBeenCalled();
});
