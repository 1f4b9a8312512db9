import { Refusal } from '../model/Refusal.js';

const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^-?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;
// Between digits, a space can only mark thousands: `7 5` is a slip, not 75.
const HARMLESS_SPACE = /(?<!\d) | (?!\d)| (?=\d{3}(?!\d))/g;

const asDecimal = digits => Number(digits.replace(',', '.'));

function readingsOf(digits) {
  const groupMark = GROUPED.exec(digits)?.[1];
  return [
    ...(DECIMAL.test(digits) ? [asDecimal(digits)] : []),
    ...(groupMark ? [asDecimal(digits.replaceAll(groupMark, ''))] : []),
  ];
}

/**
 * A number as people type it: `7,5`, `7.5 km`, `1 500`. `1,500` has two readings; the one between
 * `min` and `max` wins. Only `unit`, the field's own, may follow the digits.
 */
export function parseNumber(text, { min = 0, max = 1e9, unit = '' } = {}) {
  const typed = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s'’]+/g, ' ')
    .replace(HARMLESS_SPACE, '');
  const digits = typed.endsWith(unit.toLowerCase())
    ? typed.slice(0, typed.length - unit.length)
    : typed;
  const readings = digits.length > 20 ? [] : readingsOf(digits);
  if (readings.length === 0) throw new Refusal('notANumber');

  const possible = readings.filter(value => value >= min && value <= max);
  if (possible.length === 0) throw new Refusal('numberOutOfRange', { min, max });
  if (possible.length > 1) throw new Refusal('ambiguousNumber', { text: digits });
  return possible[0];
}
