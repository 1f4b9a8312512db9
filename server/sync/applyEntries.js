import { claimEntry, readPosition } from '../db/syncLog.js';
import { applyChange } from './applyChange.js';
import { problemWith, storable } from './checkEntry.js';
import { writtenPartsAt } from './wholeRecords.js';

// PostgreSQL's classes for bad data, a broken constraint and too great a size, and JavaScript's
// error for nesting without end. Sending the entry again would fail again.
const isEntrysFault = error => /^(21|22|23|54)/.test(error.code) || error instanceof RangeError;

async function applyIfItMakesRoom(db, userId, entry, sender) {
  const before = await readPosition(db, userId);
  await applyChange(db, userId, entry, sender);
  const after = await readPosition(db, userId);
  if (after.recordBytes >= before.recordBytes) throw new RangeError('quota_exceeded');
}

/** Applies an entry once and whole, or gives what is wrong with it. */
async function applyEntry(db, userId, entry, sender, apply) {
  const problem = problemWith(entry);
  if (problem) return problem;

  await db.query('SAVEPOINT entry');
  try {
    sender.now = await claimEntry(db, userId, entry.id);
    if (sender.now) await apply(db, userId, storable(entry), sender);
    return null;
  } catch (error) {
    if (!isEntrysFault(error)) throw error;
    await db.query('ROLLBACK TO entry');
    return error.message;
  }
}

/**
 * Gives the entries that were `refused`; the others are stored, now or earlier. `needsEcho` says
 * that a record came out other than it was sent.
 */
export async function applyEntries(db, userId, entries, { cursor, latest, isFull }) {
  const apply = isFull ? applyIfItMakesRoom : applyChange;
  const sender = { latest, writtenParts: writtenPartsAt(cursor), needsEcho: false };
  const refused = [];
  for (const entry of entries) {
    const problem = await applyEntry(db, userId, entry, sender, apply);
    if (problem) refused.push({ id: entry.id, problems: [problem] });
  }
  return { refused, needsEcho: sender.needsEcho };
}
