import { editedParts, idsOf, latestStamp, mergeCopies, RECORD_KINDS } from '@tercet/core';
import { partition } from 'es-toolkit';
import { putRecords, readCopies, removeOthersOfPlan, removeRecords } from '../db/records.js';
import { renewVersions, setStamps } from '../db/syncLog.js';
import { withReplaced } from './wholeRecords.js';

// Release 1.0 stored these for a whole season, and its `replan` entries replace them all.
const PLAN_PART_KINDS = ['phase', 'session'];

const NEVER_STORED = { record: null, stamps: {}, version: 0 };

const byId = (items = []) => new Map(items.map(item => [item.id, item]));
const differ = (kind, one, other) =>
  one !== other && (!one || !other || editedParts(kind, one, other).length > 0);

/** The stored copy, with `parts` of a record written after all that it holds. */
function withWritten(kind, stored, record, parts, now) {
  const stamp = Math.max(now, latestStamp(stored.stamps) + 1);
  const stamps = Object.fromEntries(['id', ...parts].map(part => [part, stamp]));
  return mergeCopies(kind, stored, { record, stamps });
}

/** The function that gives the copy to store for each record, if any. A new one has no stamps yet. */
function mergerOf(kind, entry, { now, writtenParts }) {
  const [edits, offers] = [byId(entry.edited?.[kind]), byId(entry.stamps?.[kind])];

  return (id, record, stored) => {
    if (offers.has(id)) return mergeCopies(kind, stored, { record, stamps: offers.get(id).stamps });
    if (edits.has(id)) return withWritten(kind, stored, record, edits.get(id).parts, now);
    const parts = writtenParts(kind, id, record, stored, entry);
    if (record && stored === NEVER_STORED) return { record };
    const merged = withWritten(kind, stored, record, parts, now);
    return record && !differ(kind, merged.record, stored.record) ? null : merged;
  };
}

async function applyKind(db, userId, kind, entry, sender) {
  const removals = (entry.remove?.[kind] ?? []).map(id => [id, null]);
  const sent = new Map([...removals, ...byId(entry.put?.[kind])]);
  const storedCopies = byId(await readCopies(db, userId, kind, [...sent.keys()]));
  const merge = mergerOf(kind, entry, sender);

  const outcomes = [...sent].flatMap(([id, record]) => {
    const stored = storedCopies.get(id) ?? NEVER_STORED;
    const copy = merge(id, record, stored);
    if (differ(kind, (copy ?? stored).record, record)) sender.needsEcho = true;
    if (!copy) return [];
    const replaced = stored.record && withReplaced(kind, stored, copy.record, sender);
    return { ...copy, id, replaced, isChanged: differ(kind, copy.record, stored.record) };
  });

  const [changed, unchanged] = partition(outcomes, outcome => outcome.isChanged);
  const [kept, removed] = partition(changed, outcome => outcome.record);
  const stamped = changed.filter(outcome => outcome.stamps);
  const records = kept.map(outcome => outcome.record);
  if (removed.length) await removeRecords(db, userId, kind, idsOf(removed));
  if (kept.length) await putRecords(db, userId, kind, records);
  if (stamped.length) await setStamps(db, userId, kind, stamped);
  if (unchanged.length) await renewVersions(db, userId, kind, unchanged);
}

/** Merges an entry into what is stored. */
export async function applyChange(db, userId, entry, sender) {
  for (const kind of entry.replan ? PLAN_PART_KINDS : []) {
    await removeOthersOfPlan(db, userId, kind, idsOf(entry.put[kind]), entry.replan);
  }
  // In this order a plan comes before its parts.
  for (const kind of RECORD_KINDS) {
    const isTouched = entry.put?.[kind]?.length || entry.remove?.[kind]?.length;
    if (isTouched) await applyKind(db, userId, kind, entry, sender);
  }
}
