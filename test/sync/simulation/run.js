// `node test/sync/simulation/run.js 1 1000` runs those seeds. One seed alone also tells its story.
import { mock } from 'node:test';
import { startTestServer } from '../../support/server.js';
import { liveWeeks } from './liveWeeks.js';

const [first = 1, last = first] = process.argv.slice(2).map(Number);
const server = await startTestServer();
// The seed, and no timer, decides when a phone syncs.
mock.timers.enable({ apis: ['setTimeout'] });
let failures = 0;

for (let seed = first; seed <= last; seed += 1) {
  const outcome = await liveWeeks(server, seed).catch(error => error);
  if (first === last) console.log((outcome.story ?? outcome).join('\n'));
  if (outcome instanceof Error) {
    failures += 1;
    console.log(`Seed ${seed}: ${first === last ? outcome.stack : outcome.message.slice(0, 300)}`);
  }
}

console.log(`${last - first + 1 - failures} of ${last - first + 1} seeds passed`);
mock.timers.reset();
await server.close();
process.exitCode = failures ? 1 : 0;
