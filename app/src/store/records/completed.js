import { PLAN_PART_KINDS, editsOf, idsOf, namingDone, recordSchemas } from '@tercet/core';
import { difference, mapValues, omitBy, union } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { listOf } from './table.js';

export const idsInPlans = (byId, planIds) =>
  idsOf(listOf(byId).filter(record => planIds.includes(record.planId)));

// Sessions come from the coach by the hundred, and its own tests hold them to their schema.
const SCHEMAS = {
  ...recordSchemas,
  session: z.unknown(),
  day: recordSchemas.day.omit({ sessions: true }),
  mark: recordSchemas.mark.omit({ session: true }),
};

/** An edit keeps the fields that a newer app wrote. A re-planned session is a new one. */
function checked(kind, record, stored) {
  const schema = SCHEMAS[kind];
  if (!stored || PLAN_PART_KINDS.includes(kind)) return schema.parse(record);
  return schema.parse({ ...omitBy(stored, (_, field) => field in schema.shape), ...record });
}

/** A draft with its records checked, and with all that it removes and edits spelled out. */
export function completed(draft, records) {
  const put = mapValues(draft.put ?? {}, (items, kind) =>
    items.map(item => checked(kind, item, records[kind]?.[item.id])),
  );
  if (put.mark) put.mark = put.mark.map(mark => namingDone(mark, records.mark[mark.id], uuid));
  const remove = { ...draft.remove };
  const planIds = (remove.plan ?? []).concat(draft.replan ?? []);
  for (const kind of planIds.length ? PLAN_PART_KINDS : []) {
    const leftOut = difference(idsInPlans(records[kind], planIds), idsOf(put[kind]));
    remove[kind] = union(remove[kind] ?? [], leftOut);
  }
  return { ...draft, put, remove, edited: editsOf({ put, remove }, records) };
}
