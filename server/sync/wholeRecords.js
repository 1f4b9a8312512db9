// A record that comes with no list of edited parts is new to its phone, or from release 1.0.
import { chosenParts, editedParts, partsOf, recordKey } from '@tercet/core';

const LONGEST_KEPT = 200;

/** A record's `replaced` once `after` takes its place. Only short, plain values are kept. */
export function withReplaced(kind, stored, after, { latest }) {
  if (!after) return null;
  const before = partsOf(kind, stored.record);
  const isPlain = value => typeof value !== 'object' && String(value).length <= LONGEST_KEPT;
  const parts = editedParts(kind, stored.record, after).filter(
    part => before.has(part) && isPlain(before.get(part)),
  );
  const replaced = parts.map(part => [part, { value: before.get(part), until: latest }]);
  return { ...stored.replaced, ...Object.fromEntries(replaced) };
}

/** For one request, the function that works out which parts of a whole record its phone wrote. */
export function writtenPartsAt(cursor) {
  const foundAtFirst = new Map();

  return (kind, id, record, stored, { edited }) => {
    if (!foundAtFirst.has(recordKey(kind, id))) foundAtFirst.set(recordKey(kind, id), stored);
    const { version, replaced } = foundAtFirst.get(recordKey(kind, id));
    const differences = () => editedParts(kind, stored.record, record);
    if (!edited && stored.record && version <= cursor) return differences();
    if (!record) return differences().filter(part => !part.startsWith('doneIds/'));

    const parts = partsOf(kind, record);
    const isOutOfDate = part =>
      !edited && replaced?.[part]?.until >= cursor && replaced[part].value === parts.get(part);
    return chosenParts(kind, parts).filter(part => !isOutOfDate(part));
  };
}
