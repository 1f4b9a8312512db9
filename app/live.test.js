import { press, settled, switchOn } from '../test/fakes/phone.js';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { AppState, Vibration } from 'react-native';
import { answerOnlySignIn } from '../test/fakes/backend.js';
import { appleSheet } from '../test/fakes/modules/appleAuth.js';
import {
  background,
  finishSpeaking,
  screenLock,
  speechEngine,
} from '../test/fakes/modules/cues.js';
import { phoneFaults } from '../test/fakes/phoneFaults.js';
import { aGoal } from '../test/support/goals.js';
import { NEW_RUNNER } from '../test/support/liveDriver.js';
import { App } from './App.js';
import { DrillDrawing } from './src/components/workout/DrillDrawing.js';
import { blockLabels } from './src/i18n/en/workouts/blockLabels.js';
import { createServices } from './src/native/services.js';
import { createRuntime } from './src/runtime.js';
import { createPlan } from './src/store/plans/index.js';

const faults = () => [screen.toJSON()].flat().flatMap(phoneFaults);
const runsBehindLock = () => background.audio !== 'off' || background.services > 0;

test('the phone’s own services take a run from Start to Finish behind a locked screen', async () => {
  await switchOn();
  answerOnlySignIn();
  AppState.currentState = 'active';
  const crashReports = { record: jest.fn() };
  const runtime = createRuntime({ ...createServices(), crashReports });
  await renderAsync(<App runtime={runtime} />);
  await settled(() => appleSheet.accept({ token: 'jwt', code: 'once' }));
  await press('Continue with Apple');
  await press('Close');
  await settled(() => runtime.getStore().dispatch(createPlan(aGoal(NEW_RUNNER))));

  await press('Start');
  await settled(finishSpeaking);
  expect(faults()).toEqual([]);
  expect(screenLock.activate).toHaveBeenCalled();
  expect(runsBehindLock()).toBe(true);

  AppState.currentState = 'background';
  const [warmUp] = runtime.getStore().getState().local.live.session.blocks;
  await act(() => jest.advanceTimersByTimeAsync(warmUp.durationS * 1000));
  await settled(finishSpeaking);
  expect(speechEngine.speakWithOptions.mock.calls).toMatchObject([
    [expect.stringContaining('Walk'), { language: 'en-GB' }],
    [expect.stringContaining('Gentle jog'), { language: 'en-GB' }],
  ]);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(2);

  AppState.currentState = 'active';
  await settled(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );

  await press('Finish');
  await press(/^Save/);
  expect(screen.getByText(/^Done in \d.min/)).toBeTruthy();
  expect(screenLock.deactivate).toHaveBeenCalled();
  expect(runsBehindLock()).toBe(false);
  expect(crashReports.record).not.toHaveBeenCalled();
});

test('a phone can draw every drill', async () => {
  await renderAsync(
    Object.keys(blockLabels).map(drill => <DrillDrawing key={drill} drill={drill} />),
  );
  expect(faults()).toEqual([]);
});
