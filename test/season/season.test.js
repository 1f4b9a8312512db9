import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ZONES = ['Pacific/Auckland', 'Europe/Berlin', 'America/Los_Angeles'];
const SCRIPT = fileURLToPath(new URL('run.js', import.meta.url));

// A process has one time zone, so each gets its own.
async function seasonsIn(TZ) {
  const { stdout } = await promisify(execFile)(process.execPath, [SCRIPT, '2'], {
    env: { ...process.env, TZ },
  });
  return stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

const seasons = {};
const ofKind = kind => seasons[ZONES[0]].filter(season => season.kind === kind);

beforeAll(
  () => Promise.all(ZONES.map(async zone => (seasons[zone] = await seasonsIn(zone)))),
  600_000,
);

test.each(ZONES)('every rule holds through whole seasons in %s', zone => {
  expect(seasons[zone]).toHaveLength(10);
  expect(seasons[zone].filter(season => season.breach)).toEqual([]);
});

test('the time zone changes nothing about a season', () => {
  for (const zone of ZONES) expect(seasons[zone]).toEqual(seasons[ZONES[0]]);
});

test('a diligent athlete misses nothing, and is neither cut nor raised', () => {
  for (const { consistency, changes } of ofKind('diligent')) {
    expect([consistency, changes.cut, changes.raise]).toEqual([1, undefined, undefined]);
  }
});

test.each([
  ['patchy', 'cut'],
  ['overEager', 'tooMuch'],
  ['ill', 'comeback'],
  ['longAbsent', 'comeback'],
])('the %s athlete meets a %s', (kind, reason) => {
  expect(ofKind(kind).some(season => season.changes[reason] > 0)).toBe(true);
});
