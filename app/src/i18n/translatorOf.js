import { weakMapMemoize } from '@reduxjs/toolkit';
import { memoize } from 'es-toolkit';

/** A language's `t`. A text without values needs none of i18next's plurals and interpolation. */
export const translatorOf = weakMapMemoize((i18n, language) => {
  const t = i18n.getFixedT(language);
  const plainText = memoize(key => {
    const text = i18n.getResource(language, 'translation', key);
    return text && !text.includes('$t(') ? text : t(key);
  });
  return (key, values) => (values ? t(key, values) : plainText(key));
});
