import { readRecordBytes } from '../db/syncLog.js';
import { applyChange } from './applyChange.js';
import { problemWith, storable } from './checkEntry.js';
import { writtenPartsAt } from './wholeRecords.js';

// PostgreSQL's classes for bad data, a broken constraint and too great a size, and JavaScript's
// error for nesting without end. Sending the entry again would fail again.
export const isEntrysFault = error =>
  /^(21|22|23|54)/.test(error.code) || error instanceof RangeError;

async function applyIfItMakesRoom(db, userId, entry, sender) {
  const bytesBefore = await readRecordBytes(db, userId);
  await applyChange(db, userId, entry, sender);
  if ((await readRecordBytes(db, userId)) >= bytesBefore) throw new RangeError('quota_exceeded');
}

/** Undoes work that fails by its entry's fault, and gives the problem. */
async function inSavepoint(db, work) {
  await db.query('SAVEPOINT entry');
  return work().catch(async error => {
    if (!isEntrysFault(error)) throw error;
    await db.query('ROLLBACK TO entry');
    return error.message;
  });
}

/**
 * Applies each entry once and whole. Those that aren't `refused` are stored, now (`appliedIds`) or
 * earlier. `needsEcho` says that a record came out other than it was sent.
 */
export async function applyEntries(db, userId, { cursor, entries }, turn) {
  const { latest, stamp: now, applied, isFull, withSavepoints } = turn;
  const sender = { latest, now, writtenParts: writtenPartsAt(cursor), needsEcho: false };
  const appliedIds = new Set();

  async function applyOnce(entry, index) {
    const id = entry.id.toLowerCase();
    if (applied[index] || appliedIds.has(id)) return null;
    const apply = isFull ? applyIfItMakesRoom : applyChange;
    const work = async () => apply(db, userId, storable(entry), sender);
    const problem = await (withSavepoints ? inSavepoint(db, work) : work());
    if (!problem) appliedIds.add(id);
    return problem;
  }

  const refused = [];
  for (const [index, entry] of entries.entries()) {
    const problem = problemWith(entry) ?? (await applyOnce(entry, index));
    if (problem) refused.push({ id: entry.id, problems: [problem] });
  }
  return { appliedIds: [...appliedIds], refused, needsEcho: sender.needsEcho };
}
