import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { transformSync } from '@babel/core';
import { mapValues } from 'es-toolkit';
import { aGoal } from '../../support/goals.js';
import { ACTIVITY_FILES } from '../bareEngineWork.js';
import { BINARIES, OUTPUT, bundle, inApp, read } from '../project.js';

const HERMES = inApp('../node_modules/hermes-engine-cli', BINARIES, 'hermes');
// Istanbul changed its offset in 2016, which Hermes applies to all time.
const ZONES = ['Europe/Istanbul', 'America/Los_Angeles', 'Pacific/Auckland'];

const here = name => new URL(name, import.meta.url);
const INPUT = JSON.stringify({
  goal: aGoal({ type: 'half', weeks: 28 }),
  files: mapValues(ACTIVITY_FILES, bytes => [...bytes]),
});
const liveAnd = print =>
  `live(${INPUT}).then(JSON.stringify, error => error.stack).then(${print});`;

function saved(name, ...code) {
  writeFileSync(path.join(OUTPUT, name), code.join('\n'));
  return path.join(OUTPUT, name);
}

/** As Metro bundles it for a phone. With no profile named, the preset then removes the classes. */
const forOldHermes = entry =>
  transformSync(read(bundle(fileURLToPath(entry), 'android')), {
    filename: 'bundle.js',
    configFile: false,
    compact: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        { enableBabelRuntime: false, disableImportExportTransform: true },
      ],
    ],
  }).code;

function resultOf(engine, script, TZ) {
  const printed = execFileSync(engine, script, {
    env: { TZ },
    encoding: 'utf8',
    maxBuffer: 2 ** 26,
  });
  assert.ok(printed.startsWith('{'), printed);
  return JSON.parse(printed);
}

const skip =
  process.platform === 'linux' && process.arch !== 'x64' && 'Meta builds it only for x64';

test('on a real Hermes', { skip }, async t => {
  const onHermes = saved('hermes.js', forOldHermes(here('entry.js')), liveAnd('print'));
  const onNode = saved(
    'node.mjs',
    `import { live } from '${here('athlete.js')}';`,
    liveAnd('console.log'),
  );

  for (const zone of ZONES) {
    const hermes = resultOf(HERMES, ['-w', onHermes], zone);
    const node = resultOf(process.execPath, [onNode], zone);

    await t.test(`${zone}: a plan is the same as on Node`, () =>
      assert.deepEqual(hermes.plan, node.plan),
    );

    await t.test(`${zone}: so are five weeks lived`, () => {
      const statuses = new Set(hermes.weeks.sessions.map(({ status }) => status));
      assert.ok(['done', 'missed', 'planned'].every(status => statuses.has(status)));
      assert.ok(hermes.weeks.changes.length > 0);
      assert.deepEqual(hermes.weeks, node.weeks);
    });

    await t.test(`${zone}: so is each kind of file`, () =>
      assert.deepEqual(hermes.files, node.files),
    );

    await t.test(`${zone}: 07:00 on the system's picker is saved as 07:00`, () => {
      const { value, timeZoneName: timeZone = zone, saved: time } = hermes.picker;
      const onWheels = new Date(value).toLocaleTimeString('en-GB', {
        timeZone,
        timeStyle: 'short',
      });
      assert.deepEqual([onWheels, time], ['07:00', '07:00']);
    });
  }
});
