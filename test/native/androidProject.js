import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { describe, test } from 'node:test';
import { LANGUAGES } from '@tercet/core';
import { difference } from 'es-toolkit';
import { captures, filesLike, inApp, read } from './project.js';

const MAIN = 'android/app/src/main';
const FROM_LIBRARIES = ['layout/rn_widget'];

const manifest = read(`${MAIN}/AndroidManifest.xml`);

const inKotlin = pattern =>
  filesLike('android/*.kt').flatMap(file => captures(read(file), pattern));

function resourcesIn(file) {
  const [, type, name] = file.match(/res\/([a-z]+)[^/]*\/(\w+)\./);
  if (type !== 'values') return [`${type}/${name}`];
  return [...read(file).matchAll(/<(\w+) name="(\w+)"/g)].map(match => `${match[1]}/${match[2]}`);
}

describe('the Android project', () => {
  test('refers only to resources that exist', () => {
    const defined = filesLike(`${MAIN}/res`).flatMap(resourcesIn);
    const used = filesLike(`${MAIN}/*.xml`).flatMap(file => captures(read(file), /@(\w+\/\w+)/g));
    assert.deepEqual(difference(used, [...defined, ...FROM_LIBRARIES]), []);
  });

  test('has each component that its manifest names, and no other', () => {
    const named = captures(
      manifest,
      /<(?:application|activity|receiver|service)\s+android:name="\.(\w+)"/g,
    );
    const classes = inKotlin(
      /^class (\w+) : \w*(?:Application|Activity|Provider|Receiver|Service)\(/gm,
    );
    assert.deepEqual(named.sort(), classes.sort());
  });

  test('registers each of its packages', () => {
    assert.deepEqual(inKotlin(/add\((\w+)\(\)\)/g), inKotlin(/^class (\w+) : BaseReactPackage/gm));
  });

  test('finds React Native in the workspace', () => {
    const gradle = read('android/app/build.gradle');
    const [nodeModules] = captures(gradle, /nodeModules = file\("(.+)"\)/g);
    const paths = [
      ...captures(read('android/settings.gradle'), /includeBuild\(.(.+).\)/g).map(folder =>
        inApp('android', folder),
      ),
      ...captures(gradle, /\$nodeModules\/([^"%]+)/g).map(file =>
        inApp('android/app', nodeModules, file),
      ),
    ];
    assert.deepEqual(paths.map(existsSync), Array(6).fill(true));
  });

  test('has each text in every language', () => {
    const namesIn = folder => captures(read(`${MAIN}/res/${folder}/strings.xml`), /name="(\w+)">/g);
    for (const language of difference(LANGUAGES, ['en'])) {
      assert.deepEqual(namesIn(`values-${language}`), namesIn('values'));
    }
  });

  test('keeps the athlete’s data out of backups', () => {
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /android:dataExtractionRules=/);
  });
});
