import { changeSchema, PLAN_PART_KINDS, RECORD_KINDS } from '@tercet/core';
import { putRecords, removeOthersOfPlan, removeRecords } from '../db/records.js';
import { claimEntry, readPosition } from '../db/syncLog.js';
import { describeProblems } from '../middleware/errors.js';
import { reconciled } from './conflicts.js';

// PostgreSQL's classes for bad data, a broken constraint and too great a size, and JavaScript's
// error for nesting without end. Sending the entry again would fail again.
const isEntrysFault = error => /^(21|22|23|54)/.test(error.code) || error instanceof RangeError;

async function applyChange(db, userId, entry) {
  const { put, remove, replan } = await reconciled(db, userId, entry);
  for (const [kind, ids] of Object.entries(remove)) await removeRecords(db, userId, kind, ids);
  for (const kind of replan ? PLAN_PART_KINDS : []) {
    const keptIds = (put[kind] ?? []).map(record => record.id);
    await removeOthersOfPlan(db, userId, kind, keptIds, replan);
  }
  // In this order a plan comes before its parts.
  for (const kind of RECORD_KINDS) {
    if (put[kind]?.length) await putRecords(db, userId, kind, put[kind]);
  }
}

async function applyIfItMakesRoom(db, userId, entry) {
  const before = await readPosition(db, userId);
  await applyChange(db, userId, entry);
  const after = await readPosition(db, userId);
  if (after.recordBytes >= before.recordBytes) throw new RangeError('quota_exceeded');
}

/** Applies an entry once and whole, or gives what is wrong with it. */
async function applyEntry(db, userId, entry, apply) {
  const { error: invalid } = changeSchema.safeParse(entry);
  if (invalid) return describeProblems(invalid);

  await db.query('SAVEPOINT entry');
  try {
    if (await claimEntry(db, userId, entry.id)) await apply(db, userId, entry);
    return null;
  } catch (error) {
    if (!isEntrysFault(error)) throw error;
    await db.query('ROLLBACK TO entry');
    return [error.message];
  }
}

/** Gives the entries that were refused. The others are stored, now or earlier. */
export async function applyEntries(db, userId, entries, { isFull }) {
  const apply = isFull ? applyIfItMakesRoom : applyChange;
  const refused = [];
  for (const entry of entries) {
    const problems = await applyEntry(db, userId, entry, apply);
    if (problems) refused.push({ id: entry.id, problems });
  }
  return refused;
}
