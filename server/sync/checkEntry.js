import { RECORD_KINDS, recordSchemas } from '@tercet/core';
import * as z from 'zod';

// PostgreSQL stores neither NUL nor half an emoji, and a watch's or an activity's name can hold
// both. JSON.stringify writes just those as \u0000 and \ud800 to \udfff.
const UNSTORABLE = /(\\\\)|\\u(?:0000|d[89a-f]..)/g;

const id = z.string().min(1).max(300);
const byKind = item => z.partialRecord(z.enum(RECORD_KINDS), z.array(item)).optional();

const entrySchema = z.object({
  put: z.record(z.string(), z.array(z.unknown())).optional(),
  remove: byKind(id),
  edited: byKind(z.object({ id, parts: z.array(z.string()) })),
  stamps: byKind(z.object({ id, stamps: z.record(z.string(), z.int().nonnegative()) })),
  replan: id.optional(),
});

// `validate` stops at the first fault. Listing them all takes seconds where there are thousands.
function faultIn(schema, value, path) {
  if (schema.validate(value)) return null;
  const field = Object.keys(schema.shape).find(key => !schema.shape[key].validate(value?.[key]));
  return `${path.concat(field ?? []).join('.')}: missing or invalid`;
}

/** The first thing that is wrong with an entry, if any is. */
export function problemWith(entry) {
  const wrongShape = faultIn(entrySchema, entry, []);
  if (wrongShape) return wrongShape;
  for (const [kind, records] of Object.entries(entry.put ?? {})) {
    if (!RECORD_KINDS.includes(kind)) return `put.${kind.slice(0, 100)}: unknown kind`;
    for (const [index, record] of records.entries()) {
      const fault = faultIn(recordSchemas[kind], record, ['put', kind, index]);
      if (fault) return fault;
    }
  }
  const lacksItsPlan = entry.replan && !entry.put?.plan?.some(plan => plan.id === entry.replan);
  return lacksItsPlan ? 'replan: a re-plan must hold its plan' : null;
}

export function storable(entry) {
  const text = JSON.stringify(entry);
  const cleaned = text.replace(UNSTORABLE, '$1');
  return cleaned.length === text.length ? entry : JSON.parse(cleaned);
}
