import { pick } from 'es-toolkit';
import { Router } from 'express';
import { inTransaction } from '../db/pool.js';
import { hasPlanWithoutPhases } from '../db/records.js';
import { knowsReceipt, readPosition } from '../db/syncLog.js';
import { lockAthlete } from '../db/users.js';
import { HttpError } from '../HttpError.js';
import { applyEntries } from '../sync/applyEntries.js';
import { readPage, readStamps } from '../sync/readPage.js';
import { readRequest, syncBody } from '../sync/readRequest.js';

/** The phone has seen what this database never has, so the database was restored from a backup. */
async function hasLostHistory(db, userId, { cursor, lastEntryId }, position) {
  if (cursor > position.latest) return true;
  if (!lastEntryId || lastEntryId === position.lastEntryId) return false;
  return !(await knowsReceipt(db, userId, lastEntryId));
}

/**
 * Release 1.0 can't follow a plan that a later app has made or upgraded. It always names a
 * `lastEntryId`; a script that keeps no copy doesn't, and is served in any version.
 */
const isOutdated = (db, userId, { version, lastEntryId }) =>
  version === 1 && lastEntryId !== undefined && hasPlanWithoutPhases(db, userId);

async function sync(db, userId, request, quotaMb) {
  const { cursor, entries, pull } = request;
  await lockAthlete(db, userId);
  if (await isOutdated(db, userId, request)) throw new HttpError(426, 'app_outdated');
  const before = await readPosition(db, userId);
  if (await hasLostHistory(db, userId, request, before)) throw new HttpError(409, 'history_lost');

  const isFull = before.usedBytes >= quotaMb * 1024 * 1024;
  const { refused, needsEcho } = await applyEntries(db, userId, entries, {
    cursor,
    latest: before.latest,
    isFull,
  });
  const after = entries.length ? await readPosition(db, userId) : before;
  const noNews = { cursor, put: {}, remove: {}, stamps: {} };
  const reply = { ...pick(after, ['latest', 'lastEntryId']), refused, ...noNews };

  if (cursor === after.latest) return reply;
  // A phone that was up to date has no use for an echo of its own entries.
  if (cursor === before.latest && !needsEcho) {
    return { ...reply, cursor: after.latest, stamps: await readStamps(db, userId, cursor) };
  }
  return pull ? { ...reply, ...(await readPage(db, userId, cursor)) } : reply;
}

/** Records stay text: parsing a page only to print it again would hold up other athletes' requests. */
function replyText({ put, ...rest }) {
  const kinds = Object.entries(put).map(([kind, texts]) => `"${kind}":[${texts.join()}]`);
  return `{"put":{${kinds.join()}},${JSON.stringify(rest).slice(1)}`;
}

export const syncRoutes = ({ pool, settings }) =>
  Router().post('/sync', syncBody, async ({ userId, body }, response) => {
    const request = readRequest(body);
    const reply = await inTransaction(pool, db =>
      sync(db, userId, request, settings.RECORD_QUOTA_MB),
    );
    response.type('json').send(replyText(reply));
  });
