// Columns of figures are stored as text: each figure as its difference from the last, which mostly
// takes one or two characters.
import { decode, encode } from 'vlq';

/** Parts of a unit that are kept, where that is more than one. */
const FINENESS = { speedMps: 100, altitudeM: 5, distanceM: 10 };
const NO_READING = 0;

function packColumn(figures, fineness = 1) {
  const codes = new Array(figures.length).fill(NO_READING);
  let previous = 0;
  for (let i = 0; i < codes.length; i++) {
    if (!Number.isFinite(figures[i])) continue;
    const change = Math.round(figures[i] * fineness) - previous;
    previous += change;
    codes[i] = change < 0 ? change : change + 1;
  }
  return encode(codes);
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

export const unpack = (packed = {}) => mapColumns(Object.entries(packed), unpackColumn);
