/* eslint-disable no-bitwise -- the digits of a packed figure */
// Columns of figures are stored as text: each figure as its difference from the last, which mostly
// takes one or two characters.
import { sumBy } from 'es-toolkit';
import { decode } from 'vlq';

/** Parts of a unit that are kept, where that is more than one. */
const FINENESS = { speedMps: 100, altitudeM: 5, distanceM: 10 };
const NO_READING = 0;
const DIGITS = Array.from(
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/',
  digit => digit.charCodeAt(0),
);
const DIGIT_BITS = 5;
const GOES_ON = 1 << DIGIT_BITS;

/** Base64 VLQ. The library's `encode` builds a string for each digit, at several times the cost. */
function packColumn(figures, fineness = 1) {
  const { length } = figures;
  const digits = new Array(2 * length);
  let count = 0;
  let previous = 0;
  for (let i = 0; i < length; i++) {
    const figure = figures[i];
    let rest = NO_READING;
    if (figure || figure === 0) {
      const change = (Math.floor(figure * fineness + 0.5) - previous) | 0;
      previous += change;
      // The lowest bit is the sign.
      rest = change < 0 ? 1 - 2 * change : 2 * (change + 1);
    }
    for (; rest >= GOES_ON; rest >>>= DIGIT_BITS)
      digits[count++] = DIGITS[GOES_ON | (rest & (GOES_ON - 1))];
    digits[count++] = DIGITS[rest];
  }
  digits.length = count;
  return String.fromCharCode.apply(null, digits);
}

function unpackColumn(text, fineness = 1) {
  let reached = 0;
  return decode(text).map(code =>
    code === NO_READING ? null : (reached += code < 0 ? code : code - 1) / fineness,
  );
}

const mapColumns = (entries, convert) =>
  Object.fromEntries(entries.map(([name, column]) => [name, convert(column, FINENESS[name])]));

/** A column of nothing but zeros and gaps was not measured, and is left out. */
export const pack = columns =>
  mapColumns(
    Object.entries(columns).filter(([, figures]) => figures.some(Boolean)),
    packColumn,
  );

export const bytesOf = packed => sumBy(Object.values(packed), text => text.length);

export const unpack = (packed = {}) => mapColumns(Object.entries(packed), unpackColumn);
