import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { addDays } from '@tercet/core';
import { groupBy, mapValues } from 'es-toolkit';
import initSqlJs from 'sql.js';
import { deletePlan } from '../../app/src/store/plans/index.js';
import { write } from '../../app/src/store/records/write.js';
import { keepDiary } from '../../app/src/store/training/index.js';
import { startTraining } from '../support/training.js';

const FOLDER = process.env.RELEASED_PHONES ?? fileURLToPath(new URL('phones', import.meta.url));

export const RELEASED_PHONES = readdirSync(FOLDER);

export async function releasedPhone(name) {
  const { database, ...shown } = JSON.parse(gunzipSync(readFileSync(`${FOLDER}/${name}`)));
  const file = Buffer.from(database, 'latin1');
  const [{ values }] = new (await initSqlJs()).Database(file).exec(
    'SELECT kind, body FROM records',
  );
  const records = mapValues(
    groupBy(values, ([kind]) => kind),
    rows => rows.map(([, body]) => JSON.parse(body)),
  );
  return { ...shown, file, records };
}

/** A phone from `startTraining` that has just taken over a released one's records. */
export async function upgradedPhone(name) {
  const { today, records } = await releasedPhone(name);
  const phone = await startTraining({ raceDate: addDays(today, 56) }, today);
  for (const thunk of [deletePlan(phone.planId), write({ put: records }), keepDiary()])
    await phone.dispatch(thunk);
  return Object.assign(phone, { planId: records.plan[0].id });
}
