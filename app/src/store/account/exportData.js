import { Refusal } from '@tercet/core';
import { fromByteArray } from 'base64-js';
import { selectToday } from '../device/selectors.js';
import { syncEverything } from '../sync/index.js';

// Ten years of speed curves come to tens of megabytes.
const TIMEOUT_MS = 10 * 60_000;

export const exportData =
  () =>
  async (dispatch, getState, { backend, sharing }) => {
    await dispatch(syncEverything());
    const { data, headers } = await backend.get('/account/export', {
      responseType: 'arraybuffer',
      timeout: TIMEOUT_MS,
    });
    const type = 'application/json';
    if (!headers['content-type']?.startsWith(type)) throw new Refusal('serverUnreachable');
    const name = `tercet-${selectToday(getState())}.json`;
    await sharing.shareFile({ name, type, base64: fromByteArray(new Uint8Array(data)) });
  };
