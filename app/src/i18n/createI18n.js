import { memoize, mergeWith } from 'es-toolkit';
import { createInstance } from 'i18next';
import * as de from './de/index.js';
import * as en from './en/index.js';
import * as fr from './fr/index.js';

// Each feature keeps its texts in a file of its own; several add to `refusals`.
const combined = memoize(files => ({
  translation: Object.values(files).reduce(
    (all, texts) => mergeWith(all, texts, (group, more) => ({ ...group, ...more })),
    {},
  ),
}));

// Metro loads a module when it is first used, so a launch reads only the languages that it speaks.
export const resources = {
  en: combined(en),
  get fr() {
    return combined(fr);
  },
  get de() {
    return combined(de);
  },
};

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
