import { readFileSync, readdirSync } from 'node:fs';
import { flattenObject, mapValues, uniq } from 'es-toolkit';
import { createI18n, resources } from './createI18n.js';
import { translatorOf } from './translatorOf.js';

const SOURCE = new URL('..', import.meta.url);

// A singular may spell its number out, so `count` needn't appear in it.
const placeholders = text =>
  uniq(
    [...text.matchAll(/{{(\w+)/g)].map(match => match[1]).filter(name => name !== 'count'),
  ).sort();

const shapeOf = language => mapValues(flattenObject(resources[language].translation), placeholders);

test.each(['fr', 'de'])('%s has every English text, with the same placeholders', language => {
  expect(shapeOf(language)).toEqual(shapeOf('en'));
});

test.each(['en', 'fr', 'de'])('every text in %s reads as i18next gives it', language => {
  const i18n = createI18n();
  const textsBy = t => mapValues(shapeOf(language), (_, key) => t(key));
  expect(textsBy(translatorOf(i18n, language))).toEqual(textsBy(i18n.getFixedT(language)));
});

test('every key that the source names has a text', () => {
  const i18n = createI18n();
  const missing = readdirSync(SOURCE, { recursive: true })
    .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap(file => [
      ...readFileSync(new URL(file, SOURCE), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g),
    ])
    .map(match => match[1])
    .filter(key => !i18n.exists(key, { count: 2, context: 'run' }));
  expect(missing).toEqual([]);
});
