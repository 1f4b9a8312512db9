// The later arrival wins, except where a phone would undo what it had not heard of.
import { isFinished } from '@tercet/core';
import { difference, pick } from 'es-toolkit';
import { readRecords } from '../db/records.js';

const readStored = async (db, userId, kind, ids) =>
  (await readRecords(db, userId, kind, ids)).map(({ json }) => JSON.parse(json));

const idsOf = records => records.map(({ id }) => id);

async function sparingFinished(db, userId, markIds) {
  const marks = await readStored(db, userId, 'mark', markIds);
  return difference(markIds, idsOf(marks.filter(isFinished)));
}

/** An edit that missed a re-plan brings only the fields on which no session depends. */
async function keepingReplans(db, userId, plans) {
  const storedPlans = await readStored(db, userId, 'plan', idsOf(plans));
  return plans.map(plan => {
    const stored = storedPlans.find(({ id }) => id === plan.id) ?? plan;
    if (stored.revision === plan.revision) return plan;
    return { ...stored, ...pick(plan, ['status', 'targetTime']) };
  });
}

/** The change to apply for an entry. */
export async function reconciled(db, userId, entry) {
  const { replan } = entry;
  const [put, remove] = [{ ...entry.put }, { ...entry.remove }];
  if (replan && remove.mark) remove.mark = await sparingFinished(db, userId, remove.mark);
  if (!replan && put.plan) put.plan = await keepingReplans(db, userId, put.plan);
  return { put, remove, replan };
}
