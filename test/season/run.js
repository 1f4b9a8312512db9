// `TZ=Pacific/Auckland node test/season/run.js 40` lives 40 seasons for each kind of athlete, and
// prints a line of JSON for each.
import { ATHLETES } from './athletes.js';
import { liveSeason } from './liveSeason.js';

const kinds = Object.keys(ATHLETES);
const seasons = Number(process.argv[2] ?? 1) * kinds.length;

for (let seed = 1; seed <= seasons; seed++) {
  console.log(JSON.stringify(await liveSeason(kinds[seed % kinds.length], seed)));
}
