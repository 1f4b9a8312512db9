import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import plist from 'plist';

const APP = fileURLToPath(new URL('../../app', import.meta.url));

/** Paths here are relative to app/. */
export const inApp = (...parts) => path.resolve(APP, ...parts);
export const read = file => readFileSync(inApp(file), 'utf8');
export const readJson = file => JSON.parse(read(file));
export const readPlist = file => plist.parse(read(file));

export const run = (command, ...args) =>
  execFileSync(command, args, { cwd: APP, encoding: 'utf8', stdio: 'pipe', maxBuffer: 2 ** 26 });

export const reactNative = (...args) => run('node', '../node_modules/react-native/cli.js', ...args);

/** Those that are committed or about to be, so never Pods or build output. */
export const filesLike = (...patterns) =>
  run('git', 'ls-files', '--cached', '--others', '--exclude-standard', '--', ...patterns)
    .split('\n')
    .filter(Boolean);

/** The folder of a Hermes package that suits this computer. */
export const BINARIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
  process.platform
];

export const OUTPUT = mkdtempSync(path.join(tmpdir(), 'tercet-native-'));
process.on('exit', () => rmSync(OUTPUT, { recursive: true }));

/** Has Metro make a release bundle. Gives its path; its source map lies beside it. */
export function bundle(entry, platform) {
  const file = path.join(OUTPUT, `${platform}.${path.basename(entry)}`);
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': entry,
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
    'max-workers': 2,
  };
  reactNative('bundle', ...Object.entries(options).map(([name, value]) => `--${name}=${value}`));
  return file;
}

export const captures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);
