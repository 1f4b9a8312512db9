// A copy is `{record, stamps}`, with no record once it is removed. A stamp is the server's time when
// a part was written: `stamps` names the parts edited since `'*'`, the stamp of all other chosen
// ones. Time goes on when a database is set back, so stamps still compare after a restore.
import { memoize, union } from 'es-toolkit';
import { recordSchemas } from '../model/index.js';
import { mergeRuleOf } from './mergeRules.js';
import { chosenParts, editedParts, partsOf, recordOf } from './parts.js';

const requiredFields = memoize(kind =>
  Object.entries(recordSchemas[kind].shape).flatMap(([field, schema]) =>
    schema.safeParse(undefined).success ? [] : field,
  ),
);

export const latestStamp = stamps => Object.values(stamps).reduce((a, b) => Math.max(a, b), 0);

function spelledOut(kind, copy) {
  const parts = partsOf(kind, copy.record);
  const { '*': shared = 0, ...own } = copy.stamps;
  const stamps = new Map([
    ...['id', ...chosenParts(kind, parts)].map(part => [part, shared]),
    ...Object.entries(own),
  ]);
  return { copy, parts, stamps, stampOf: part => stamps.get(part) ?? 0 };
}

function shortened(kind, record, stamps) {
  const chosen = new Set(['id', ...chosenParts(kind, partsOf(kind, record))]);
  const shared = [...chosen].reduce((low, part) => Math.min(low, stamps.get(part) ?? 0), Infinity);
  const own = [...stamps].filter(([part, stamp]) => stamp > (chosen.has(part) ? shared : 0));
  return { '*': shared, ...Object.fromEntries(own) };
}

/** The copy that holds, of each part, the later of the stored one and the one that arrives. */
export function mergeCopies(kind, storedCopy, arrivingCopy) {
  const { gathers, standsWhole, settle } = mergeRuleOf(kind);
  const [stored, arriving] = [spelledOut(kind, storedCopy), spelledOut(kind, arrivingCopy)];

  function laterIn(part) {
    const lead = arriving.stampOf(part) - stored.stampOf(part);
    if (lead) return lead > 0 ? arriving : stored;
    // Another value under the same stamp is an edit whose entry was lost with a damaged file.
    const isNews = arriving.stampOf(part) > 0 || !stored.parts.has(part);
    return isNews && arriving.parts.has(part) ? arriving : stored;
  }

  const later = laterIn('id');
  const earlier = later === stored ? arriving : stored;
  const isRemoved = !storedCopy.record || !arrivingCopy.record;
  if (isRemoved && !gathers) return later.copy;
  if (standsWhole)
    return (standsWhole(later.copy.record, earlier.copy.record) ? later : earlier).copy;

  const namesIn = side => [...side.parts.keys(), ...side.stamps.keys()];
  const [parts, stamps] = [new Map(), new Map()];
  for (const part of union(namesIn(stored), namesIn(arriving))) {
    const side = laterIn(part);
    stamps.set(part, side.stampOf(part));
    if (side.parts.has(part)) parts.set(part, side.parts.get(part));
  }

  const required = requiredFields(kind);
  const isLeft = chosenParts(kind, parts).some(part => part === 'id' || !required.includes(part));
  if (!isLeft) return { record: null, stamps: shortened(kind, null, stamps) };

  const whole = later.copy.record ?? earlier.copy.record;
  for (const field of required) if (!parts.has(field)) parts.set(field, whole[field]);
  const merged = recordOf(kind, parts);
  const record = settle?.(merged, earlier.copy.record, later.copy.record) ?? merged;
  const newest = Math.max(latestStamp(storedCopy.stamps), latestStamp(arrivingCopy.stamps));
  for (const part of editedParts(kind, merged, record)) stamps.set(part, newest);
  return { record, stamps: shortened(kind, record, stamps) };
}
