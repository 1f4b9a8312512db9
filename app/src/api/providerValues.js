import { round } from 'es-toolkit';

const LONGEST_LABEL = 100;
const LARGEST_FIGURE = 1e9;

/** A rounded figure, or null: providers write 0, or nothing, for "not measured". */
export const measured = (value, decimals) =>
  (value > 0 && value < LARGEST_FIGURE && round(value, decimals)) || null;

/** A name on one line, cut between characters to a length that a record holds. */
export function label(text) {
  const line = (text ?? '').replace(/[\s\0]+/g, ' ').trim();
  return Array.from(line).slice(0, LONGEST_LABEL).join('') || null;
}
