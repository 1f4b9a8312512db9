import { mergeWith } from 'es-toolkit';
import { createInstance } from 'i18next';
import * as de from './de/index.js';
import * as en from './en/index.js';
import * as fr from './fr/index.js';

// Each feature keeps its texts in a file of its own; several add to `refusals`.
const combined = files => ({
  translation: Object.values(files).reduce(
    (all, texts) => mergeWith(all, texts, (group, more) => ({ ...group, ...more })),
    {},
  ),
});

export const resources = { en: combined(en), fr: combined(fr), de: combined(de) };

export function createI18n() {
  const i18n = createInstance();
  // Texts are only ever drawn as text, so there is no markup to escape.
  i18n.init({
    resources,
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    nsSeparator: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
