import { remembered } from './remembered.js';

const KEPT_CUES = 200;

/** Notes each cue of a session with the dev clock's time. A `speaker` also performs it. */
export async function cueStandIns({ storage, clock, speaker }) {
  const log = await remembered(storage, 'cues', []);
  const note = cue =>
    log.set([...log.get(), { ...cue, atMs: clock.now().getTime() }].slice(-KEPT_CUES));
  const cues = {
    log,
    isRunning: false,
    async speak(text, language) {
      speaker?.speak(text, language);
      await note({ text, language });
    },
    vibrate() {
      speaker?.vibrate();
      note({ isVibration: true });
    },
    stayRunning: async () => (cues.isRunning = true),
    stopRunning: async () => (cues.isRunning = false),
  };
  return { cues };
}
