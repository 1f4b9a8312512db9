// A part is the least that two phones can edit apart: a field, or one id of a set, as `field/id`.
import { isEqual, mapValues, pickBy, union } from 'es-toolkit';
import { mergeRuleOf } from './mergeRules.js';

export function partsOf(kind, record) {
  const { sets = [], prepare } = mergeRuleOf(kind);
  const fields = Object.entries((record && prepare?.(record)) ?? record ?? {});
  return new Map(
    fields.flatMap(([field, value]) =>
      sets.includes(field)
        ? [value ?? []].flat().map(id => [`${field}/${id}`, true])
        : [[field, value]],
    ),
  );
}

export function recordOf(kind, parts) {
  const { sets = [] } = mergeRuleOf(kind);
  const fields = new Map();
  for (const [part, value] of parts) {
    const set = sets.find(field => part.startsWith(`${field}/`));
    if (set && !fields.has(set)) fields.set(set, []);
    if (set) fields.get(set).push(part.slice(set.length + 1));
    else fields.set(part, value);
  }
  return Object.fromEntries(fields);
}

// The server's echo of a record has lost its undefined fields.
const asSynced = value => JSON.parse(JSON.stringify(value));
const isSame = (one, other) => one === other || isEqual(asSynced(one), asSynced(other));

/** The parts in which two versions of a record differ. Null and absent are the same. */
export function editedParts(kind, before, after) {
  const [was, is] = [partsOf(kind, before), partsOf(kind, after)];
  return union([...was.keys()], [...is.keys()]).filter(
    part => !isSame(was.get(part) ?? null, is.get(part) ?? null),
  );
}

/** The parts of a record that somebody chose: those neither empty nor at their default. */
export function chosenParts(kind, parts) {
  const { defaults = {} } = mergeRuleOf(kind);
  const isChosen = ([part, value]) =>
    part === 'id' || ((value ?? null) !== null && value !== defaults[part]);
  return [...parts].filter(isChosen).map(([part]) => part);
}

/** An entry's `edited`: the parts that a change writes in each record that `records` already has. */
export function editsOf({ put, remove }, records) {
  const edits = mapValues({ ...put, ...remove }, (_, kind) => {
    const removedIds = (mergeRuleOf(kind).gathers && remove[kind]) || [];
    return [...removedIds.map(id => [id]), ...(put[kind] ?? []).map(record => [record.id, record])]
      .filter(([id]) => records[kind]?.[id])
      .map(([id, record]) => ({ id, parts: editedParts(kind, records[kind][id], record) }));
  });
  return pickBy(edits, list => list.length);
}
