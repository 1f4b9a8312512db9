import {
  chosenParts,
  editedParts,
  idsOf,
  latestStamp,
  mergeCopies,
  partsOf,
  RECORD_KINDS,
} from '@tercet/core';
import { partition } from 'es-toolkit';
import { putRecords, readCopies, removeOthersOfPlan, removeRecords } from '../db/records.js';
import { renewVersions, setStamps } from '../db/syncLog.js';

// Release 1.0 stored these for a whole season, and its `replan` entries replace them all.
const PLAN_PART_KINDS = ['phase', 'session'];

const NEVER_STORED = { record: null, stamps: {}, version: 0 };

const byId = (items = []) => new Map(items.map(item => [item.id, item]));
const differ = (kind, one, other) =>
  one !== other && (!one || !other || editedParts(kind, one, other).length > 0);

/** The copy of a record whose `parts` are written now, after all that is stored. */
function stampedNow(record, parts, stored, now) {
  const stamp = Math.max(now, latestStamp(stored.stamps) + 1);
  return { record, stamps: Object.fromEntries(['id', ...parts].map(part => [part, stamp])) };
}

/** What a phone that hadn't seen the stored record writes: all it chose, or it removes all but Done. */
const writtenBlind = (kind, record, stored) =>
  record
    ? chosenParts(kind, partsOf(kind, record))
    : editedParts(kind, stored.record, null).filter(part => !part.startsWith('doneIds/'));

/** The copy to store for one record of an entry, if any. With no stamps, all of it is new. */
function outcomeOf(kind, { record, parts, stamps, replaces }, stored, now) {
  if (stamps) return mergeCopies(kind, stored, { record, stamps });
  if (parts) return mergeCopies(kind, stored, stampedNow(record, parts, stored, now));
  if (record && stored === NEVER_STORED) return { record };

  const written = replaces
    ? editedParts(kind, stored.record, record)
    : writtenBlind(kind, record, stored);
  const merged = mergeCopies(kind, stored, stampedNow(record, written, stored, now));
  return record && !differ(kind, merged.record, stored.record) ? null : merged;
}

async function applyKind(db, userId, kind, entry, sender) {
  const sent = new Map([
    ...(entry.remove?.[kind] ?? []).map(id => [id]),
    ...byId(entry.put?.[kind]),
  ]);
  if (!sent.size) return;
  const storedCopies = byId(await readCopies(db, userId, kind, [...sent.keys()]));
  const [edits, offers] = [byId(entry.edited?.[kind]), byId(entry.stamps?.[kind])];
  const isReplanned = Boolean(entry.replan) && ['plan', ...PLAN_PART_KINDS].includes(kind);

  const outcomes = [...sent].flatMap(([id, record = null]) => {
    const stored = storedCopies.get(id) ?? NEVER_STORED;
    const replaces = sender.knew(kind, id, stored, entry) || isReplanned;
    const said = isReplanned ? {} : { parts: edits.get(id)?.parts, stamps: offers.get(id)?.stamps };
    const outcome = outcomeOf(kind, { ...said, record, replaces }, stored, sender.now);
    if (differ(kind, (outcome ?? stored).record, record)) sender.needsEcho = true;
    return outcome
      ? { ...outcome, id, isChanged: differ(kind, outcome.record, stored.record) }
      : [];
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
  for (const kind of RECORD_KINDS) await applyKind(db, userId, kind, entry, sender);
}
