import { limitAsync } from 'es-toolkit';

// A call can interrupt the voice without ever ending it.
const LONGEST_CUE_MS = 20_000;

/** Resolves when the text has been said. */
export async function say(text, options) {
  // On Android, loading the library starts the phone's speech engine.
  const { default: Speech } = await import('@mhpdev/react-native-speech');
  let subscriptions;
  let timeout;
  await new Promise((resolve, reject) => {
    subscriptions = [Speech.onFinish, Speech.onStopped, Speech.onError].map(on => on(resolve));
    timeout = setTimeout(() => resolve(Speech.stop()), LONGEST_CUE_MS);
    Speech.speak(text, options).catch(reject);
  }).finally(() => {
    clearTimeout(timeout);
    subscriptions.forEach(subscription => subscription.remove());
  });
}

/** Of the cues that come while one is spoken, as when steps are skipped, only the last is still true. */
export function oneAtATime(speak) {
  let latest;
  const inTurn = limitAsync(async cue => cue === latest && speak(...cue), 1);
  return (...cue) => inTurn((latest = cue));
}
