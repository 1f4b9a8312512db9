/* global TextEncoder */
import { Refusal, recordKey, touchedBy } from '@tercet/core';
import { fromByteArray } from 'base64-js';
import { omit, uniqBy } from 'es-toolkit';
import { selectToday } from '../device/selectors.js';
import { selectRefusedCount, syncEverything } from '../sync/index.js';

// Ten years of speed curves come to tens of megabytes.
const TIMEOUT_MS = 10 * 60_000;

/** What the server has refused, in the export's own lists. */
async function refusedData(db) {
  const lists = {};
  const touched = (await db.outbox.readRefused()).flatMap(touchedBy);
  for (const { kind, id } of uniqBy(touched, each => recordKey(each.kind, each.id))) {
    (lists[kind] ??= []).push((await db.readRecord(kind, id)) ?? { id, removed: true });
  }
  for (const { id } of await db.images.list('refused')) {
    (lists.media ??= []).push(omit(await db.images.read(id), ['state']));
  }
  return lists;
}

/** Adds a member to a JSON object without parsing it. */
function withMember(bytes, name, value) {
  const end = bytes.lastIndexOf('}'.charCodeAt(0));
  const member = new TextEncoder().encode(`,\n"${name}": ${JSON.stringify(value)}}\n`);
  const whole = new Uint8Array(end + member.length);
  whole.set(bytes.subarray(0, end));
  whole.set(member, end);
  return whole;
}

/** Resolves to how many changes are in the file but not on the server. */
export const exportData =
  () =>
  async (dispatch, getState, { backend, db, sharing }) => {
    await dispatch(syncEverything());
    const { data, headers } = await backend.get('/account/export', {
      responseType: 'arraybuffer',
      timeout: TIMEOUT_MS,
    });
    const type = 'application/json';
    if (!headers['content-type']?.startsWith(type)) throw new Refusal('serverUnreachable');

    const refusedCount = selectRefusedCount(getState());
    const stored = new Uint8Array(data);
    const bytes = refusedCount ? withMember(stored, 'notBackedUp', await refusedData(db)) : stored;
    const name = `tercet-${selectToday(getState())}.json`;
    await sharing.shareFile({ name, type, base64: fromByteArray(bytes) });
    return refusedCount;
  };
