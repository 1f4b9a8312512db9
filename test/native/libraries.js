import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import { FILES, NEEDS } from './libraryNeeds.js';
import { OUTPUT, inApp, reactNative, read, readJson } from './project.js';

const linked = JSON.parse(reactNative('config')).dependencies;

// From the lockfile, since a native library that only another library asks for is not autolinked.
const installed = Object.entries(readJson('../package-lock.json').packages)
  .filter(([folder, { link, optional }]) => folder.includes('node_modules/') && !link && !optional)
  .map(([folder]) => {
    const files = readdirSync(inApp('..', folder));
    return {
      name: folder.split('node_modules/').pop(),
      ios: files.some(file => file.endsWith('.podspec')),
      android: files.includes('android'),
    };
  })
  .filter(({ name, ios, android }) => name !== 'react-native' && (ios || android));

describe('each native library is autolinked and has what it needs', () => {
  for (const { name, ...platforms } of installed) {
    test(name, () => {
      const { ios, android } = linked[name]?.platforms ?? {};
      assert.deepEqual({ ios: Boolean(ios), android: Boolean(android) }, platforms);
      assert.ok(NEEDS[name], 'Follow its install guide, and list what it asks in libraryNeeds.js');
      for (const [file, texts] of Object.entries(NEEDS[name])) {
        const missing = texts.filter(text => !read(FILES[file]).includes(text));
        assert.deepEqual(missing, [], `${FILES[file]} lacks ${missing.join(', ')}`);
      }
    });
  }
});

test('Reanimated supports this React Native and this Worklets', () => {
  const { dependencies } = readJson('package.json');
  const minor = name => dependencies[name].replace(/\.\d+$/, '');
  const { fabric } = readJson('../node_modules/react-native-reanimated/compatibility.json');
  const supported = fabric[`${minor('react-native-reanimated')}.x`];
  assert.ok(supported['react-native'].includes(minor('react-native')));
  assert.ok(supported['react-native-worklets'].includes(`${minor('react-native-worklets')}.x`));
});

test('codegen accepts every library', () => {
  reactNative('codegen', '--platform', 'all', '--outputPath', OUTPUT);
  const generated = readdirSync(OUTPUT, { recursive: true }).join('\n');
  assert.match(generated, /RCTAppDependencyProvider\.mm/);
  assert.match(generated, /Spec\.java/);
});
