import { MAX_SYNC_ENTRIES } from '@tercet/core';
import { pick } from 'es-toolkit';
import { json, Router } from 'express';
import * as z from 'zod';
import { inTransaction } from '../db/pool.js';
import { readPosition, wasApplied } from '../db/syncLog.js';
import { lockAthlete } from '../db/users.js';
import { HttpError } from '../HttpError.js';
import { applyEntries } from '../sync/applyEntries.js';
import { readPage } from '../sync/readPage.js';

const requestSchema = z.object({
  cursor: z.int32().nonnegative(),
  lastEntryId: z.uuid().nullish(),
  entries: z
    .array(z.unknown())
    .max(MAX_SYNC_ENTRIES)
    .pipe(z.array(z.looseObject({ id: z.uuid() }))),
  pull: z.boolean().default(true),
});

async function sync(db, userId, { cursor, lastEntryId, entries, pull }, quotaMb) {
  await lockAthlete(db, userId);
  const before = await readPosition(db, userId);

  // The phone has seen what this database never has, so the database was restored from a backup.
  const knowsLastEntry =
    !lastEntryId ||
    lastEntryId === before.lastEntryId ||
    (await wasApplied(db, userId, lastEntryId));
  if (!knowsLastEntry || cursor > before.latest) throw new HttpError(409, 'history_lost');

  const isFull = before.usedBytes >= quotaMb * 1024 * 1024;
  const refused = await applyEntries(db, userId, entries, { isFull });
  const after = entries.length ? await readPosition(db, userId) : before;
  const reply = { ...pick(after, ['latest', 'lastEntryId']), refused, cursor, put: {}, remove: {} };

  // A phone that was up to date has no use for an echo of its own entries.
  if (cursor === before.latest) return { ...reply, cursor: after.latest };
  return pull ? { ...reply, ...(await readPage(db, userId, cursor)) } : reply;
}

/** Records stay text: parsing a page only to print it again would hold up other athletes' requests. */
function replyText({ put, ...rest }) {
  const kinds = Object.entries(put).map(([kind, texts]) => `"${kind}":[${texts.join()}]`);
  return `{"put":{${kinds.join()}},${JSON.stringify(rest).slice(1)}`;
}

export const syncRoutes = ({ pool, settings }) =>
  Router().post('/sync', json({ limit: '5mb' }), async ({ userId, body }, response) => {
    const request = requestSchema.parse(body);
    const reply = await inTransaction(pool, db =>
      sync(db, userId, request, settings.RECORD_QUOTA_MB),
    );
    response.type('json').send(replyText(reply));
  });
