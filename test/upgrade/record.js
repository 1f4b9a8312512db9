// Has release 1.0 live some seasons halfway, and saves each phone's database with what it showed.
//   node test/upgrade/record.js <a checkout of the release, after npm ci> <folder> <seed>...
import { writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { shownBy } from './shown.js';

const [checkout, folder, ...seeds] = process.argv.slice(2);
const released = path => import(resolve(checkout, path));
const { addDays } = await released('core/index.js');
const { createRandom } = await released('dev/athletes/random.js');
const { ATHLETES, randomGoal } = await released('test/season/athletes.js');
const { tryEdit } = await released('test/season/edits.js');
const { startTraining } = await released('test/support/training.js');

const START = '2027-01-20';

for (const seed of seeds.map(Number)) {
  const [kind, { live, isAway }] = Object.entries(ATHLETES)[seed % 5];
  const random = createRandom((seed * 2_654_435_761) % 2 ** 32);
  const phone = await startTraining(randomGoal(random, START), START);
  const day = { phone, random, confirmed: new Set(), confirmedWeeks: new Set() };
  const lastDay = Math.round(random.between(20, 70));
  for (let index = 0; index <= lastDay; index += 1) {
    if (isAway?.(index) && index < lastDay) continue;
    await phone.openOn(addDays(START, index));
    if (random.chance(index > lastDay - 3 ? 0.9 : 0.25)) await tryEdit(day);
    if (index < lastDay || random.chance(0.5)) await live(day);
  }
  const shown = { today: phone.today(), sessions: shownBy(phone.sessions()) };
  await phone.close();
  const [file] = phone.services.database.files.values();
  const database = Buffer.from(file).toString('latin1');
  writeFileSync(
    `${folder}/${kind}-${seed}.json.gz`,
    gzipSync(JSON.stringify({ ...shown, database })),
  );
}
