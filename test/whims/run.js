// `node test/whims/run.js 1 200` lives seeds 1 to 200, and prints a line of JSON for each. One with a
// `breach` has the `log` of its steps.
import { range } from 'es-toolkit';
import { liveOnWhims } from './liveOnWhims.js';

const [first = 1, last = first] = process.argv.slice(2).map(Number);

for (const seed of range(first, last + 1)) {
  const { breach, log } = await liveOnWhims(seed);
  console.log(JSON.stringify({ seed, stepCount: log.length, ...(breach && { breach, log }) }));
}
