import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const ENTRY = fileURLToPath(new URL('../../server/index.js', import.meta.url));
const GUARD = new URL('noOutsideCalls.js', import.meta.url).href;
const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs what `npm start` runs, on loopback and with no .env. Rejects with what it says on failing. */
export async function startProductionServer(environment, { throughNpm } = {}) {
  const env = { ...environment, HOST: '127.0.0.1', PORT: 0, NODE_OPTIONS: `--import ${GUARD}` };
  const child = throughNpm
    ? spawn('npm', ['start', '--silent', '--no-update-notifier'], {
        cwd: ROOT,
        env: { ...env, PATH: process.env.PATH },
      })
    : spawn(process.execPath, [ENTRY], { cwd: tmpdir(), env });
  const complaint = text(child.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);
  const [firstLog] = await Promise.race([once(child.stdout, 'data'), exitCode.then(() => [])]);
  if (!firstLog) throw new Error(await complaint);
  child.stdout.resume();

  return {
    url: `http://127.0.0.1:${JSON.parse(firstLog).port}`,
    stop() {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}
