import { randomUUID } from 'node:crypto';
import { RECORD_KINDS } from '@tercet/core';
import { sampleRecord } from '../support/sampleRecords.js';

export const entryPutting = (kind, fields) => ({
  id: randomUUID(),
  put: { [kind]: [sampleRecord(kind, fields)] },
});

export async function sync({ api }, request) {
  const { body } = await api
    .post('/sync')
    .send({ cursor: 0, entries: [], ...request })
    .expect(200);
  return body;
}

/** All that the server holds for an athlete, as `{kind: {id: record}}`. */
export async function pullAll(athlete) {
  const records = Object.fromEntries(RECORD_KINDS.map(kind => [kind, {}]));
  let page = { cursor: 0 };
  while (page.cursor !== page.latest) {
    page = await sync(athlete, { cursor: page.cursor });
    for (const [kind, items] of Object.entries(page.put)) {
      for (const record of items) records[kind][record.id] = record;
    }
  }
  return records;
}
