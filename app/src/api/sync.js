import { Refusal, SYNC_VERSION } from '@tercet/core';
import * as z from 'zod';
import { LONG_TIMEOUT_MS } from './backend.js';

// Records are not held to this app's schemas, since a newer app may have written them.
const identified = z.custom(record => typeof record?.id === 'string');

const replySchema = z.object({
  cursor: z.int(),
  latest: z.int(),
  lastEntryId: z.string().nullable(),
  refused: z.array(z.object({ id: z.string(), problems: z.array(z.string()) })),
  put: z.record(z.string(), z.array(identified)),
  remove: z.record(z.string(), z.array(z.string())),
  stamps: z.record(z.string(), z.array(identified)),
});

/** The entries come as JSON `text`, which axios is told not to parse only to print it again. */
export async function postSync(backend, { entries, ...request }) {
  const rest = JSON.stringify({ version: SYNC_VERSION, ...request }).slice(1);
  const body = `{"entries":[${entries.map(({ text }) => text)}],${rest}`;
  const response = await backend.post('/sync', body, {
    headers: { 'Content-Type': 'application/json' },
    transformRequest: [],
    timeout: LONG_TIMEOUT_MS,
  });
  const { data: reply } = replySchema.safeParse(response.data);
  if (!reply) throw new Refusal('serverUnreachable');
  return reply;
}
