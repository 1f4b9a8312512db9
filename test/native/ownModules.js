import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { uniq } from 'es-toolkit';
import { captures, filesLike, read, readPlist } from './project.js';

const IOS_MODULES = filesLike('ios/Tercet/*.m').map(file => {
  const [name] = captures(read(file), /RCT_EXTERN_MODULE\((\w+)/g);
  const selectors = read(file)
    .split('RCT_EXTERN_METHOD')
    .slice(1)
    .map(method => captures(method, /(\w+:)\(/g).join(''));
  return { name, selectors, swift: read(file.replace(/m$/, 'swift')) };
});

describe('our own native modules', () => {
  test('have exactly the methods that the adapters call', () => {
    const called = filesLike('src/native/*.js')
      .filter(file => !file.endsWith('.test.js'))
      .flatMap(file =>
        captures(read(file), /NativeModules\.(\w+\??\.\w+)/g).map(call => call.replace('?', '')),
      );
    const onIos = IOS_MODULES.flatMap(({ name, selectors }) =>
      selectors.map(selector => `${name}.${selector.split(':')[0]}`),
    );
    const onAndroid = filesLike('android/*.kt')
      .map(read)
      .flatMap(source => {
        const [name] = captures(source, /MODULE_NAME = "(\w+)"/g);
        return captures(source, /@ReactMethod\s+fun (\w+)/g).map(method => `${name}.${method}`);
      });
    assert.deepEqual(uniq(called).sort(), [...onIos, ...onAndroid].sort());
  });

  test('are registered with the selectors that Swift gives them', () => {
    for (const { name, selectors, swift } of IOS_MODULES) {
      assert.deepEqual(captures(swift, /@objc\(([\w:]+)\)/g), [name, ...selectors]);
    }
  });

  test('may sound behind a locked screen', () => {
    assert.ok(readPlist('ios/Tercet/Info.plist').UIBackgroundModes.includes('audio'));
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    assert.match(manifest, /SessionService"[^>]+foregroundServiceType="mediaPlayback"/);
    for (const name of [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'WAKE_LOCK',
      'VIBRATE',
    ]) {
      assert.ok(manifest.includes(`"android.permission.${name}"`), name);
    }
    const [task] = captures(read('src/native/cues.android.js'), /registerHeadlessTask\('(\w+)'/g);
    assert.ok(
      read('android/app/src/main/java/app/tercet/SessionService.kt').includes(
        `TaskConfig("${task}"`,
      ),
    );
  });

  test('leave iOS 16, which has no WorkoutKit, able to launch', () => {
    const project = read('ios/Tercet.xcodeproj/project.pbxproj');
    assert.deepEqual(captures(project, /"-weak_framework",\s+(\w+)/g), [
      'WorkoutKit',
      'WorkoutKit',
    ]);
  });
});
