import { words } from 'es-toolkit';

// The first that fits wins. Strava's older exports number their sports: 1 rides and 9 runs.
const NAMES = [
  ['other', /\be ?(mountain )?bik|\bemtb|electric|motor/],
  ['swim', /swim/],
  ['run', /run(ning)?\b|jog|^9$|^(fitness equipment )?treadmill/],
  ['bike', /bik(e|ing)|cycl|\bride\b|\bmtb|gravel|^1$/],
  ['strength', /strength|weight|crossfit/],
  ['other', /walk|hik|ski|snow|skat|row|paddl|kayak|surf|sail|climb|yoga|golf/],
];

/** Our sport for an app's or a device's name for it, or null when the name doesn't tell. */
export function sportNamed(name) {
  const spaced = words(name.slice(0, 100)).join(' ').toLowerCase();
  return NAMES.find(([, pattern]) => pattern.test(spaced))?.[0] ?? null;
}
