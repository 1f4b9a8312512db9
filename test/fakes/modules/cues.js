import { jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import './backgroundFetch.js';
import { install, runHeadlessTask } from './install.js';

const finishListeners = new Set();
const neverEmits = () => ({ remove() {} });

export const speechEngine = install('RNSpeech', {
  getConstants: () => ({}),
  speakWithOptions: jest.fn(async () => 'utterance'),
  stop: jest.fn(async () => {}),
  onFinish(listener) {
    finishListeners.add(listener);
    return { remove: () => finishListeners.delete(listener) };
  },
  onStopped: neverEmits,
  onError: neverEmits,
});

export const finishSpeaking = () =>
  finishListeners.forEach(listener => listener({ id: 'utterance' }));

export const screenLock = install('ReactNativeKCKeepAwake', {
  activate: jest.fn(),
  deactivate: jest.fn(),
});

/** `audio` is off, mixing or ducking on iOS; `services` counts Android's foreground services. */
export const background = { audio: 'off', isInCall: false, services: 0 };

install('BackgroundAudio', {
  async play(ducksOthers) {
    background.audio = ducksOthers ? 'ducking' : 'mixing';
    return !background.isInCall;
  },
  async stop() {
    background.audio = 'off';
  },
});

NativeModules.HeadlessTasks.startSession = async () => {
  background.services += 1;
  await runHeadlessTask('Session');
  background.services -= 1;
};
