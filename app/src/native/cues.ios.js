import { NativeModules, Vibration } from 'react-native';
import { oneAtATime, say } from './speech.js';

// The speech library's own ducking ends the audio session after each cue, and iOS would then suspend
// the app. So BackgroundAudio.swift both holds the session and turns the athlete's music down.
export function createCues() {
  let isWanted = false;
  let unspokenCues = 0;

  const followAudio = () =>
    isWanted || unspokenCues > 0
      ? NativeModules.BackgroundAudio.play(unspokenCues > 0)
      : NativeModules.BackgroundAudio.stop();
  const speak = oneAtATime(
    async (text, language) => (await followAudio()) && say(text, { language }),
  );

  return {
    speak(text, language) {
      unspokenCues += 1;
      return speak(text, language).finally(() => {
        unspokenCues -= 1;
        return followAudio();
      });
    },
    vibrate: () => Vibration.vibrate(),
    async stayRunning() {
      isWanted = true;
      await followAudio();
    },
    async stopRunning() {
      if (!isWanted) return;
      isWanted = false;
      await followAudio();
    },
  };
}
