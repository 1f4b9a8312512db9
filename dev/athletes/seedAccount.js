import { localDateOf } from '@tercet/core';
import { chunk } from 'es-toolkit';
import { v4 as uuid } from 'uuid';
import { sampleAthlete } from './index.js';

const RECORDS_PER_ENTRY = 500;

/** Gives a new account its sample athlete, as their previous phone would have. Says if it was new. */
export async function seedAccount(
  { http, addresses, clock },
  { provider = 'apple', subject, name, sample },
  invent = () => sampleAthlete({ today: localDateOf(clock.now()), ...sample }),
) {
  const api = http.create({ baseURL: addresses.api });
  const post = async (path, body) => (await api.post(path, body)).data;
  const identity = await post('/dev/identity', { provider, subject, name });
  const { token, isNew } = await post('/auth/session', identity);
  if (!isNew) return false;
  api.defaults.headers.Authorization = `Bearer ${token}`;

  for (const [kind, records] of Object.entries(invent())) {
    for (const batch of chunk(records, RECORDS_PER_ENTRY)) {
      const entries = [{ id: uuid(), put: { [kind]: batch } }];
      const { refused } = await post('/sync', { cursor: 0, pull: false, entries });
      if (refused.length) throw new Error(`Sample data refused: ${JSON.stringify(refused)}`);
    }
  }
  return true;
}
