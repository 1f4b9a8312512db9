import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { attempt } from 'es-toolkit';
import { defineOnBareEngine } from './bareEngine.js';
import { WORK } from './bareEngineWork.js';
import { BINARIES, bundle, inApp, read, readJson, run } from './project.js';

const HERMESC = inApp('../node_modules/hermes-compiler/hermesc', BINARIES, 'hermesc');

const NEEDS_NATIVE_CODE = /node_modules\/(@[^/]+\/)?(@?react-native|@gorhom|@op-engineering)/;

for (const platform of ['ios', 'android']) {
  test(`the ${platform} release bundle`, async t => {
    const file = bundle('index.js', platform);
    const { sources } = readJson(`${file}.map`);
    const modules = defineOnBareEngine(read(file), sources, source =>
      NEEDS_NATIVE_CODE.test(source),
    );
    const load = source => modules.get(inApp(source))();

    await t.test('holds no stand-in or test', () => {
      const folders = ['dev', 'test', 'bench', 'node_modules/sql.js'].map(
        folder => inApp('..', folder) + path.sep,
      );
      assert.ok(sources.includes(inApp('App.js')));
      assert.deepEqual(
        sources.filter(source => folders.some(folder => source.startsWith(folder))),
        [],
      );
    });

    await t.test('compiles to Hermes bytecode', () => {
      run(HERMESC, '-O', '-w', '-emit-binary', '-out', `${file}.hbc`, file);
      t.diagnostic(`${(statSync(`${file}.hbc`).size / 1e6).toFixed(1)} MB of bytecode`);
    });

    await t.test('loads with only the globals that Hermes has', () => {
      load('src/native/polyfills.js');
      const failures = [...modules].flatMap(([source, loadModule]) => {
        const [error] = attempt(loadModule);
        return error ? [`${source}: ${error.message}`] : [];
      });
      assert.deepEqual(failures, []);
    });

    for (const [name, work] of Object.entries(WORK)) {
      await t.test(`${name} with only those`, () => work(load));
    }
  });
}
