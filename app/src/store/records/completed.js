import { editsOf, namingDone, recordSchemas } from '@tercet/core';
import { mapValues, omitBy } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import * as z from 'zod';

// Sessions and packed curves come from the coach by the hundred, and its own tests hold them to their schemas.
const SCHEMAS = {
  ...recordSchemas,
  session: z.unknown(),
  day: recordSchemas.day.omit({ sessions: true }),
  sourceCurve: recordSchemas.sourceCurve.omit({ channels: true, laps: true, peaks: true }),
  mark: recordSchemas.mark.omit({ session: true }),
};

/** An edit keeps the fields that a newer app wrote. */
function checked(kind, record, stored) {
  const schema = SCHEMAS[kind];
  if (!stored) return schema.parse(record);
  return schema.parse({ ...omitBy(stored, (_, field) => field in schema.shape), ...record });
}

/** A draft with its records checked, and with what it edits spelled out. */
export function completed(draft, records) {
  const put = mapValues(draft.put ?? {}, (items, kind) =>
    items.map(item => checked(kind, item, records[kind]?.[item.id])),
  );
  if (put.mark) put.mark = put.mark.map(mark => namingDone(mark, records.mark[mark.id], uuid));
  const { remove = {} } = draft;
  return { ...draft, put, remove, edited: editsOf({ put, remove }, records) };
}
