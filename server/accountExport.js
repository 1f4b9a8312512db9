import { RECORD_KINDS } from '@tercet/core';
import { omit } from 'es-toolkit';
import { listMedia, readMedia } from './db/media.js';
import { recordBatches } from './db/records.js';
import { listSubscriptions } from './db/subscriptions.js';
import { readStravaAthlete, readUser } from './db/users.js';

async function* imageBatches(db, userId) {
  for (const image of await listMedia(db, userId)) {
    const stored = await readMedia(db, userId, image.id);
    if (stored) yield [JSON.stringify({ ...image, base64: stored.content.toString('base64') })];
  }
}

async function* arrayMember(name, batches) {
  let separator = '\n';
  yield `,\n"${name}": [`;
  for await (const batch of batches) {
    yield separator + batch.join(',\n');
    separator = ',\n';
  }
  yield ']';
}

/** All of an athlete's data as one JSON object, in pieces, so that ten years never sit in memory. */
export async function* exportAccount(db, userId, now) {
  const account = {
    exportedAt: now,
    user: await readUser(db, userId, now),
    strava: await readStravaAthlete(db, userId),
    subscriptions: (await listSubscriptions(db, userId)).map(each => omit(each, ['checkedAt'])),
  };
  yield JSON.stringify(account).slice(0, -1);
  for (const kind of RECORD_KINDS) yield* arrayMember(kind, recordBatches(db, userId, kind));
  yield* arrayMember('media', imageBatches(db, userId));
  yield '}\n';
}
