import { HOUR_S, MINUTE_S } from '../calendar/index.js';
import { Refusal } from '../model/index.js';
import { parseDuration } from '../typed/index.js';

const BARE_NUMBER = /^\d+([.,]\d)?$/;

/** The time that a session took. The field asks for minutes, so a bare number is minutes. */
export function parseActualTime(text, { plannedDurationS }) {
  const typed = BARE_NUMBER.test(text.trim()) ? `${text} min` : text;
  const durationS = parseDuration(typed, { typicalS: plannedDurationS });
  if (durationS < MINUTE_S || durationS > 24 * HOUR_S) throw new Refusal('actualTimeOutOfRange');
  return durationS;
}
