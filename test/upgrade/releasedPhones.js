import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { groupBy, mapValues } from 'es-toolkit';
import initSqlJs from 'sql.js';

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
