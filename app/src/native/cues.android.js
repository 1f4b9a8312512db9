import { AppRegistry, AppState, NativeModules, Vibration } from 'react-native';
import { oneAtATime, say } from './speech.js';

const TWO_PULSES_MS = [0, 300, 150, 300];

// SessionService.kt stays in the foreground, with the processor awake, until its task ends.
export function createCues() {
  const speak = oneAtATime((text, language) => say(text, { language, ducking: true }));
  let speaking;
  let running;
  let end;

  AppRegistry.registerHeadlessTask('Session', () => async () => {
    await running;
    await Promise.allSettled([speaking]);
  });

  return {
    speak: (text, language) => (speaking = speak(text, language)),
    vibrate: () => Vibration.vibrate(TWO_PULSES_MS),
    async stayRunning({ title, text }) {
      // Android lets only the app in front start such a service.
      if (end || AppState.currentState !== 'active') return;
      running = new Promise(resolve => (end = resolve));
      NativeModules.HeadlessTasks.startSession(title, text);
    },
    async stopRunning() {
      end?.();
      end = null;
    },
  };
}
