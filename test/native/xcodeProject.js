import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { parse } from '@bacons/xcode/json';
import { LANGUAGES } from '@tercet/core';
import { OUTPUT, captures, filesLike, inApp, read, readJson, readPlist } from './project.js';

const text = read('ios/Tercet.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(text);
const all = ids => ids.map(id => objects[id]);
const [app, widget] = all(objects[rootObject].targets);

function pathsUnder(id, folder) {
  const { children, sourceTree, path: name = '' } = objects[id];
  if (sourceTree !== '<group>' || name === 'Pods') return [];
  const own = path.join(folder, name);
  return children ? children.flatMap(child => pathsUnder(child, own)) : [[id, own]];
}
const paths = new Map(pathsUnder(objects[rootObject].mainGroup, 'ios'));

const phaseFiles = (target, kind) =>
  all(target.buildPhases)
    .filter(phase => phase.isa === `PBX${kind}BuildPhase`)
    .flatMap(phase => all(phase.files).map(file => file.fileRef));

const settingsOf = target =>
  all(objects[target.buildConfigurationList].buildConfigurations).map(each => each.buildSettings);

describe('the Xcode project', () => {
  test('refers only to objects and files that exist', () => {
    assert.deepEqual(
      captures(text, /\b([0-9A-F]{24})\b/g).filter(id => !objects[id]),
      [],
    );
    assert.deepEqual(
      [...paths.values()].filter(file => !existsSync(inApp(file))),
      [],
    );
  });

  for (const target of [app, widget]) {
    test(`compiles each of ${target.name}’s sources`, () => {
      const sources = filesLike(
        `ios/${target.name}/*.swift`,
        `ios/${target.name}/*.m`,
        'ios/Shared',
      );
      assert.deepEqual(
        phaseFiles(target, 'Sources')
          .map(id => paths.get(id))
          .sort(),
        sources.sort(),
      );
    });

    test(`puts ${target.name} in the App Group`, () => {
      for (const settings of settingsOf(target)) {
        const entitlements = readPlist(`ios/${settings.CODE_SIGN_ENTITLEMENTS}`);
        assert.deepEqual(entitlements['com.apple.security.application-groups'], ['$(APP_GROUP)']);
        assert.equal(readPlist(`ios/${settings.INFOPLIST_FILE}`).AppGroup, '$(APP_GROUP)');
      }
    });
  }

  test('builds the widget with the app and embeds it', () => {
    assert.deepEqual(
      all(app.dependencies).map(({ target }) => objects[target]),
      [widget],
    );
    assert.deepEqual(phaseFiles(app, 'CopyFiles'), [widget.productReference]);
  });

  test('bundles the icons, launch screen, privacy manifest and texts', () => {
    const bundled = [app, widget].flatMap(target => phaseFiles(target, 'Resources'));
    const resources = [...paths].filter(([, file]) =>
      /\.(xcassets|storyboard|xcprivacy|xcstrings)$/.test(file),
    );
    assert.deepEqual(
      resources.filter(([id]) => !bundled.includes(id)),
      [],
    );
    for (const contents of filesLike('ios/*set/Contents.json')) {
      for (const { filename } of readJson(contents).images) {
        assert.ok(existsSync(inApp(contents, '..', filename)), `${filename} is missing`);
      }
    }
  });

  test('has each usage text and widget text in every language', () => {
    const usageKeys = Object.keys(readPlist('ios/Tercet/Info.plist')).filter(key =>
      key.endsWith('UsageDescription'),
    );
    assert.deepEqual(Object.keys(readJson('ios/Tercet/InfoPlist.xcstrings').strings), usageKeys);
    for (const { strings, sourceLanguage } of filesLike('ios/*.xcstrings').map(readJson)) {
      for (const [key, { localizations }] of Object.entries(strings)) {
        const languages = new Set([sourceLanguage, ...Object.keys(localizations)]);
        assert.deepEqual(languages, new Set(LANGUAGES), `"${key}" lacks a language`);
      }
    }
  });

  test('archives only once the examples in config.json are replaced', () => {
    const env = { ...process.env, SRCROOT: mkdtempSync(path.join(OUTPUT, 'ios-')) };
    const exitCodes = ['https://api.tercet.example', 'https://api.tercet.test'].map(api => {
      writeFileSync(path.join(OUTPUT, 'config.json'), JSON.stringify({ addresses: { api } }));
      return spawnSync(inApp('ios/refuseExamples.sh'), { env }).status;
    });
    assert.deepEqual(exitCodes, [1, 0]);
    assert.ok(all(app.buildPhases).some(phase => phase.shellScript?.includes('refuseExamples.sh')));
  });

  test('has the version of app.json', () => {
    assert.deepEqual(captures(read('ios/Settings.xcconfig'), /MARKETING_VERSION = (.*)/g), [
      readJson('app.json').version,
    ]);
  });
});
