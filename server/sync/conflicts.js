// The later arrival wins, except where a phone would undo what it had not heard of.
import { idsOf, isFinished, recordSchemas } from '@tercet/core';
import { difference, isEqual, pick } from 'es-toolkit';
import { readRecords } from '../db/records.js';

const EDITABLE_FIELDS = ['status', 'targetTime'];
const REPLANNED_FIELDS = difference(Object.keys(recordSchemas.plan.shape), EDITABLE_FIELDS);

const readStored = async (db, userId, kind, ids) =>
  (await readRecords(db, userId, kind, ids)).map(({ json }) => JSON.parse(json));

async function sparingFinished(db, userId, markIds) {
  const marks = await readStored(db, userId, 'mark', markIds);
  return difference(markIds, idsOf(marks.filter(isFinished)));
}

/** An edit that missed a re-plan brings only the fields on which no session depends. */
async function keepingReplans(db, userId, plans) {
  const storedPlans = await readStored(db, userId, 'plan', idsOf(plans));
  return plans.map(plan => {
    const stored = storedPlans.find(({ id }) => id === plan.id) ?? plan;
    // The revision alone can't tell: two phones that re-plan at once count up to the same one.
    const isCurrent = REPLANNED_FIELDS.every(field => isEqual(stored[field], plan[field]));
    return isCurrent ? plan : { ...stored, ...pick(plan, EDITABLE_FIELDS) };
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
