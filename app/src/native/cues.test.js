import { AppState, Platform } from 'react-native';
import { background, finishSpeaking, speechEngine } from '../../../test/fakes/modules/cues.js';
import { createCues } from './cues';

const isIos = Platform.OS === 'ios';
const NOTICE = { title: 'Run and walk', text: 'Session under way' };
const settle = () => jest.advanceTimersByTimeAsync(0);
const said = () => speechEngine.speakWithOptions.mock.calls.map(([text]) => text);
const runsBehindLock = () => (isIos ? background.audio !== 'off' : background.services > 0);

async function hearOut() {
  await settle();
  finishSpeaking();
  await settle();
}

let cues;
beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(background, { audio: 'off', isInCall: false, services: 0 });
  AppState.currentState = 'active';
  cues = createCues();
});

test('speaks in the given language with the music turned down, and runs on afterwards', async () => {
  await cues.stayRunning(NOTICE);
  cues.speak('Gehen', 'de');
  await settle();
  const [, { language, ducking = background.audio === 'ducking' }] =
    speechEngine.speakWithOptions.mock.lastCall;
  expect({ language, ducking }).toEqual({ language: 'de', ducking: true });
  await hearOut();
  expect(background.audio).not.toBe('ducking');
  expect(runsBehindLock()).toBe(true);
});

test('the last cue is heard to its end before the app may sleep', async () => {
  await cues.stayRunning(NOTICE);
  await cues.stayRunning(NOTICE);
  cues.speak('That was the last step', 'en');
  cues.stopRunning();
  expect(runsBehindLock()).toBe(true);
  await settle();
  expect(runsBehindLock()).toBe(true);
  await hearOut();
  expect(runsBehindLock()).toBe(false);
});

test('steps skipped while the voice speaks are not read out', async () => {
  cues.speak('one', 'en');
  await settle();
  cues.speak('two', 'en');
  cues.speak('three', 'en');
  await hearOut();
  await hearOut();
  expect(said()).toEqual(['one', 'three']);
});

test('a cue that a call cut off does not silence the next', async () => {
  cues.speak('cut off', 'en');
  await jest.advanceTimersByTimeAsync(60_000);
  cues.speak('next', 'en');
  await hearOut();
  expect(said()).toEqual(['cut off', 'next']);
});

if (isIos) {
  test('says nothing during a call', async () => {
    background.isInCall = true;
    await cues.speak('Walk', 'en');
    expect(said()).toEqual([]);
  });
} else {
  test('starts its service only once the app is in front', async () => {
    AppState.currentState = 'background';
    await cues.stayRunning(NOTICE);
    expect(background.services).toBe(0);
    AppState.currentState = 'active';
    await cues.stayRunning(NOTICE);
    expect(background.services).toBe(1);
  });
}
