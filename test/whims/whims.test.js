import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SCRIPT = fileURLToPath(new URL('run.js', import.meta.url));

// The planner runs several times faster outside Jest's sandbox.
test('every promise holds for athletes who try everything', async () => {
  const { stdout } = await promisify(execFile)(process.execPath, [SCRIPT, '1', '6']);
  const lives = stdout.trim().split('\n').map(JSON.parse);
  expect(lives.map(({ breach }) => breach)).toEqual(Array(6).fill(undefined));
  expect(Math.min(...lives.map(({ stepCount }) => stepCount))).toBeGreaterThan(80);
}, 300_000);
