import assert from 'node:assert/strict';
import { test } from 'node:test';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { filesLike, read } from './project.js';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks what it can't read as ERROR, and puts an empty token where one is missing. */
function faultsIn(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [`line ${node.range().start.line + 1}`];
  return node.children().flatMap(faultsIn);
}

for (const [language, pattern] of Object.entries({ swift: '*.swift', kotlin: '*.kt' })) {
  test(`every ${pattern} file parses`, () => {
    const faults = source => faultsIn(parse(language, source).root());
    assert.notDeepEqual(faults('class Unclosed {'), []);
    for (const file of filesLike(pattern)) {
      assert.deepEqual({ file, faults: faults(read(file)) }, { file, faults: [] });
    }
  });
}

test('every XML file and plist is well-formed', () => {
  const types = ['xml', 'plist', 'entitlements', 'xcprivacy', 'storyboard', 'xcscheme', 'svg'];
  for (const file of filesLike(...types.map(type => `*.${type}`))) {
    assert.deepEqual({ file, valid: XMLValidator.validate(read(file)) }, { file, valid: true });
  }
});

test('no key is committed', () => {
  const keys = ['keystore', 'jks', 'p8', 'p12', 'mobileprovision'].map(type => `*.${type}`);
  assert.deepEqual(filesLike(...keys, '*google-services.json', '*GoogleService-Info.plist'), []);
});
