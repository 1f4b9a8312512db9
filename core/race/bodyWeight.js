import { POUND_KG } from '../model/vocabulary.js';
import { parseNumber } from '../typed/index.js';

export const WEIGHT_UNITS = {
  metric: { unit: 'kg', kilograms: 1, min: 30, max: 250 },
  imperial: { unit: 'lb', kilograms: POUND_KG, min: 70, max: 550 },
};

/** Kilograms from a weight typed in the athlete's units, or null from an empty field. */
export function parseBodyWeight(text, units) {
  const { kilograms, ...range } = WEIGHT_UNITS[units];
  return text.trim() ? parseNumber(text.replace(/lbs/i, 'lb'), range) * kilograms : null;
}
